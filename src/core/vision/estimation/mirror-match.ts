import { getDistance } from "../../measure/geometry";
import type { PixelSource } from "../pixels";
import type { Pair } from "./pairs";
import { findPeakIndex, type PatchGrid, readPatch } from "./patch";
import { getUnitVector, moveAlong } from "./segment-frame";

const STEP_CM = 0.16;

/** In samples: about 3.4 × 2.4 cm, an eye with its lids. */
const TEMPLATE_SIZE = { width: 21, height: 15 };

/** In samples. A pair that is off centre shifts its mirror image twice as far along x. */
const MAX_SHIFT = { x: 12, y: 6 };
const WINDOW_SIZE = {
  width: TEMPLATE_SIZE.width + 2 * MAX_SHIFT.x,
  height: TEMPLATE_SIZE.height + 2 * MAX_SHIFT.y,
};
const WINDOW_COLUMNS = [...Array(2 * MAX_SHIFT.x + 1).keys()];
const WINDOW_ROWS = [...Array(2 * MAX_SHIFT.y + 1).keys()];

/** Closer points, as in a turned head, would match a patch with its own mirror image. */
const MIN_PAIR_DISTANCE_CM = 4.5;
const MIN_CORRELATION = 0.6;

function readBrightness(pixels: PixelSource, grid: PatchGrid): Float32Array {
  const patch = readPatch(pixels, grid);
  return new Float32Array(grid.width * grid.height).map(
    (_, index) =>
      (patch[index * 3] as number) +
      (patch[index * 3 + 1] as number) +
      (patch[index * 3 + 2] as number),
  );
}

/** The normalised cross-correlation of `template` with the part of `window` at (`left`, `top`). */
function correlate(
  template: Float32Array,
  window: Float32Array,
  left: number,
  top: number,
): number {
  let [sumA, sumB, sumAA, sumBB, sumAB] = [0, 0, 0, 0, 0];
  for (let index = 0, row = top; index < template.length; row++) {
    let windowIndex = row * WINDOW_SIZE.width + left;
    for (const rowEnd = index + TEMPLATE_SIZE.width; index < rowEnd; index++) {
      const a = template[index] as number;
      const b = window[windowIndex++] as number;
      sumA += a;
      sumB += b;
      sumAA += a * a;
      sumBB += b * b;
      sumAB += a * b;
    }
  }
  const count = template.length;
  const varianceProduct = (count * sumAA - sumA ** 2) * (count * sumBB - sumB ** 2);
  return varianceProduct > 0 ? (count * sumAB - sumA * sumB) / Math.sqrt(varianceProduct) : 0;
}

/**
 * Corrects the tilt of a pair of points, such as the eyes, by matching the picture around one with
 * the mirror image around the other. Returns undefined when the two do not look alike.
 */
export function alignMirroredPair(
  pixels: PixelSource,
  { left: first, right: second }: Pair,
  pxPerCm: number,
): Pair | undefined {
  if (getDistance(first, second) < MIN_PAIR_DISTANCE_CM * pxPerCm) return undefined;
  const xAxis = getUnitVector(first, second);
  const grid = { yAxis: { x: -xAxis.y, y: xAxis.x }, stepPx: STEP_CM * pxPerCm };
  const template = readBrightness(pixels, {
    ...grid,
    ...TEMPLATE_SIZE,
    center: first,
    xAxis: getUnitVector(second, first),
  });
  const window = readBrightness(pixels, { ...grid, ...WINDOW_SIZE, center: second, xAxis });

  const rowScores = WINDOW_ROWS.map((top) =>
    Math.max(...WINDOW_COLUMNS.map((left) => correlate(template, window, left, top))),
  );
  const bestTop = findPeakIndex(rowScores);
  if (bestTop === undefined || Math.max(...rowScores) < MIN_CORRELATION) return undefined;
  const halfShiftPx = ((bestTop - MAX_SHIFT.y) * grid.stepPx) / 2;
  return {
    left: moveAlong(first, grid.yAxis, -halfShiftPx),
    right: moveAlong(second, grid.yAxis, halfShiftPx),
  };
}
