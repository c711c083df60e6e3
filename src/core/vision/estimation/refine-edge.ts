import type { Point } from "../../model/primitives";
import type { PixelSource } from "../pixels";
import { findPeakIndex, readPatch } from "./patch";
import { moveAlong } from "./segment-frame";

const STEP_CM = 0.2;

/** Samples across the edge, which reach 1.8 cm to either side, and along it. */
const PATCH_SIZE = { width: 19, height: 5 };

/** The standard error of the mask's edge. A colour edge counts less the further it is from it. */
const MASK_ERROR_CM = 0.9;

function getColorGradient(patch: Float32Array, column: number): number {
  let squaredSum = 0;
  for (let channel = 0; channel < 3; channel++) {
    let difference = 0;
    for (let index = column * 3 + channel; index < patch.length; index += PATCH_SIZE.width * 3) {
      difference += (patch[index + 3] as number) - (patch[index - 3] as number);
    }
    squaredSum += difference * difference;
  }
  return Math.sqrt(squaredSum);
}

/** Moves `maskEdge` along `direction` to the colour edge in the picture, if there is one. */
export function refineEdge(
  pixels: PixelSource,
  maskEdge: Point,
  direction: Point,
  pxPerCm: number,
): Point {
  const stepPx = STEP_CM * pxPerCm;
  const yAxis = { x: -direction.y, y: direction.x };
  const patch = readPatch(pixels, {
    ...PATCH_SIZE,
    center: maskEdge,
    xAxis: direction,
    yAxis,
    stepPx,
  });
  const middleIndex = (PATCH_SIZE.width - 3) / 2;
  const scores = Array.from({ length: PATCH_SIZE.width - 2 }, (_, index) => {
    const deviation = ((index - middleIndex) * STEP_CM) / MASK_ERROR_CM;
    return getColorGradient(patch, index + 1) * Math.exp(-0.5 * deviation ** 2);
  });
  return moveAlong(
    maskEdge,
    direction,
    ((findPeakIndex(scores) ?? middleIndex) - middleIndex) * stepPx,
  );
}
