import { scaleRectOutward } from "../../drawing/sizes";
import { getDistance } from "../../measure/geometry";
import type { Point } from "../../model/primitives";
import type { PixelBuffer, PixelSource } from "../pixels";
import { hasBallShading } from "./ball-shading";
import { findSpots, type Spot, SPOT_EDGE_SHARE } from "./find-spots";
import { type GreenBlob, measureBlob } from "./measure-blob";

/** The longer side of the overview, which samples every marker wider than 1/350 of that side. */
const OVERVIEW_SIDE_PX = 512;

/** In overview pixels: a 19 mm sticker in a picture that spans half a metre. */
const MAX_SPOT_DIAMETER = 20;

/** In overview pixels. A ball's shaded side reaches beyond its spot. */
const WINDOW_MARGIN = 2;

const MIN_RADIUS_PX = 2;

/** Bounds the work on a picture that is full of green, such as one taken on a lawn. */
const MAX_WINDOW_COUNT = 96;

/** Foliage is this many irregular blobs within this many overview pixels. */
const FOLIAGE_BLOB_COUNT = 3;
const FOLIAGE_RADIUS = 80;

/** `x` and `y` are the sub-pixel centre. */
export interface DetectedMarker extends Point {
  readonly radiusPx: number;
  /** The peak value of `getGreenness`. */
  readonly greenness: number;
  readonly isBall: boolean;
}

interface Candidate extends DetectedMarker {
  readonly isRound: boolean;
}

/** Samples one pixel in every `step` × `step` block. */
function readOverview(source: PixelSource, step: number): PixelBuffer {
  const width = Math.ceil(source.width / step);
  const height = Math.ceil(source.height / step);
  const region = { x: 0, y: 0, w: width * step, h: height * step };
  return source.read(region, { width, height }, "nearest");
}

const isWholeAndRound = (blob: GreenBlob | undefined) => blob?.isRound && !blob.touchesEdge;

/** Measures a `spot` of the overview in a full-size window. */
function measureCandidate(source: PixelSource, spot: Spot, step: number): Candidate | undefined {
  const { center, peak, greenness } = spot;
  const reach = spot.diameter + WINDOW_MARGIN;
  const region = scaleRectOutward(
    { x: center.x - reach, y: center.y - reach, w: 2 * reach, h: 2 * reach },
    step,
  );
  const pixels = source.read(region);
  const seed = { x: peak.x * step - region.x, y: peak.y * step - region.y };

  let blob = measureBlob(pixels, seed);
  if (!isWholeAndRound(blob)) {
    // A marker that touches a duller green, such as a mat or a shirt, is the blob's greenest part.
    const core = measureBlob(pixels, seed, greenness * SPOT_EDGE_SHARE);
    if (isWholeAndRound(core)) blob = core;
  }
  if (!blob || blob.touchesEdge || blob.radiusPx < MIN_RADIUS_PX) return undefined;
  return {
    x: region.x + blob.x,
    y: region.y + blob.y,
    radiusPx: blob.radiusPx,
    greenness,
    isBall: hasBallShading(pixels, blob),
    isRound: blob.isRound,
  };
}

function listCandidates(source: PixelSource, step: number): Candidate[] {
  const candidates: Candidate[] = [];
  const isCovered = (point: Point) =>
    candidates.some((candidate) => getDistance(candidate, point) < candidate.radiusPx);
  let windowCount = 0;
  for (const spot of findSpots(readOverview(source, step), MAX_SPOT_DIAMETER)) {
    if (isCovered({ x: spot.center.x * step, y: spot.center.y * step })) continue;
    const candidate = measureCandidate(source, spot, step);
    if (candidate && !isCovered(candidate)) candidates.push(candidate);
    if (++windowCount === MAX_WINDOW_COUNT) break;
  }
  return candidates;
}

/** A round leaf differs from a marker by its neighbours: most are as green, but irregular. */
function isFoliage(candidate: Candidate, candidates: readonly Candidate[], step: number): boolean {
  const neighbors = candidates.filter(
    (other) =>
      other.greenness > candidate.greenness * SPOT_EDGE_SHARE &&
      getDistance(other, candidate) < FOLIAGE_RADIUS * step,
  );
  const irregularCount = neighbors.filter(({ isRound }) => !isRound).length;
  return irregularCount >= Math.max(FOLIAGE_BLOB_COUNT, neighbors.length / 2);
}

/** Finds the green markers of a picture, greenest first, without reading it whole. */
export function findMarkers(source: PixelSource): DetectedMarker[] {
  const step = Math.ceil(Math.max(source.width, source.height) / OVERVIEW_SIDE_PX);
  const candidates = listCandidates(source, step);
  return candidates.filter(
    (candidate) => candidate.isRound && !isFoliage(candidate, candidates, step),
  );
}
