import { i18n } from "@/lib/i18n/i18n";
import { showToast } from "@/lib/toast";
import type * as phone from "./access";

/** A camera that is missing or busy is not a refusal: the viewfinder reports it. */
const HARDWARE_FAULTS = ["NotFoundError", "NotReadableError"];

/** Not expo-camera's request, which leaves the microphone on. */
export const askForAccess: typeof phone.askForAccess = async (device) => {
  try {
    const wanted = device === "camera" ? { video: true } : { audio: true };
    const stream = await navigator.mediaDevices.getUserMedia(wanted);
    for (const track of stream.getTracks()) track.stop();
    return true;
  } catch (error) {
    return device === "camera" && HARDWARE_FAULTS.includes((error as Error).name);
  }
};

export const watchForAccess: typeof phone.watchForAccess = (device, onGranted) => {
  const watching = new AbortController();
  navigator.permissions?.query({ name: device }).then(
    (status) =>
      status.addEventListener("change", () => status.state === "granted" && onGranted(), {
        signal: watching.signal,
      }),
    () => undefined,
  );
  return () => watching.abort();
};

/** No page can open a browser's settings, so this says where they are. */
export const openSettings: typeof phone.openSettings = async () =>
  showToast(i18n.t("camera.browserSettings"));
