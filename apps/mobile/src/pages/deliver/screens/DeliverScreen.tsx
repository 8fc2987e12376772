import { getRequestOptions } from "@dfc/client/queries";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryFallback } from "@/shared/ui/query-boundary/QueryFallback";
import { Screen } from "@/shared/ui/screen/Screen";
import { WorkspaceLoader } from "../components/workspace/WorkspaceLoader";
import { useDraftSweep } from "../hooks/kept-draft";

export const DeliverScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getRequestOptions({ path: { id } }));
  useDraftSweep();
  if (query.data) return <WorkspaceLoader key={id} request={query.data} />;
  return (
    <Screen title={t("annotate.title")}>
      <QueryFallback query={query} />
    </Screen>
  );
};
