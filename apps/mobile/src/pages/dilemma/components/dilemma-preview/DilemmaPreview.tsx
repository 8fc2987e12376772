import type { DilemmaSummary } from "@dfc/client/types";
import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";
import { Column } from "@/shared/ui/column/Column";
import { useIsWide } from "@/theme/useIsWide";
import { Carousel } from "../carousel/Carousel";
import { DilemmaHeading } from "../dilemma-heading/DilemmaHeading";
import { SideBySide } from "../side-by-side/SideBySide";

type DilemmaPreviewProps = { card: DilemmaSummary; children: ReactNode };

/** What a list's card already knows, in the places that it will have once the rest has loaded. */
export const DilemmaPreview = ({ card, children }: DilemmaPreviewProps): ReactElement => {
  const isWide = useIsWide();
  const cover = card.cover && <Carousel items={[card.cover]} />;
  return (
    <SideBySide pictures={isWide && cover}>
      <ScrollView>
        {!isWide && cover}
        <Column padding="lg">
          <DilemmaHeading dilemma={card} />
        </Column>
        {children}
      </ScrollView>
    </SideBySide>
  );
};
