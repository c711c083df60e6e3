import { getDistance, rotatePoint, toDegrees } from "../../src/core/measure/geometry";
import type { Point, Size } from "../../src/core/model/primitives";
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

/** The smallest upright square that holds the whole picture. */
export function createPictureCrop({ width, height }: Size): Crop {
  return {
    center: { x: width / 2, y: height / 2 },
    sidePx: Math.max(width, height),
    rotationDeg: 0,
  };
}

const TILE_SHARE = 0.6;

/** Two or four overlapping squares that cover the picture. */
export function listTileCrops({ width, height }: Size): Crop[] {
  const sidePx = TILE_SHARE * Math.max(width, height);
  const listCenters = (length: number) =>
    length > sidePx ? [sidePx / 2, length - sidePx / 2] : [length / 2];
  return listCenters(height).flatMap((y) =>
    listCenters(width).map((x) => ({ center: { x, y }, sidePx, rotationDeg: 0 })),
  );
}

/** Converts `point` from shares of the crop's side, 0 to 1, to image pixels. */
export function toImagePoint({ center, sidePx, rotationDeg }: Crop, point: Point): Point {
  const upright = {
    x: center.x + (point.x - 0.5) * sidePx,
    y: center.y + (point.y - 0.5) * sidePx,
  };
  return rotatePoint(upright, rotationDeg, center);
}
