import type { Point } from "../../model/primitives";
import type { PixelBuffer } from "../pixels";
import { getGreenness } from "./green-pixel";

/** A spot ends where greenness falls to this share of its peak. */
export const SPOT_EDGE_SHARE = 0.7;

const UNLABELLED = 0;

/** In pixels of the scanned buffer. */
export interface Spot {
  readonly peak: Point;
  readonly greenness: number;
  readonly center: Point;
  readonly diameter: number;
}

interface GreennessMap {
  readonly width: number;
  readonly values: Uint8Array;
  readonly greenIndices: readonly number[];
}

function mapGreenness({ data, width, height }: PixelBuffer): GreennessMap {
  const values = new Uint8Array(width * height);
  const greenIndices: number[] = [];
  for (let offset = 0, end = data.length; offset < end; offset += 4) {
    const red = data[offset] as number;
    const green = data[offset + 1] as number;
    // The hue and saturation limits imply green > 1.25 × red, which spares most pixels the call.
    if (4 * green <= 5 * red) continue;
    const greenness = getGreenness(red, green, data[offset + 2] as number);
    if (greenness === 0) continue;
    values[offset >> 2] = greenness;
    greenIndices.push(offset >> 2);
  }
  return { width, values, greenIndices };
}

function isLocalMaximum({ values, width }: GreennessMap, index: number): boolean {
  const value = values[index] as number;
  return (
    value > (values[index - 1] ?? 0) &&
    value > (values[index - width] ?? 0) &&
    value >= (values[index + 1] ?? 0) &&
    value >= (values[index + width] ?? 0)
  );
}

/**
 * Fills the area around a peak down to its edge value, and labels its pixels in `spotIds`. Returns
 * undefined when the area touches that of a greener peak, of which it is then a part.
 */
function fillSpot(
  { values, width }: GreennessMap,
  peakIndex: number,
  spotIds: Int32Array,
): Spot | undefined {
  const greenness = values[peakIndex] as number;
  const edgeValue = greenness * SPOT_EDGE_SHARE;
  const spotId = peakIndex + 1;
  const indices: number[] = [];
  let touchesGreenerSpot = false;
  function visitPixel(index: number): void {
    if ((values[index] ?? 0) <= edgeValue || spotIds[index] === spotId) return;
    if (spotIds[index] === UNLABELLED) {
      spotIds[index] = spotId;
      indices.push(index);
    } else {
      touchesGreenerSpot = true;
    }
  }

  let [left, right, top, bottom] = [Infinity, 0, Infinity, 0];
  visitPixel(peakIndex);
  for (const index of indices) {
    const x = index % width;
    const y = (index - x) / width;
    if (x < left) left = x;
    if (x > right) right = x;
    if (y < top) top = y;
    if (y > bottom) bottom = y;
    if (x > 0) visitPixel(index - 1);
    if (x < width - 1) visitPixel(index + 1);
    visitPixel(index - width);
    visitPixel(index + width);
  }
  if (touchesGreenerSpot) return undefined;
  return {
    peak: { x: (peakIndex % width) + 0.5, y: Math.floor(peakIndex / width) + 0.5 },
    greenness,
    center: { x: (left + right + 1) / 2, y: (top + bottom + 1) / 2 },
    diameter: Math.max(right - left, bottom - top) + 1,
  };
}

/** Lists the areas of `pixels` that are greener than their surroundings, greenest first. */
export function findSpots(pixels: PixelBuffer): Spot[] {
  const map = mapGreenness(pixels);
  const spotIds = new Int32Array(map.values.length);
  return map.greenIndices
    .filter((index) => isLocalMaximum(map, index))
    .sort((a, b) => (map.values[b] as number) - (map.values[a] as number))
    .flatMap((index) => (spotIds[index] === UNLABELLED && fillSpot(map, index, spotIds)) || []);
}
