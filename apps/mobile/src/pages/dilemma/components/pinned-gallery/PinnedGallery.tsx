import type { Comment, Media } from "@dfc/client/types";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { PersonLine } from "@/shared/ui/person-line/PersonLine";
import { Text } from "@/shared/ui/text/Text";
import { Carousel, type CarouselHandle } from "../carousel/Carousel";
import { MediaViewer } from "../media-viewer/MediaViewer";
import { PhotoPins } from "../photo-pins/PhotoPins";

const EXCERPT_LINES = 4;

export type GalleryHandle = { showPinsOn: (mediaId: string) => void };

type PinnedGalleryProps = {
  items: readonly Media[];
  comments: readonly Comment[];
  selectedId: string | undefined;
  /** The carousel is still in sight from the comments. */
  staysInView: boolean;
  onSelect: (commentId: string) => void;
  onGoToComment: (commentId: string) => void;
  ref: Ref<GalleryHandle>;
};

/** The dilemma's pictures with the comments' pins on them, in the carousel and full screen. */
export const PinnedGallery = ({
  items,
  comments,
  selectedId,
  staysInView,
  onSelect,
  onGoToComment,
  ref,
}: PinnedGalleryProps): ReactElement => {
  const { t } = useTranslation();
  const carousel = useRef<CarouselHandle>(null);
  const [openId, setOpenId] = useState<string>();
  const [arePinsShown, setArePinsShown] = useState(true);
  const pinned = comments.filter(({ pin }) => items.some(({ id }) => id === pin?.mediaId));
  const selected = pinned.find(({ id, pin }) => id === selectedId && pin?.mediaId === openId);

  const open = (mediaId: string): void => {
    carousel.current?.show(mediaId);
    setOpenId(mediaId);
  };
  useImperativeHandle(ref, () => ({
    showPinsOn: (mediaId) => {
      setArePinsShown(true);
      // Where the carousel has scrolled away, the reader's place is worth keeping.
      if (staysInView) carousel.current?.show(mediaId);
      else open(mediaId);
    },
  }));

  const pinsOn = (mediaId: string, onPress: (commentId: string) => void): ReactElement => (
    <PhotoPins
      mediaId={mediaId}
      comments={pinned}
      selectedId={selectedId}
      onPress={({ id }) => onPress(id)}
    />
  );
  const pinSwitch = pinned.length > 0 && (
    <IconButton
      icon={arePinsShown ? MapPin : MapPinOff}
      role="switch"
      aria-checked={arePinsShown}
      label={t("dilemma.gallery.showPins")}
      onPress={() => setArePinsShown(!arePinsShown)}
    />
  );
  const excerpt = selected && (
    <Column gap="sm">
      <PersonLine person={selected.author} size="sm" isLink={false} />
      <Text numberOfLines={EXCERPT_LINES}>{selected.body}</Text>
      <Button
        variant="inset"
        label={t("comments.pin.goToComment")}
        onPress={() => {
          setOpenId(undefined);
          onGoToComment(selected.id);
        }}
      />
    </Column>
  );

  return (
    <>
      <Carousel
        ref={carousel}
        items={items}
        overlayOf={({ id }) => pinsOn(id, onGoToComment)}
        onOpen={open}
      />
      {openId && (
        <MediaViewer
          items={items}
          mediaId={openId}
          action={pinSwitch}
          footer={excerpt}
          onShow={open}
          onClose={() => setOpenId(undefined)}
        >
          {arePinsShown && pinsOn(openId, onSelect)}
        </MediaViewer>
      )}
    </>
  );
};
