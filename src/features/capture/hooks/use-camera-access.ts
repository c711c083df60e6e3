import { useEffect, useState } from "react";
import { AppState } from "react-native";
import type { CameraAccess } from "../../../core/device/camera/types";
import { useServices } from "../../../core/services";

/** Asks for the camera on mount, and checks again when the user returns from the system settings. */
export function useCameraAccess() {
  const { camera } = useServices().device;
  const [access, setAccess] = useState<CameraAccess | "requesting">("requesting");

  useEffect(() => {
    if (access === "requesting") {
      camera.requestAccess().then(setAccess, () => setAccess("unavailable"));
    }
    if (access !== "denied") return;
    const subscription = AppState.addEventListener("change", async (state) => {
      if (state === "active" && (await camera.hasAccess())) setAccess("granted");
    });
    return () => subscription.remove();
  }, [access, camera]);

  return {
    access,
    requestAgain: () => setAccess("requesting"),
    reportFailure: () => setAccess("unavailable"),
  };
}
