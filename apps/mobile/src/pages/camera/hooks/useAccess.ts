import { useEffect, useState } from "react";
import { askForAccess, type Device, watchForAccess } from "../device/access";

type Access = "unknown" | "granted" | "denied";

/** Asks once the device `isWanted`, and notices a change of mind made in the settings. */
export const useAccess = (device: Device, isWanted = true): Access => {
  const [access, setAccess] = useState<Access>("unknown");
  const mustAsk = isWanted && access === "unknown";

  useEffect(() => {
    if (!mustAsk) return;
    askForAccess(device).then(
      (isGranted) => setAccess(isGranted ? "granted" : "denied"),
      () => setAccess("denied"),
    );
  }, [device, mustAsk]);

  useEffect(() => {
    if (access === "denied") return watchForAccess(device, () => setAccess("granted"));
  }, [device, access]);

  return access;
};
