import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { forgetQueries } from "@/lib/api/cache";
import { reportCrash } from "@/lib/crash/crash-reports";
import { StateView } from "@/shared/ui/state-view/StateView";
import { themed } from "@/theme/themed";

export const CrashScreen = ({ error, retry }: ErrorBoundaryProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  useEffect(() => reportCrash(error), [error]);

  // Cached data may be the cause, and would crash the same screen again.
  const restart = (): void => {
    forgetQueries();
    retry();
  };

  return (
    <View style={styles.page}>
      <StateView
        icon={TriangleAlert}
        message={t("errors.unexpected")}
        action={{ label: t("common.retry"), onPress: restart }}
      />
    </View>
  );
};

const useStyles = themed((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
