import CircleAlert from "lucide-react-native/icons/circle-alert";
import EyeOff from "lucide-react-native/icons/eye-off";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeFailure, isFailure } from "@/lib/api/failure";
import { goBack } from "@/shared/navigation/go-back";
import { StateView } from "@/shared/ui/state-view/StateView";

export type QueryProgress = { error: unknown; isPaused: boolean; refetch: () => unknown };

/** What shows in place of data that is not there: loading, offline, gone or failed. */
export const QueryFallback = ({ query }: { query: QueryProgress }): ReactElement => {
  const { t } = useTranslation();
  const { error, isPaused, refetch } = query;
  if (isFailure(error, "not_found")) {
    const action = { label: t("common.back"), onPress: goBack };
    return <StateView icon={EyeOff} message={describeFailure(error)} action={action} />;
  }
  if (isPaused) return <StateView icon={WifiOff} message={t("common.offline.nothingSaved")} />;
  if (!error) return <StateView message={t("common.loading")} />;
  const action = { label: t("common.retry"), onPress: () => refetch() };
  return <StateView icon={CircleAlert} message={describeFailure(error)} action={action} />;
};
