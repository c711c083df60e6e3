import { Accelerometer } from "expo-sensors";
import type { Level } from "./types";

const UPDATE_INTERVAL_MS = 50;

export const level: Level = {
  subscribe(listener) {
    Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(listener);
    return () => subscription.remove();
  },
};
