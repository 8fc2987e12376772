import { getDilemmaOptions } from "@dfc/client/queries";
import { useQuery } from "@tanstack/react-query";
import Lock from "lucide-react-native/icons/lock";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { isFailure } from "@/lib/api/failure";
import { useMe } from "@/lib/auth/session";
import { QueryBoundary } from "@/shared/ui/query-boundary/QueryBoundary";
import { Screen } from "@/shared/ui/screen/Screen";
import { StateView } from "@/shared/ui/state-view/StateView";
import { DraftLoader } from "../draft-loader/DraftLoader";

export const PublishedLoader = ({ id }: { id: string }): ReactElement => {
  const { t } = useTranslation();
  const me = useMe();
  const query = useQuery({ ...getDilemmaOptions({ path: { id } }), staleTime: 0 });
  // Starting from a stale copy would undo an edit made on another device.
  // Only the first fetch is waited for: a later one must not close the form.
  const [isStale, setIsStale] = useState(true);
  if (isStale && !query.isFetching) setIsStale(false);
  const isGone = isFailure(query.error, "not_found");

  if (query.data?.ownerId === me.id && !isStale && !isGone) {
    return <DraftLoader dilemma={query.data} />;
  }
  return (
    <Screen title={t("compose.editTitle")}>
      <QueryBoundary query={query}>
        {() =>
          isStale ? (
            <StateView message={t("common.loading")} />
          ) : (
            <StateView icon={Lock} message={t("errors.refusals.not_owner")} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
};
