import { getBounds, getDistance, rotatePoint } from "../../../core/measure/geometry";
import { createPointLookup, findLandmark } from "../../../core/measure/landmarks";
import { estimateHeadRect } from "../../../core/measure/masks";
import type { PhotoSlot } from "../../../core/measure/types";
import type { Photo } from "../../../core/model/photo";
import type { Point, Rect, Size } from "../../../core/model/primitives";
import { type Pair, STAGES } from "./session-pair";

// Anchors in order of preference: the closer to the ground, the less posture moves a landmark.
const FOOT_ANCHOR_KEYS = ["mid_ankle", "malleolus", "mid_heel", "floor"];
const BODY_ANCHOR_KEYS = [
  ...["mid_asis", "mid_psis", "trochanter", "psis", "gluteal_cleft", "navel"],
  ...["mid_acromion", "acromion", "knee"],
];

/** The margin around the landmarks, as a share of the photo's longer side. */
const MARGIN_SHARE = 0.075;

/** Maps image pixels: a rotation about the origin, then a scaling, then a translation. */
export interface PhotoTransform {
  readonly rotationDeg: number;
  readonly scale: number;
  readonly offset: Point;
}

export function applyTransform(
  point: Point,
  { rotationDeg, scale, offset }: PhotoTransform,
): Point {
  const { x, y } = rotatePoint(point, rotationDeg);
  return { x: offset.x + x * scale, y: offset.y + y * scale };
}

/** The bounds, in image pixels, of what a pane of `size` shows. */
export function getVisibleRect({ rotationDeg, scale, offset }: PhotoTransform, size: Size): Rect {
  const corners = [0, size.width].flatMap((x) =>
    [0, size.height].map((y) => ({ x: (x - offset.x) / scale, y: (y - offset.y) / scale })),
  );
  return getBounds(corners.map((corner) => rotatePoint(corner, -rotationDeg)));
}

function listSharedKeys({ before, after }: Pair<Photo>): string[] {
  return after.landmarks
    .filter(({ key, lost }) => !lost && findLandmark(before.landmarks, key))
    .map(({ key }) => key);
}

/**
 * The size of the body in `after` relative to `before`: the median, weighted by length, of the
 * ratios of all distances between landmarks. It ignores the few that a change of posture alters.
 */
export function estimateBodyScale(photos: Pair<Photo>): number | undefined {
  const keys = listSharedKeys(photos);
  const getBefore = createPointLookup(photos.before.landmarks);
  const getAfter = createPointLookup(photos.after.landmarks);
  const segments = keys
    .flatMap((from, index) =>
      keys.slice(index + 1).map((to) => {
        const beforeLength = getDistance(getBefore(from), getBefore(to));
        const afterLength = getDistance(getAfter(from), getAfter(to));
        return { ratio: afterLength / beforeLength, weight: Math.sqrt(beforeLength * afterLength) };
      }),
    )
    .filter(({ weight }) => weight > 0)
    .sort((a, b) => a.ratio - b.ratio);

  let remainingWeight = segments.reduce((sum, { weight }) => sum + weight, 0) / 2;
  for (const { ratio, weight } of segments) {
    remainingWeight -= weight;
    if (remainingWeight <= 0) return ratio;
  }
  return undefined;
}

function findAnchors(photos: Pair<Photo>, slot: PhotoSlot): Pair<Point> | undefined {
  const getBefore = createPointLookup(photos.before.landmarks);
  const getAfter = createPointLookup(photos.after.landmarks);
  // In a range-of-motion photo, the foot may be the part that moves.
  const footKeys = slot.movement ? [] : FOOT_ANCHOR_KEYS;
  return [...footKeys, ...BODY_ANCHOR_KEYS, ...listSharedKeys(photos)]
    .map((key) => ({ before: getBefore(key), after: getAfter(key) }))
    .find(({ before, after }) => Number.isFinite(before.x + after.x));
}

/** Levels `photo` by its own plumb line, scales it and moves its `anchor` to `target`. */
function createTransform(
  photo: Photo,
  anchor: Point,
  scale: number,
  target: Point,
): PhotoTransform {
  const rotationDeg = -photo.rollDeg;
  const { x, y } = rotatePoint(anchor, rotationDeg);
  return { rotationDeg, scale, offset: { x: target.x - x * scale, y: target.y - y * scale } };
}

export function getPhotoCenter({ widthPx, heightPx }: Photo): Point {
  return { x: widthPx / 2, y: heightPx / 2 };
}

function fitWholePhoto(photo: Photo, { width, height }: Size): PhotoTransform {
  const scale = Math.min(width / photo.widthPx, height / photo.heightPx);
  return createTransform(photo, getPhotoCenter(photo), scale, { x: width / 2, y: height / 2 });
}

/** The corners of what a pane must show: the head, and a margin around every landmark. */
function listFramedPoints({ landmarks, widthPx, heightPx }: Photo): Point[] {
  const margin = MARGIN_SHARE * Math.max(widthPx, heightPx);
  return landmarks
    .map(({ x, y }) => ({ x: x - margin, y: y - margin, w: 2 * margin, h: 2 * margin }))
    .concat(estimateHeadRect(landmarks) ?? [])
    .flatMap(({ x, y, w, h }) => [
      { x, y },
      { x: x + w, y },
      { x, y: y + h },
      { x: x + w, y: y + h },
    ]);
}

/**
 * Places two photos in panes of `paneSize` so that the body has the same position and size in both.
 * The body never sets the rotation, which would hide a lean. Photos that share fewer than two
 * landmarks are only fitted.
 */
export function alignPhotos(
  photos: Pair<Photo>,
  slot: PhotoSlot,
  paneSize: Size,
): Pair<PhotoTransform> {
  const { before, after } = photos;
  const bodyScale = estimateBodyScale(photos);
  const anchors = findAnchors(photos, slot);
  if (!bodyScale || !anchors) {
    return { before: fitWholePhoto(before, paneSize), after: fitWholePhoto(after, paneSize) };
  }

  const createTransforms = (zoom: number, target: Point) => ({
    before: createTransform(before, anchors.before, zoom * bodyScale, target),
    after: createTransform(after, anchors.after, zoom, target),
  });
  const aligned = createTransforms(1, { x: 0, y: 0 });
  const bounds = getBounds(
    STAGES.flatMap((stage) =>
      listFramedPoints(photos[stage]).map((point) => applyTransform(point, aligned[stage])),
    ),
  );
  const zoom = Math.min(paneSize.width / bounds.w, paneSize.height / bounds.h);
  return createTransforms(zoom, {
    x: paneSize.width / 2 - (bounds.x + bounds.w / 2) * zoom,
    y: paneSize.height / 2 - (bounds.y + bounds.h / 2) * zoom,
  });
}
