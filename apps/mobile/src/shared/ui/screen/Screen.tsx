import type { ReactElement, ReactNode } from "react";
import { useDeferredValue } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_WIDTH, type ContentWidth, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { KeyboardFrame } from "./KeyboardFrame";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

type ScreenProps = Partial<ScreenHeaderProps> & {
  /** Scrolls, with padding and a gap between children. Leave it off around a `PagedList`. */
  isScroll?: boolean;
  /** Drops that padding and gap, for a photo that runs to the edges. */
  isFlush?: boolean;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  width?: ContentWidth;
  /** The app opens on it, so no tap waits for its header. */
  isOpening?: boolean;
  children: ReactNode;
};

/** The frame of every screen. Without a `title` it has no header. */
export const Screen = ({
  title,
  isScroll = false,
  isFlush,
  footer,
  width = "narrow",
  isOpening = false,
  children,
  ...header
}: ScreenProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The header answers the tap that opened the screen, and the rest is drawn a frame later.
  const isFilled = useDeferredValue(true, isOpening);
  const measure = [styles.measure, { maxWidth: CONTENT_WIDTH[width] }];
  // Only iOS draws a tab's content under the tab bar, and counts the bar in the inset.
  const bottomInset = header.isTab && Platform.OS !== "ios" ? 0 : insets.bottom;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
  };

  return (
    <View style={[styles.page, safeArea]}>
      {title !== undefined && (
        <View style={measure}>
          <ScreenHeader title={title} {...header} />
        </View>
      )}
      {isFilled && (
        <KeyboardFrame
          isScroll={isScroll}
          contentStyle={[measure, styles.grow, !isFlush && styles.padded]}
          bottomInset={bottomInset}
          footer={
            footer ? (
              <View style={styles.footer}>
                <View style={[measure, styles.footerContent]}>{footer}</View>
              </View>
            ) : null
          }
        >
          {isScroll ? children : <View style={[measure, styles.fill]}>{children}</View>}
        </KeyboardFrame>
      )}
    </View>
  );
};

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  measure: { width: "100%", alignSelf: "center" },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  padded: { padding: SPACE.lg, paddingBottom: SPACE.xxl, gap: SPACE.xl },
  footer: { borderTopWidth: 1, borderTopColor: colors.softRule, backgroundColor: colors.page },
  footerContent: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, gap: SPACE.sm },
}));
