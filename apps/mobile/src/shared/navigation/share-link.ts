import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";
import { SERVER_URL, WEB_BASE_PATH } from "@/lib/api/server-address";
import { i18n } from "@/lib/i18n/i18n";
import { showToast } from "@/lib/toast";

const WEB_APP_URL = SERVER_URL + WEB_BASE_PATH;

/** Shares a screen's web address: through the system's sheet, or the clipboard on the web. */
export const shareLink = async (path: string, title: string): Promise<void> => {
  const url = WEB_APP_URL + path;
  if (Platform.OS === "web") {
    await setStringAsync(url);
    showToast(i18n.t("common.linkCopied"), "success");
    return;
  }
  // Android ignores `url`.
  await Share.share(Platform.OS === "ios" ? { url } : { title, message: url });
};

/** The screen that a shared web address stands for. Any other link is left as it is. */
export const pathOfLink = (url: string): string =>
  url.startsWith(`${WEB_APP_URL}/`) ? url.slice(WEB_APP_URL.length) : url;
