import { toRect } from "../../drawing/sizes";
import type { Rect } from "../../model/primitives";
import type { Spot } from "../../model/video-track";
import { getGreenness } from "../markers/green-pixel";
import type { PixelBuffer } from "../pixels";
import { findPeak, listSeeds, measureSurroundings } from "./green-peaks";
import { getExcess, RegionFiller } from "./region-filler";

/** A spot's edge lies at this fraction of the way from its surroundings to its peak. */
const EDGE_FRACTION = 0.35;

// These are fractions of the frame's longer side, of which a marker spans about 1/130.
const SCAN_STRIDE = 1 / 200;
const MIN_SPOT_SIDE = 1 / 640;
const MAX_SPOT_SIDE = 1 / 32;

/** The windows that are searched in turn around a previous spot, in strides. */
const WINDOW_RADII = [0, 2, 8];

/** Relative to the square of the longer side: a sixth of a typical marker. Less is colour noise. */
const MIN_FAINT_MASS = 1 / 600;

/** The whole frame is scanned this often even while no spot is missing, to notice new ones. */
const FULL_SCAN_INTERVAL_FRAMES = 30;

/** Bounds the stored data when foliage is in view. The greenest spots are kept. */
const MAX_SPOT_COUNT = 32;

interface MeasuredSpot extends Spot {
  readonly peak: number;
}

/** Finds the spots of consecutive frames: first near the previous ones, then everywhere if needed. */
export class SpotFinder {
  private readonly filler = new RegionFiller();
  private frameCount = 0;
  private previousSpots: readonly Spot[] = [];
  private highestSpotCount: number;

  constructor(private readonly markerCount: number) {
    this.highestSpotCount = markerCount;
  }

  findSpots(pixels: PixelBuffer): Spot[] {
    const { width, height } = pixels;
    this.filler.startFrame(pixels);

    const stride = Math.ceil(SCAN_STRIDE * Math.max(width, height));
    const spots: MeasuredSpot[] = [];
    for (const spot of this.previousSpots) spots.push(...this.scanAround(pixels, spot, stride));
    if (
      this.frameCount++ % FULL_SCAN_INTERVAL_FRAMES === 0 ||
      spots.length < this.highestSpotCount
    ) {
      spots.push(...this.scanGrid(pixels, toRect(pixels), stride));
    }
    // A small or foreshortened marker can lie between the grid's points.
    if (spots.length < Math.max(this.markerCount, this.previousSpots.length)) {
      spots.push(...this.scanGrid(pixels, toRect(pixels), Math.ceil(stride / 3)));
    }

    const keptSpots = spots.sort((a, b) => b.peak - a.peak).slice(0, MAX_SPOT_COUNT);
    this.highestSpotCount = Math.max(this.highestSpotCount, spots.length);
    this.previousSpots = keptSpots;
    return keptSpots;
  }

  private scanAround(pixels: PixelBuffer, { x, y }: Spot, stride: number): MeasuredSpot[] {
    for (const strideCount of WINDOW_RADII) {
      const radius = strideCount * stride;
      const window = { x: x - radius, y: y - radius, w: 2 * radius + 1, h: 2 * radius + 1 };
      const spots = this.scanGrid(pixels, window, stride);
      if (spots.length > 0) return spots;
    }
    return [];
  }

  private scanGrid(pixels: PixelBuffer, region: Rect, stride: number): MeasuredSpot[] {
    const spots: MeasuredSpot[] = [];
    for (const seedIndex of listSeeds(pixels, region, stride)) {
      if (this.filler.isFilled(seedIndex)) continue;
      const surroundings = measureSurroundings(pixels, seedIndex);
      if (surroundings === undefined) continue;
      const spot = this.measureSpot(pixels, findPeak(pixels, seedIndex), surroundings);
      if (spot) spots.push(spot);
    }
    return spots;
  }

  private measureSpot(
    pixels: PixelBuffer,
    peakIndex: number,
    surroundings: number,
  ): MeasuredSpot | undefined {
    const { data, width, height } = pixels;
    const peak = getExcess(data, peakIndex);
    const edge = Math.max(0, Math.round(surroundings + EDGE_FRACTION * (peak - surroundings)));
    const frameSide = Math.max(width, height);
    const region = this.filler.fillRegion(
      pixels,
      peakIndex,
      edge,
      (MAX_SPOT_SIDE * frameSide) ** 2,
    );
    if (!region || region.area < (MIN_SPOT_SIDE * frameSide) ** 2) return undefined;

    const offset = peakIndex * 4;
    const faint =
      getGreenness(data[offset] ?? 0, data[offset + 1] ?? 0, data[offset + 2] ?? 0) <= 0;
    const mass = region.weightSum + region.area * (edge - Math.min(0, surroundings));
    if (faint && mass < MIN_FAINT_MASS * frameSide ** 2) return undefined;
    return { x: region.x, y: region.y, mass, faint, peak };
  }
}
