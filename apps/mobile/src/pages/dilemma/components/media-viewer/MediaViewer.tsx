import type { Media } from "@dfc/client/types";
import type { Point } from "@dfc/rules/inputs/annotation";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { FullScreen } from "@/shared/zoom/full-screen/FullScreen";
import { LayeredPicture } from "@/shared/zoom/layered-picture/LayeredPicture";
import { ZoomFrame } from "@/shared/zoom/zoom-frame/ZoomFrame";
import { useMediaLabel } from "../../hooks/useMediaLabel";
import { VideoClip } from "../video-clip/VideoClip";

type MediaViewerProps = {
  items: readonly Media[];
  mediaId: string;
  onShow: (mediaId: string) => void;
  onClose: () => void;
  onPoint?: (point: Point) => void;
  /** A control for the bar, where it hides nothing of the photo. */
  action?: ReactNode;
  /** Shown in the caption's place. */
  footer?: ReactNode;
  /** Drawn over the photo. */
  children?: ReactNode;
};

/** One picture at a time, full screen and zoomable. */
export const MediaViewer = ({
  items,
  mediaId,
  onShow,
  onClose,
  onPoint,
  action,
  footer,
  children,
}: MediaViewerProps): ReactElement | null => {
  const { t } = useTranslation();
  const labelOf = useMediaLabel(items);
  const index = items.findIndex(({ id }) => id === mediaId);
  const media = items[index];
  // Its owner may remove it while it is open.
  if (!media) return null;

  const step = (by: number): void => {
    const neighbour = items[index + by];
    if (neighbour) onShow(neighbour.id);
  };
  const swipes = { left: () => step(1), right: () => step(-1), up: onClose, down: onClose };
  const caption = media.caption !== "" && <Text align="center">{media.caption}</Text>;
  const arrows = items.length > 1 && (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label={t("dilemma.gallery.previous")}
        isDisabled={index === 0}
        onPress={() => step(-1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t("dilemma.gallery.next")}
        isDisabled={index === items.length - 1}
        onPress={() => step(1)}
      />
    </Row>
  );

  return (
    <FullScreen
      title={labelOf(media)}
      actions={
        <>
          {action}
          {arrows}
        </>
      }
      footer={footer ?? caption}
      onClose={onClose}
    >
      {media.kind === "video" ? (
        <VideoClip key={media.id} media={media} />
      ) : (
        <ZoomFrame
          key={media.id}
          picture={media}
          onPoint={onPoint}
          onSwipe={(direction) => swipes[direction]()}
        >
          <LayeredPicture media={media} />
          {children}
        </ZoomFrame>
      )}
    </FullScreen>
  );
};
