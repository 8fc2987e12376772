import type { Dilemma } from "@dfc/client/types";
import type { ReactElement } from "react";
import { Screen } from "@/shared/ui/screen/Screen";
import { useOpening } from "../../hooks/useOpening";
import { ComposeWizard } from "../compose-wizard/ComposeWizard";

type DraftLoaderProps = { draftId?: string; dilemma?: Dilemma };

export const DraftLoader = ({ draftId, dilemma }: DraftLoaderProps): ReactElement => {
  const opening = useOpening(draftId, dilemma);
  // The device answers within a frame or two, so a spinner would only flash.
  return opening ? <ComposeWizard opening={opening} dilemma={dilemma} /> : <Screen>{null}</Screen>;
};
