import type { Acceleration } from "../../../core/device/level/types";
import { roundTo, toDegrees } from "../../../core/measure/geometry";

export interface DeviceTilt {
  /** Clockwise rotation of the device, as seen by someone facing its screen. */
  readonly rollDeg: number;
  /** Unsigned angle between the screen and the vertical. */
  readonly pitchDeg: number;
}

/** Beyond this the device is sideways or flat, and its roll says nothing about the photo's. */
const MAX_USABLE_TILT_DEG = 40;

const SMOOTHING_FACTOR = 0.25;

/** A low-pass filter that leaves gravity and removes hand tremor. */
export function smoothAcceleration(previous: Acceleration, sample: Acceleration): Acceleration {
  const blend = (axis: keyof Acceleration) =>
    previous[axis] + SMOOTHING_FACTOR * (sample[axis] - previous[axis]);
  return { x: blend("x"), y: blend("y"), z: blend("z") };
}

/** Uses only ratios of the axes, because iOS and Android report gravity with opposite signs. */
export function computeDeviceTilt({ x, y, z }: Acceleration): DeviceTilt | undefined {
  const rollDeg = roundTo(toDegrees(Math.atan(-x / y)), 1);
  const pitchDeg = roundTo(toDegrees(Math.atan(Math.abs(z) / Math.hypot(x, y))), 0);
  const isUsable = Math.abs(rollDeg) <= MAX_USABLE_TILT_DEG && pitchDeg <= MAX_USABLE_TILT_DEG;
  return isUsable ? { rollDeg, pitchDeg } : undefined;
}

/** A photo's content turns against its camera, and the front camera looks the opposite way. */
export function toPhotoRoll({ rollDeg }: DeviceTilt, facing: "back" | "front"): number {
  return facing === "back" ? 0 - rollDeg : rollDeg;
}
