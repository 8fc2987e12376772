import type { Media } from "@dfc/client/types";
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useReducedMotion } from "@/shared/hooks/useReducedMotion";
import { Badge } from "@/shared/ui/badge/Badge";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { Thumbnail } from "@/shared/ui/thumbnail/Thumbnail";
import { clampBetween } from "@/shared/zoom/geometry";
import { BORDER, RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { useIsWide } from "@/theme/useIsWide";
import { useMediaLabel } from "../../hooks/useMediaLabel";
import { usePicturesWidth } from "../side-by-side/usePicturesWidth";
import { Slide } from "./Slide";

const SHAPES = { tallest: 3 / 4, widest: 3 / 2 } as const;
const WINDOW_SHARE = 0.62;
const SCROLL_EVENT_MS = 32;

export type CarouselHandle = { show: (mediaId: string) => void };

type CarouselProps = {
  items: readonly Media[];
  /** Drawn over a photo, in a box that is exactly the photo. */
  overlayOf?: (media: Media) => ReactNode;
  onOpen?: (mediaId: string) => void;
  ref?: Ref<CarouselHandle>;
};

/** Its height comes from the cover's stored size, so nothing moves as pictures load or pass. */
export const Carousel = ({ items, overlayOf, onOpen, ref }: CarouselProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const window = useWindowDimensions();
  const isWide = useIsWide();
  const isMotionReduced = useReducedMotion();
  const labelOf = useMediaLabel(items);
  const track = useRef<ScrollView>(null);
  const [width, setWidth] = useState(usePicturesWidth());
  const [page, setPage] = useState(0);

  const index = clampBetween(page, 0, items.length - 1);
  const [cover] = items;
  const current = items[index];
  const shape = clampBetween(cover ? cover.width / cover.height : 1, SHAPES.tallest, SHAPES.widest);
  const height = Math.round(Math.min(width / shape, window.height * WINDOW_SHARE));

  const show = (mediaId: string): void => {
    const x = items.findIndex(({ id }) => id === mediaId) * width;
    if (x >= 0) track.current?.scrollTo({ x, animated: !isMotionReduced });
  };
  useImperativeHandle(ref, () => ({ show }));

  // A phone that is turned keeps the offset in points, which is then another slide's.
  const indexToKeep = useRef<number>(null);
  const resize = (measured: number): void => {
    // A screen behind another measures nothing on the web.
    if (measured === 0 || measured === width) return;
    indexToKeep.current = index;
    setWidth(measured);
  };
  const keepSlide = (): void => {
    if (indexToKeep.current)
      track.current?.scrollTo({ x: indexToKeep.current * width, animated: false });
    indexToKeep.current = null;
  };

  return (
    <Column gap="sm">
      <View
        style={[styles.frame, { height }]}
        onLayout={({ nativeEvent }) => resize(nativeEvent.layout.width)}
      >
        <ScrollView
          ref={track}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={keepSlide}
          scrollEventThrottle={SCROLL_EVENT_MS}
          onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {items.map((media, position) => (
            <Slide
              key={media.id}
              media={media}
              frame={{ width, height }}
              label={labelOf(media)}
              distance={Math.abs(position - index)}
              onOpen={() => onOpen?.(media.id)}
            >
              {overlayOf?.(media)}
            </Slide>
          ))}
        </ScrollView>
        {items.length > 1 && (
          <View aria-hidden style={styles.counter}>
            <Badge variant="overlay" label={`${index + 1}/${items.length}`} />
          </View>
        )}
        {Boolean(current?.caption) && (
          <View style={[styles.caption, current?.kind === "video" && styles.videoCaption]}>
            <Text variant="small" tone="onScrim">
              {current?.caption}
            </Text>
          </View>
        )}
      </View>
      {isWide && items.length > 1 && (
        <Row gap="sm" canWrap>
          {items.map((media, position) => (
            <Tap
              key={media.id}
              label={t("dilemma.gallery.show", { number: position + 1 })}
              aria-current={media === current}
              style={[styles.choice, media === current && styles.chosen]}
              onPress={() => show(media.id)}
            >
              <Thumbnail media={media} style={styles.thumbnail} />
            </Tap>
          ))}
        </Row>
      )}
    </Column>
  );
};

const useStyles = themed((colors) => ({
  frame: { backgroundColor: colors.card },
  counter: { position: "absolute", top: SPACE.md, right: SPACE.md, pointerEvents: "none" },
  caption: {
    position: "absolute",
    bottom: SPACE.md,
    left: SPACE.md,
    maxWidth: "80%",
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.scrim,
    pointerEvents: "none",
  },
  // A player's own controls are at the bottom.
  videoCaption: { bottom: "auto", top: SPACE.md },
  choice: { padding: 2, borderWidth: BORDER, borderColor: "transparent", borderRadius: RADIUS.sm },
  chosen: { borderColor: colors.accentFill },
  thumbnail: { width: 72, height: 54 },
}));
