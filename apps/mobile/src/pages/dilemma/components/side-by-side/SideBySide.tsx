import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACE, WIDE_FROM } from "@/theme/scales";
import { usePicturesWidth } from "./usePicturesWidth";

type SideBySideProps = { pictures: ReactNode; children: ReactNode };

/** Pictures, when given, stay at the left while the rest scrolls beside them. */
export const SideBySide = ({ pictures, children }: SideBySideProps): ReactElement => {
  const width = usePicturesWidth();
  return (
    <View style={styles.row}>
      {pictures ? (
        <View style={[styles.pictures, { width }]}>
          <ScrollView contentContainerStyle={styles.picturesContent}>{pictures}</ScrollView>
        </View>
      ) : null}
      <View style={styles.words}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row", justifyContent: "center" },
  pictures: { marginLeft: SPACE.lg, marginRight: SPACE.sm },
  picturesContent: { gap: SPACE.xl, paddingVertical: SPACE.lg },
  words: { flex: 1, maxWidth: WIDE_FROM },
});
