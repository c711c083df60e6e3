import { rotatePoint } from "../../measure/geometry";
import type { Point } from "../../model/primitives";
import type { BodyMask } from "../pose-detector";

const BACKGROUND_LOGIT = -20;

/** Interpolates the logit at `point`, in image pixels. It is positive on the body. */
export function sampleBodyMask({ crop, resolution, logits }: BodyMask, point: Point): number {
  const upright = rotatePoint(point, -crop.rotationDeg, crop.center);
  const x = ((upright.x - crop.center.x) / crop.sidePx + 0.5) * resolution - 0.5;
  const y = ((upright.y - crop.center.y) / crop.sidePx + 0.5) * resolution - 0.5;
  if (!(x >= 0 && y >= 0 && x < resolution - 1 && y < resolution - 1)) return BACKGROUND_LOGIT;

  const index = Math.floor(y) * resolution + Math.floor(x);
  const sampleRow = (start: number) =>
    (logits[start] as number) * (1 - (x % 1)) + (logits[start + 1] as number) * (x % 1);
  return sampleRow(index) * (1 - (y % 1)) + sampleRow(index + resolution) * (y % 1);
}
