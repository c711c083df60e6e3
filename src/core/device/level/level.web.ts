import type { Level } from "./types";

export const level: Level = {
  subscribe(listener) {
    function handleMotion(event: DeviceMotionEvent) {
      const { x = null, y = null, z = null } = event.accelerationIncludingGravity ?? {};
      if (x !== null && y !== null && z !== null) listener({ x, y, z });
    }
    window.addEventListener("devicemotion", handleMotion);
    return () => window.removeEventListener("devicemotion", handleMotion);
  },
};
