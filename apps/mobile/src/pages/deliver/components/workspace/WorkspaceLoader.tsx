import { getDilemmaOptions } from "@dfc/client/queries";
import type { FeedbackRequest } from "@dfc/client/types";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import PenOff from "lucide-react-native/icons/pen-off";
import type { ReactElement } from "react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isFailure } from "@/lib/api/failure";
import { paths } from "@/shared/navigation/paths";
import { QueryFallback } from "@/shared/ui/query-boundary/QueryFallback";
import { Screen } from "@/shared/ui/screen/Screen";
import { StateView } from "@/shared/ui/state-view/StateView";
import { isBlank } from "../../form/delivery-draft";
import { useKeptDraft } from "../../hooks/kept-draft";
import { Workspace } from "./Workspace";

/** Gathers the dilemma and any unfinished work, so that the workspace starts with both. */
export const WorkspaceLoader = ({ request }: { request: FeedbackRequest }): ReactElement => {
  const { t } = useTranslation();
  const kept = useKeptDraft(request.id);
  const dilemma = useQuery(getDilemmaOptions({ path: { id: request.dilemmaId } }));
  // A request that ends while the designer works must not take the work off the screen.
  const [hasBeenOpen, setHasBeenOpen] = useState(false);
  if (!hasBeenOpen && request.role === "designer" && request.status === "accepted") {
    setHasBeenOpen(true);
  }

  const waiting = (content: ReactElement): ReactElement => (
    <Screen title={t("annotate.title")}>{content}</Screen>
  );
  if (!kept) return waiting(<StateView message={t("common.loading")} />);
  if (!hasBeenOpen && isBlank(kept)) {
    const action = {
      label: t("annotate.toRequest"),
      onPress: () => router.dismissTo(paths.request(request.id)),
    };
    return waiting(<StateView icon={PenOff} message={t("annotate.notOpen")} action={action} />);
  }
  if (!dilemma.data && !isFailure(dilemma.error, "not_found")) {
    return waiting(<QueryFallback query={dilemma} />);
  }
  return <Workspace request={request} dilemma={dilemma.data} kept={kept} />;
};
