import type { PollOption } from "@dfc/client/types";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { optionCell } from "@/shared/poll/layout";
import { OptionFace } from "@/shared/poll/option-face/OptionFace";
import { Badge } from "@/shared/ui/badge/Badge";
import { Row } from "@/shared/ui/row/Row";
import { Thumbnail } from "@/shared/ui/thumbnail/Thumbnail";
import { SPACE } from "@/theme/scales";

/** The choices side by side, for a dilemma whose only pictures are its poll's. It fills its parent. */
export const PollCover = ({ options }: { options: PollOption[] }): ReactElement => (
  <Row canWrap align="stretch" style={styles.cover}>
    {options.map(({ id, label, swatch, media }) => (
      <View key={id} style={[optionCell(options), styles.cell]}>
        <OptionFace swatch={swatch} style={StyleSheet.absoluteFill}>
          {media && <Thumbnail media={media} size="card" />}
        </OptionFace>
        <Row style={styles.label}>
          <Badge variant="overlay" label={label} />
        </Row>
      </View>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, alignContent: "stretch", gap: 2 },
  cell: { overflow: "hidden" },
  label: { position: "absolute", left: SPACE.sm, right: SPACE.sm, bottom: SPACE.sm },
});
