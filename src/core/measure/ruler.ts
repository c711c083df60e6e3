import type { Line, Photo } from "../model/photo";
import { getDistance } from "./geometry";

export const MIN_CALIBRATION_CM = 10;

/** Returns pixels per centimetre, or undefined without a valid reference line. */
export function computeScale(calibration: Photo["calibration"]): number | undefined {
  if (!calibration || calibration.lengthCm < MIN_CALIBRATION_CM) return undefined;
  const lengthPx = getDistance(calibration.a, calibration.b);
  return lengthPx > 0 ? lengthPx / calibration.lengthCm : undefined;
}

/** Returns the length of `line` in centimetres, or undefined when uncalibrated. */
export function measureLine(line: Line, scalePxPerCm: number | undefined): number | undefined {
  return scalePxPerCm ? getDistance(line.a, line.b) / scalePxPerCm : undefined;
}
