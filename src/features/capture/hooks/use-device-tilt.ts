import { useEffect, useState } from "react";
import { createStore, type StoreApi } from "zustand";
import type { Acceleration } from "../../../core/device/level/types";
import { useServices } from "../../../core/services";
import { computeDeviceTilt, type DeviceTilt, smoothAcceleration } from "../domain/device-tilt";

export type TiltStore = StoreApi<{ tilt?: DeviceTilt }>;

/** Returns a store, so that sensor readings re-render only the components that subscribe to it. */
export function useDeviceTilt(isEnabled: boolean): TiltStore {
  const { level } = useServices().device;
  const [store] = useState<TiltStore>(() => createStore(() => ({})));

  useEffect(() => {
    if (!isEnabled) return;
    let gravity: Acceleration | undefined;
    return level.subscribe((sample) => {
      gravity = smoothAcceleration(gravity ?? sample, sample);
      store.setState({ tilt: computeDeviceTilt(gravity) });
    });
  }, [isEnabled, level, store]);

  return store;
}
