import type { Spot } from "../../model/video-track";
import { getGreenness } from "../markers/green-pixel";
import type { PixelBuffer } from "../pixels";

// A moving marker smears into a streak that is neither round nor green enough for the photo test.
// Spots are therefore peaks of excess green, 2G - R - B, which is near zero for skin and grey, and
// linear in the share of a pixel that a marker covers.

/** A spot's excess green exceeds both zero and its surroundings by this. A marker has about 250. */
const MIN_CONTRAST = 20;

/** A spot's edge lies at this fraction of the way from its surroundings to its peak. */
const EDGE_FRACTION = 0.35;

// These are fractions of the frame's longer side, of which a marker spans about 1/130.
const SCAN_STRIDE = 1 / 200;
const SURROUNDINGS_RADIUS = 1 / 48;
const MIN_SPOT_SIDE = 1 / 640;
const MAX_SPOT_SIDE = 1 / 32;

/** Relative to the square of the longer side: a sixth of a typical marker. Less is colour noise. */
const MIN_FAINT_MASS = 1 / 600;

/** A streak crosses the ring of samples around it twice. */
const MAX_RING_CROSSINGS = 2;
const RING_DIRECTIONS = Array.from({ length: 8 }, (_, index) => ({
  x: Math.cos((index * Math.PI) / 4),
  y: Math.sin((index * Math.PI) / 4),
}));

/** Video stores one colour for each 2×2 pixels. */
const CHROMA_STEP_PX = 2;

/** Bounds the stored data when foliage is in view. The greenest spots are kept. */
const MAX_SPOT_COUNT = 32;

interface MeasuredSpot extends Spot {
  readonly peak: number;
}

function getExcess(data: PixelBuffer["data"], pixelIndex: number): number {
  const offset = pixelIndex * 4;
  return 2 * (data[offset + 1] ?? 0) - (data[offset] ?? 0) - (data[offset + 2] ?? 0);
}

/** Lists the pixels on a grid of `stride` that have any excess green. */
function listSeeds({ data, width, height }: PixelBuffer, stride: number): number[] {
  const seeds: number[] = [];
  for (let y = 0; y < height; y += stride) {
    const rowEnd = (y + 1) * width * 4;
    // `getExcess` is written out, because Hermes does not inline and this loop dominates.
    for (let offset = y * width * 4; offset < rowEnd; offset += stride * 4) {
      const excess = 2 * (data[offset + 1] ?? 0) - (data[offset] ?? 0) - (data[offset + 2] ?? 0);
      if (excess >= MIN_CONTRAST) seeds.push(offset >> 2);
    }
  }
  return seeds;
}

/** Returns the median excess green around a pixel, or undefined unless the pixel stands out. */
function measureSurroundings({ data, width, height }: PixelBuffer, pixelIndex: number) {
  const radius = SURROUNDINGS_RADIUS * Math.max(width, height);
  const maxExcess = getExcess(data, pixelIndex) - MIN_CONTRAST;
  const samples: number[] = [];
  let crossingCount = 0;
  for (const direction of RING_DIRECTIONS) {
    const offset = Math.round(direction.y * radius) * width + Math.round(direction.x * radius);
    const excess = getExcess(data, pixelIndex + offset);
    if (excess > maxExcess && ++crossingCount > MAX_RING_CROSSINGS) return undefined;
    samples.push(excess);
  }
  return samples.sort((a, b) => a - b)[(samples.length - 1) >> 1];
}

function findPeak({ data, width }: PixelBuffer, startIndex: number): number {
  const steps = [1, -1, width, -width].map((step) => step * CHROMA_STEP_PX);
  for (let pixelIndex = startIndex; ;) {
    const excess = getExcess(data, pixelIndex);
    const step = steps.find((candidate) => getExcess(data, pixelIndex + candidate) > excess);
    if (step === undefined) return pixelIndex;
    pixelIndex += step;
  }
}

