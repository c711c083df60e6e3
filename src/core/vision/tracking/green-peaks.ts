import type { Rect } from "../../model/primitives";
import type { PixelBuffer } from "../pixels";
import { getExcess } from "./region-filler";

// A moving marker smears into a streak that is neither round nor green enough for the photo test.
// Video therefore looks for peaks of excess green, 2G - R - B, which is near zero for skin and grey,
// and linear in the share of a pixel that a marker covers.

/** A spot's excess green exceeds both zero and its surroundings by this. A marker has about 250. */
const MIN_CONTRAST = 20;

/** A fraction of the frame's longer side. */
const SURROUNDINGS_RADIUS = 1 / 48;

/** A streak crosses the ring of samples around it twice. */
const MAX_RING_CROSSINGS = 2;
const RING_DIRECTIONS = Array.from({ length: 8 }, (_, index) => ({
  x: Math.cos((index * Math.PI) / 4),
  y: Math.sin((index * Math.PI) / 4),
}));

/** Video stores one colour for each 2×2 pixels. */
const CHROMA_STEP_PX = 2;

/** Lists the pixels of `region`, on a grid of `stride`, that have any excess green. */
export function listSeeds(
  { data, width, height }: PixelBuffer,
  region: Rect,
  stride: number,
): number[] {
  const left = Math.max(0, Math.round(region.x));
  const right = Math.min(width, Math.round(region.x + region.w));
  const bottom = Math.min(height, region.y + region.h);
  const seeds: number[] = [];
  for (let y = Math.max(0, Math.round(region.y)); y < bottom; y += stride) {
    const rowEnd = (y * width + right) * 4;
    // `getExcess` is written out, because Hermes does not inline and this loop dominates.
    for (let offset = (y * width + left) * 4; offset < rowEnd; offset += stride * 4) {
      const excess = 2 * (data[offset + 1] ?? 0) - (data[offset] ?? 0) - (data[offset + 2] ?? 0);
      if (excess >= MIN_CONTRAST) seeds.push(offset >> 2);
    }
  }
  return seeds;
}

/** Returns the median excess green around a pixel, or undefined unless the pixel stands out. */
export function measureSurroundings({ data, width, height }: PixelBuffer, pixelIndex: number) {
  const radius = SURROUNDINGS_RADIUS * Math.max(width, height);
  const maxExcess = getExcess(data, pixelIndex) - MIN_CONTRAST;
  const samples = new Int16Array(RING_DIRECTIONS.length);
  let sampleCount = 0;
  let crossingCount = 0;
  for (const direction of RING_DIRECTIONS) {
    const offset = Math.round(direction.y * radius) * width + Math.round(direction.x * radius);
    const excess = getExcess(data, pixelIndex + offset);
    if (excess > maxExcess && ++crossingCount > MAX_RING_CROSSINGS) return undefined;
    samples[sampleCount++] = excess;
  }
  return samples.sort()[(samples.length - 1) >> 1];
}

/** Climbs from `startIndex` to a local maximum of excess green. */
export function findPeak({ data, width }: PixelBuffer, startIndex: number): number {
  const steps = [1, -1, width, -width];
  let peakIndex = startIndex;
  let previousIndex: number;
  do {
    previousIndex = peakIndex;
    for (const step of steps) {
      const neighborIndex = previousIndex + step * CHROMA_STEP_PX;
      if (getExcess(data, neighborIndex) > getExcess(data, peakIndex)) peakIndex = neighborIndex;
    }
  } while (peakIndex !== previousIndex);
  return peakIndex;
}
