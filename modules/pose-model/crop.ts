import { getDistance, rotatePoint, toDegrees } from "../../src/core/measure/geometry";
import type { Point } from "../../src/core/model/primitives";
import type { Crop } from "../../src/core/vision/pose-detector";

/** BlazePose is trained on crops 1.25 times the diameter of the circle around the body. */
const CROP_SIDE_PER_RADIUS = 2.5;

/** The model tolerates this much lean, and an upright crop needs no rotation in JavaScript. */
const MAX_UPRIGHT_LEAN_DEG = 15;

/** `extent` lies on the circle around the body, in the direction of the shoulders. */
export function createBodyCrop(hipCenter: Point, extent: Point): Crop {
  const leanDeg = toDegrees(Math.atan2(extent.x - hipCenter.x, hipCenter.y - extent.y));
  return {
    center: { x: hipCenter.x, y: hipCenter.y },
    sidePx: CROP_SIDE_PER_RADIUS * getDistance(hipCenter, extent),
    rotationDeg: Math.abs(leanDeg) > MAX_UPRIGHT_LEAN_DEG ? leanDeg : 0,
  };
}

/** Converts `point` from shares of the crop's side, 0 to 1, to image pixels. */
export function toImagePoint({ center, sidePx, rotationDeg }: Crop, point: Point): Point {
  const upright = {
    x: center.x + (point.x - 0.5) * sidePx,
    y: center.y + (point.y - 0.5) * sidePx,
  };
  return rotatePoint(upright, rotationDeg, center);
}
