import type { Point } from "../../model/primitives";
import type { PixelBuffer } from "../pixels";

/** `x` and `y` are the centroid, weighted by each pixel's excess green above the threshold. */
export interface Region extends Point {
  readonly area: number;
  readonly weightSum: number;
}

export function getExcess(data: PixelBuffer["data"], pixelIndex: number): number {
  const offset = pixelIndex * 4;
  return 2 * (data[offset + 1] ?? 0) - (data[offset] ?? 0) - (data[offset + 2] ?? 0);
}

/** Pushes the first pixel of each run above `threshold` between the indexes `start` and `end`. */
function pushRunSeeds(
  seeds: number[],
  data: PixelBuffer["data"],
  start: number,
  end: number,
  threshold: number,
): void {
  let wasInside = false;
  for (let pixelIndex = start; pixelIndex < end; pixelIndex++) {
    const isInside = getExcess(data, pixelIndex) > threshold;
    if (isInside && !wasInside) seeds.push(pixelIndex);
    wasInside = isInside;
  }
}

/** Flood-fills regions of excess green, and remembers which pixels of the frame it has filled. */
export class RegionFiller {
  /** The id of the last region that each pixel belonged to. Ids only grow, so it is never cleared. */
  private regionIds = new Int32Array();
  private lastRegionId = 0;
  private firstRegionIdOfFrame = 1;

  startFrame({ width, height }: PixelBuffer): void {
    if (this.regionIds.length !== width * height) this.regionIds = new Int32Array(width * height);
    this.firstRegionIdOfFrame = this.lastRegionId + 1;
  }

  isFilled(pixelIndex: number): boolean {
    return (this.regionIds[pixelIndex] ?? 0) >= this.firstRegionIdOfFrame;
  }

  /**
   * Returns undefined for a region that exceeds `maxArea` or joins an earlier one. `threshold` must
   * not be negative, because pixels outside the frame read as zero.
   */
  fillRegion(
    { data, width }: PixelBuffer,
    startIndex: number,
    threshold: number,
    maxArea: number,
  ): Region | undefined {
    const { regionIds, firstRegionIdOfFrame } = this;
    const regionId = ++this.lastRegionId;
    let area = 0;
    let weightSum = 0;
    let xSum = 0;
    let ySum = 0;

    let previousStart = 0;
    let previousEnd = 0;
    // Each entry is one pixel of a horizontal run that may still be unfilled.
    const runSeeds = [startIndex];
    for (let seed = runSeeds.pop(); seed !== undefined; seed = runSeeds.pop()) {
      if (regionIds[seed] === regionId) continue;
      const rowStart = seed - (seed % width);
      let start = seed;
      while (start > rowStart && getExcess(data, start - 1) > threshold) start--;

      let end = start;
      let runWeight = 0;
      for (; end < rowStart + width; end++) {
        const weight = getExcess(data, end) - threshold;
        if (weight <= 0) break;
        if ((regionIds[end] ?? 0) >= firstRegionIdOfFrame) return undefined;
        regionIds[end] = regionId;
        runWeight += weight;
        xSum += weight * (end - rowStart);
      }
      area += end - start;
      weightSum += runWeight;
      ySum += runWeight * (rowStart / width);
      if (area > maxArea) return undefined;
      // The run filled before this one usually lies in an adjacent row, and is not read again.
      for (let step = -width; step <= width; step += 2 * width) {
        pushRunSeeds(runSeeds, data, start + step, Math.min(end + step, previousStart), threshold);
        pushRunSeeds(runSeeds, data, Math.max(start + step, previousEnd), end + step, threshold);
      }
      previousStart = start;
      previousEnd = end;
    }
    return { x: xSum / weightSum + 0.5, y: ySum / weightSum + 0.5, area, weightSum };
  }
}
