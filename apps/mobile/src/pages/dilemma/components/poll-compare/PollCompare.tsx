import type { PollOption } from "@dfc/client/types";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { FullScreen } from "@/shared/zoom/full-screen/FullScreen";
import type { Ballot } from "../../hooks/useBallot";
import { PollChoice } from "../poll-choice/PollChoice";
import { LargeFace } from "./LargeFace";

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
            {row.map((option) => (
              <Column key={option.id} isFill>
                <LargeFace option={option} />
                <PollChoice ballot={ballot} option={option} />
              </Column>
            ))}
          </Row>
        ))}
      </Column>
    </FullScreen>
  );
};
