import { toRect } from "../../drawing/sizes";
import { getDistance } from "../../measure/geometry";
import type { Point } from "../../model/primitives";
import type { PixelSource } from "../pixels";
import { hasBallShading } from "./ball-shading";
import { findSpots, type Spot, SPOT_EDGE_SHARE } from "./find-spots";
import { isFoliage } from "./foliage";
import { type GreenBlob, measureBlob } from "./measure-blob";
import { readSampledRegion, type SampledRegion } from "./sampled-region";

/** The longer side of the overview, which samples every marker wider than 1/350 of that side. */
const OVERVIEW_SIDE_PX = 512;

/** In overview pixels: a 19 mm sticker in a picture that spans half a metre. */
const MAX_SPOT_DIAMETER = 20;

/** In overview pixels. A ball's shaded side reaches beyond its spot. */
const WINDOW_MARGIN = 3;

/** A spot up to this size is read at full resolution. More samples would not move its centre. */
const MAX_SAMPLES_ACROSS_SPOT = 48;

const MIN_RADIUS_PX = 2;

/** Bounds the work on a picture that is full of green, such as one taken on a lawn. */
const MAX_WINDOW_COUNT = 96;

/** In overview pixels: how far apart the leaves of one plant can be. */
const FOLIAGE_RADIUS = 80;

/** `x` and `y` are the sub-pixel centre. */
export interface DetectedMarker extends Point {
  readonly radiusPx: number;
  /** The peak value of `getGreenness`. */
  readonly greenness: number;
  readonly isBall: boolean;
}

type Candidate = DetectedMarker & GreenBlob;

const isWholeAndRound = (blob: GreenBlob | undefined) => blob?.isRound && !blob.touchesEdge;

function readWindow(source: PixelSource, overview: SampledRegion, spot: Spot): SampledRegion {
  const { x, y } = overview.toImagePoint(spot.center);
  const halfSidePx = (spot.diameter + WINDOW_MARGIN) * overview.step;
  const step = Math.ceil((spot.diameter * overview.step) / MAX_SAMPLES_ACROSS_SPOT);
  return readSampledRegion(
    source,
    { x: x - halfSidePx, y: y - halfSidePx, w: 2 * halfSidePx, h: 2 * halfSidePx },
    step,
  );
}

function measureCandidate(
  source: PixelSource,
  overview: SampledRegion,
  spot: Spot,
): Candidate | undefined {
  const { pixels, step, toImagePoint, toSamplePoint } = readWindow(source, overview, spot);
  const seed = toSamplePoint(overview.toImagePoint(spot.peak));

  let blob = measureBlob(pixels, seed);
  if (!isWholeAndRound(blob)) {
    // A marker that touches a duller green, such as a mat or a shirt, is the blob's greenest part.
    const core = measureBlob(pixels, seed, spot.greenness * SPOT_EDGE_SHARE);
    if (isWholeAndRound(core)) blob = core;
  }
  if (!blob || blob.touchesEdge || blob.radiusPx < MIN_RADIUS_PX) return undefined;
  return {
    ...blob,
    ...toImagePoint(blob),
    radiusPx: blob.radiusPx * step,
    greenness: spot.greenness,
    isBall: hasBallShading(pixels, blob),
  };
}

function listCandidates(source: PixelSource, overview: SampledRegion): Candidate[] {
  const candidates = findSpots(overview.pixels)
    .filter(({ diameter }) => diameter <= MAX_SPOT_DIAMETER)
    .slice(0, MAX_WINDOW_COUNT)
    .flatMap((spot) => measureCandidate(source, overview, spot) ?? []);
  // A blob with two peaks is measured twice.
  return candidates.filter(
    (candidate) =>
      candidate === candidates.find((other) => getDistance(other, candidate) < other.radiusPx),
  );
}

/** Finds the green markers of a picture, greenest first, without reading it whole. */
export function findMarkers(source: PixelSource): DetectedMarker[] {
  const step = Math.ceil(Math.max(source.width, source.height) / OVERVIEW_SIDE_PX);
  const candidates = listCandidates(source, readSampledRegion(source, toRect(source), step));
  return candidates.filter(
    (candidate) => candidate.isRound && !isFoliage(candidate, candidates, FOLIAGE_RADIUS * step),
  );
}
