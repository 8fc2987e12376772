import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { BAR_HEIGHT, CONTENT_WIDTH, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";

type CameraFrameProps = {
  isSideways: boolean;
  bar: ReactNode;
  controls: ReactNode;
  /** The picture. */
  children: ReactNode;
};

/** Turning the phone changes only styles here, so that a recording goes on through it. */
export const CameraFrame = ({
  isSideways,
  bar,
  controls,
  children,
}: CameraFrameProps): ReactElement => {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.page}>
      <StatusBar style="light" />
      <View style={[styles.fill, isSideways && styles.sideways]}>
        <Row justify="center" style={[styles.bar, isSideways && styles.barBeside]}>
          {bar}
        </Row>
        <View style={styles.fill}>{children}</View>
        <Column
          gap="lg"
          padding="lg"
          justify="center"
          style={isSideways ? styles.controlsBeside : styles.controlsBelow}
        >
          {controls}
        </Column>
      </View>
    </SafeAreaView>
  );
};

const PANEL_WIDTH = 280;

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  sideways: { flexDirection: "row" },
  bar: { minHeight: BAR_HEIGHT, paddingHorizontal: SPACE.xs },
  barBeside: { position: "absolute", top: 0, right: 0, width: PANEL_WIDTH },
  // One height for shooting and choosing, so that the picture doesn't jump.
  controlsBelow: {
    width: "100%",
    maxWidth: CONTENT_WIDTH.narrow,
    minHeight: 172,
    alignSelf: "center",
  },
  controlsBeside: { width: PANEL_WIDTH, marginTop: BAR_HEIGHT },
}));