/** Finds the spots of consecutive frames, reusing its working memory. */
export class SpotFinder {
  /** The id of the last region that each pixel belonged to. Ids only grow, so it is never cleared. */
  private regionIds = new Uint32Array();
  private lastRegionId = 0;
  private firstRegionIdOfScan = 1;
  private previousSpotCount = 0;

  constructor(private readonly markerCount: number) {}

  findSpots(pixels: PixelBuffer): Spot[] {
    const { width, height } = pixels;
    if (this.regionIds.length < width * height) this.regionIds = new Uint32Array(width * height);
    this.firstRegionIdOfScan = this.lastRegionId + 1;

    const stride = Math.ceil(SCAN_STRIDE * Math.max(width, height));
    const spots = this.scanGrid(pixels, stride);
    // A small or foreshortened marker can lie between the grid's points.
    if (spots.length < Math.max(this.markerCount, this.previousSpotCount)) {
      spots.push(...this.scanGrid(pixels, Math.ceil(stride / 3)));
    }
    this.previousSpotCount = spots.length;
    return spots.sort((a, b) => b.peak - a.peak).slice(0, MAX_SPOT_COUNT);
  }

  private isMeasured(pixelIndex: number): boolean {
    return (this.regionIds[pixelIndex] ?? 0) >= this.firstRegionIdOfScan;
  }

  private scanGrid(pixels: PixelBuffer, stride: number): MeasuredSpot[] {
    const spots: MeasuredSpot[] = [];
    for (const seedIndex of listSeeds(pixels, stride)) {
      if (this.isMeasured(seedIndex)) continue;
      const surroundings = measureSurroundings(pixels, seedIndex);
      if (surroundings === undefined) continue;
      const spot = this.measureSpot(pixels, findPeak(pixels, seedIndex), surroundings);
      if (spot) spots.push(spot);
    }
    return spots;
  }

  /** Flood-fills from `peakIndex`. Rejects a region of the wrong size, or one that joins another. */
  private measureSpot(
    { data, width, height }: PixelBuffer,
    peakIndex: number,
    surroundings: number,
  ): MeasuredSpot | undefined {
    if (this.isMeasured(peakIndex)) return undefined;
    const { regionIds } = this;
    const regionId = ++this.lastRegionId;
    const peak = getExcess(data, peakIndex);
    const edge = surroundings + EDGE_FRACTION * (peak - surroundings);
    const frameSide = Math.max(width, height);
    const maxArea = (MAX_SPOT_SIDE * frameSide) ** 2;
    const neighborSteps = [1, -1, width, -width];

    const region = [peakIndex];
    regionIds[peakIndex] = regionId;
    let [weightSum, xSum, ySum] = [0, 0, 0];
    for (const pixelIndex of region) {
      const weight = getExcess(data, pixelIndex) - edge;
      const x = pixelIndex % width;
      weightSum += weight;
      xSum += weight * x;
      ySum += (weight * (pixelIndex - x)) / width;
      for (const step of neighborSteps) {
        const neighborIndex = pixelIndex + step;
        if (regionIds[neighborIndex] === regionId || getExcess(data, neighborIndex) <= edge)
          continue;
        if (region.length > maxArea || this.isMeasured(neighborIndex)) return undefined;
        regionIds[neighborIndex] = regionId;
        region.push(neighborIndex);
      }
    }
    if (region.length < (MIN_SPOT_SIDE * frameSide) ** 2) return undefined;

    const [red = 0, green = 0, blue = 0] = data.subarray(peakIndex * 4, peakIndex * 4 + 3);
    const faint = getGreenness(red, green, blue) <= 0;
    const mass = weightSum + region.length * (edge - Math.min(0, surroundings));
    if (faint && mass < MIN_FAINT_MASS * frameSide ** 2) return undefined;
    return { x: xSum / weightSum + 0.5, y: ySum / weightSum + 0.5, mass, faint, peak };
  }
}
