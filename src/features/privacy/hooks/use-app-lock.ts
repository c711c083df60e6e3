import { useCallback, useEffect, useState } from "react";
import { AppState, Keyboard } from "react-native";
import { useServices } from "../../../core/services";
import { useSetting } from "../../settings/store/settings-store";

/** Android's gallery and share sheet send the app to the background, so a short absence is free. */
const LOCK_TIMEOUT_MS = 30_000;

/** `isCovered` hides the app from the task switcher; `isLocked` also needs authentication. */
export function useAppLock() {
  const { appLock } = useServices().device;
  const isEnabled = useSetting("appLockEnabled") && appLock !== undefined;
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isActive, setIsActive] = useState(true);

  const requestUnlock = useCallback(() => {
    // Removing the device's passcode takes that passcode, and must not lock the owner out for good.
    void appLock
      ?.authenticate("Unlock Aplomb")
      .then((outcome) => setIsLocked(outcome === "refused"));
  }, [appLock]);

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    requestUnlock();
  }, [isLocked, requestUnlock]);

  useEffect(() => {
    if (!isEnabled) return;
    let backgroundTimeMs: number | undefined;
    const subscription = AppState.addEventListener("change", (state) => {
      setIsActive(state === "active");
      if (state === "background") backgroundTimeMs = Date.now();
      if (state !== "active" || backgroundTimeMs === undefined) return;
      if (Math.abs(Date.now() - backgroundTimeMs) > LOCK_TIMEOUT_MS) setIsLocked(true);
      backgroundTimeMs = undefined;
    });
    return () => {
      subscription.remove();
      // Face ID keeps the app inactive until after the lock has been switched off.
      setIsActive(true);
    };
  }, [isEnabled]);

  return { isLocked, isCovered: isLocked || !isActive, requestUnlock };
}
