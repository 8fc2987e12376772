import type { Comment } from "@dfc/client/types";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Tap } from "@/shared/ui/tap/Tap";
import { ZoomAnchor } from "@/shared/zoom/zoom-anchor/ZoomAnchor";
import { PinMark } from "../pin-mark/PinMark";

type PhotoPinsProps = {
  mediaId: string;
  comments: readonly Comment[];
  selectedId: string | undefined;
  onPress: (comment: Comment) => void;
};

export const PhotoPins = ({
  mediaId,
  comments,
  selectedId,
  onPress,
}: PhotoPinsProps): ReactElement[] => {
  const { t } = useTranslation();
  return (
    comments
      .flatMap((comment) =>
        comment.pin?.mediaId === mediaId ? [{ comment, at: comment.pin }] : [],
      )
      // The selected pin is drawn last, above any that crowd it.
      .sort((a, b) => Number(a.comment.id === selectedId) - Number(b.comment.id === selectedId))
      .map(({ comment, at }) => (
        <ZoomAnchor key={comment.id} at={at}>
          <Tap
            label={t("comments.pin.by", { handle: comment.author.handle })}
            aria-current={comment.id === selectedId}
            style={styles.pin}
            onPress={() => onPress(comment)}
          >
            <PinMark person={comment.author} isSelected={comment.id === selectedId} />
          </Tap>
        </ZoomAnchor>
      ))
  );
};

const styles = StyleSheet.create({ pin: { alignItems: "center" } });
