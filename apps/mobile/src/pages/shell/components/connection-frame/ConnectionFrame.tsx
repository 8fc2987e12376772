import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { queryClient } from "@/lib/api/query-client";
import { useConnection } from "@/lib/network/connection";
import { Notice } from "@/shared/ui/notice/Notice";
import { themed } from "@/theme/themed";

/** Shows a banner above every screen while there is no network, or no answer from the server. */
export const ConnectionFrame = ({ children }: { children: ReactNode }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasNetwork, isServerAnswering } = useConnection();
  const hasBanner = !hasNetwork || !isServerAnswering;
  const retry = { label: t("common.retry"), onPress: () => queryClient.invalidateQueries() };

  return (
    <View style={styles.frame}>
      {hasBanner && (
        <View
          style={[
            styles.banner,
            { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
          ]}
        >
          <Notice
            tone="warning"
            icon={WifiOff}
            message={t(hasNetwork ? "common.offline.unreachable" : "common.offline.banner")}
            action={hasNetwork ? retry : undefined}
          />
        </View>
      )}
      {/* The banner has already cleared the status bar. */}
      <SafeAreaInsetsContext value={hasBanner ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
};

const useStyles = themed((colors) => ({
  frame: { flex: 1, backgroundColor: colors.page },
  banner: { backgroundColor: colors.inset },
}));
