import CameraOff from "lucide-react-native/icons/camera-off";
import Images from "lucide-react-native/icons/images";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "@/lib/toast";
import { pickFromLibrary } from "@/lib/uploads/pick";
import { Button } from "@/shared/ui/button/Button";
import { Screen } from "@/shared/ui/screen/Screen";
import { StateView } from "@/shared/ui/state-view/StateView";
import { SchemeContext } from "@/theme/appearance";
import { LiveCamera } from "../components/live-camera/LiveCamera";
import { openSettings } from "../device/access";
import { useAccess } from "../hooks/useAccess";
import { useOrder } from "../hooks/useOrder";

export const CameraScreen = (): ReactElement => {
  const { t } = useTranslation();
  const order = useOrder();
  const access = useAccess("camera");
  const [hasFailed, setHasFailed] = useState(false);

  if (access !== "denied" && !hasFailed) {
    return (
      // Dark in both themes, so that the screen casts no light on the room.
      <SchemeContext value="dark">
        <LiveCamera
          order={order}
          isAllowed={access === "granted"}
          onFail={() => setHasFailed(true)}
        />
      </SchemeContext>
    );
  }

  const openLibrary = (): Promise<void> =>
    pickFromLibrary(order).then(
      (chosen) => void (chosen.length > 0 && order.finish(chosen)),
      () => showToast(t("uploads.libraryFailed"), "error"),
    );
  const remedy = hasFailed
    ? { label: t("common.retry"), onPress: () => setHasFailed(false) }
    : { label: t("camera.openSettings"), onPress: () => openSettings() };

  return (
    <Screen
      title={t("camera.title")}
      isScroll
      onBack={() => order.finish()}
      footer={
        <Button
          variant="inset"
          icon={Images}
          label={t("camera.useLibrary")}
          onPress={openLibrary}
        />
      }
    >
      <StateView
        icon={CameraOff}
        message={t(hasFailed ? "camera.unavailable" : "camera.denied")}
        action={{ ...remedy, variant: "primary" }}
      />
    </Screen>
  );
};
