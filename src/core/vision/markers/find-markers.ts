import { scaleRectOutward, toRect } from "../../drawing/sizes";
import { getDistance } from "../../measure/geometry";
import type { Point, Rect } from "../../model/primitives";
import type { PixelBuffer, PixelSource } from "../pixels";
import { hasBallShading } from "./ball-shading";
import { findSpots, type Spot, SPOT_EDGE_SHARE } from "./find-spots";
import { isFoliage } from "./foliage";
import { type GreenBlob, measureBlob } from "./measure-blob";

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

type Candidate = DetectedMarker & Pick<GreenBlob, "isRound" | "aspectRatio">;

/** Reads one pixel of every `step` × `step` block of `region`. */
function readSampled(source: PixelSource, region: Rect, step: number): PixelBuffer {
  const width = Math.ceil(region.w / step);
  const height = Math.ceil(region.h / step);
  return source.read(
    { ...region, w: width * step, h: height * step },
    { width, height },
    "nearest",
  );
}

const isWholeAndRound = (blob: GreenBlob | undefined) => blob?.isRound && !blob.touchesEdge;

/** Measures a `spot` of the overview in a window around it. */
function measureCandidate(source: PixelSource, spot: Spot, step: number): Candidate | undefined {
  const { center, peak, greenness } = spot;
  const reach = spot.diameter + WINDOW_MARGIN;
  const region = scaleRectOutward(
    { x: center.x - reach, y: center.y - reach, w: 2 * reach, h: 2 * reach },
    step,
  );
  const windowStep = Math.ceil((spot.diameter * step) / MAX_SAMPLES_ACROSS_SPOT);
  const pixels = readSampled(source, region, windowStep);
  const seed = {
    x: (peak.x * step - region.x) / windowStep,
    y: (peak.y * step - region.y) / windowStep,
  };

  let blob = measureBlob(pixels, seed);
  if (!isWholeAndRound(blob)) {
    // A marker that touches a duller green, such as a mat or a shirt, is the blob's greenest part.
    const core = measureBlob(pixels, seed, greenness * SPOT_EDGE_SHARE);
    if (isWholeAndRound(core)) blob = core;
  }
  if (!blob || blob.touchesEdge || blob.radiusPx < MIN_RADIUS_PX) return undefined;
  return {
    x: region.x + blob.x * windowStep,
    y: region.y + blob.y * windowStep,
    radiusPx: blob.radiusPx * windowStep,
    greenness,
    isBall: hasBallShading(pixels, blob),
    isRound: blob.isRound,
    aspectRatio: blob.aspectRatio,
  };
}

function listCandidates(source: PixelSource, step: number): Candidate[] {
  const candidates = findSpots(readSampled(source, toRect(source), step))
    .filter(({ diameter }) => diameter <= MAX_SPOT_DIAMETER)
    .slice(0, MAX_WINDOW_COUNT)
    .flatMap((spot) => measureCandidate(source, spot, step) ?? []);
  // A blob with two peaks is measured twice.
  return candidates.filter(
    (candidate) =>
      candidate === candidates.find((other) => getDistance(other, candidate) < other.radiusPx),
  );
}

/** Finds the green markers of a picture, greenest first, without reading it whole. */
export function findMarkers(source: PixelSource): DetectedMarker[] {
  const step = Math.ceil(Math.max(source.width, source.height) / OVERVIEW_SIDE_PX);
  const candidates = listCandidates(source, step);
  return candidates.filter(
    (candidate) => candidate.isRound && !isFoliage(candidate, candidates, FOLIAGE_RADIUS * step),
  );
}
