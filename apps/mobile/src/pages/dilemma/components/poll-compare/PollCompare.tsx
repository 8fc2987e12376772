import type { PollOption } from "@dfc/client/types";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { FullScreen } from "@/shared/zoom/full-screen/FullScreen";
import { ZoomFrame } from "@/shared/zoom/zoom-frame/ZoomFrame";
import type { Ballot } from "../../hooks/useBallot";
import { LayeredPicture } from "../layered-picture/LayeredPicture";
import { PollChoice } from "../poll-choice/PollChoice";
import { VideoClip } from "../video-clip/VideoClip";

/** Up to this many options share one line. More make a grid of two lines. */
const LINE_LIMIT = 3;

const splitIntoRows = (options: PollOption[], isUpright: boolean): PollOption[][] => {
  if (options.length > LINE_LIMIT) return [options.slice(0, 2), options.slice(2)];
  return isUpright ? options.map((option) => [option]) : [options];
};

type PollCompareProps = { title: string; ballot: Ballot; onClose: () => void };

/** Every option at once and as large as it can be. Each photo zooms by itself. */
export const PollCompare = ({ title, ballot, onClose }: PollCompareProps): ReactElement => {
  const { width, height } = useWindowDimensions();
  return (
    <FullScreen title={title} onClose={onClose}>
      <Column role="radiogroup" aria-label={title} gap="sm" padding="sm" isFill>
        {splitIntoRows(ballot.poll.options, height > width).map((row) => (
          <Row key={row[0]?.id} gap="sm" align="stretch" isFill>
            {row.map((option) => {
              const { id, media, swatch } = option;
              return (
                <Column key={id} isFill>
                  <View style={[styles.picture, swatch !== null && { backgroundColor: swatch }]}>
                    {media?.kind === "video" && <VideoClip media={media} />}
                    {media?.kind === "photo" && (
                      <ZoomFrame picture={media}>
                        <LayeredPicture media={media} />
                      </ZoomFrame>
                    )}
                  </View>
                  <PollChoice ballot={ballot} option={option} />
                </Column>
              );
            })}
          </Row>
        ))}
      </Column>
    </FullScreen>
  );
};

const styles = StyleSheet.create({ picture: { flex: 1 } });
