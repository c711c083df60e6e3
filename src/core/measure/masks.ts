import type { Landmark, Photo } from "../model/photo";
import type { Point, Rect } from "../model/primitives";
import { containsPoint, getDistance, getRectCenter } from "./geometry";
import { createPointLookup } from "./landmarks";
import type { PointLookup } from "./types";

/** Typical adult distances between landmarks, from which the image scale is estimated. */
const BODY_SPANS: readonly (readonly [from: string, to: string, lengthCm: number])[] = [
  ["eye_L", "eye_R", 6.2],
  ["tragus_L", "tragus_R", 14],
  ["ear_L", "ear_R", 14],
  ["tragus", "canthus", 7.5],
  ["tragus", "C7", 13],
  ["tragus", "acromion", 18],
  ["vertex", "floor", 165],
];

const VERTEX_TO_HEAD_CENTER_CM = 12;

/** The nose and chin lie within 15 cm of the tragus at any head angle. */
const MASK_RADIUS_CM = 16;

function findHeadCenter(getPoint: PointLookup, pxPerCm: number): Point | undefined {
  const vertex = getPoint("vertex");
  const candidates = [
    ...["mid_eye", "mid_tragus", "mid_ear", "tragus", "canthus"].map(getPoint),
    { x: vertex.x, y: vertex.y + VERTEX_TO_HEAD_CENTER_CM * pxPerCm },
  ];
  return candidates.find((point) => Number.isFinite(point.x));
}

/** Returns a square that covers the head, or undefined when `landmarks` do not locate it. */
export function estimateHeadRect(landmarks: readonly Landmark[]): Rect | undefined {
  const getPoint = createPointLookup(landmarks);
  const scales = BODY_SPANS.map(
    ([from, to, lengthCm]) => getDistance(getPoint(from), getPoint(to)) / lengthCm,
  ).filter((scale) => scale > 0);
  if (scales.length === 0) return undefined;

  // The largest estimate errs towards covering too much.
  const pxPerCm = Math.max(...scales);
  const center = findHeadCenter(getPoint, pxPerCm);
  const radius = MASK_RADIUS_CM * pxPerCm;
  return center && { x: center.x - radius, y: center.y - radius, w: 2 * radius, h: 2 * radius };
}

/**
 * Decides the masks of a photo or video frame: the user's own; otherwise every detected face, plus
 * the head's landmarks where no detected face covers them. Returns undefined when the user has to
 * place a mask or confirm that no face shows.
 */
export function decideMasks(
  frame: Pick<Photo, "maskRects" | "faceRects" | "landmarks">,
): Rect[] | undefined {
  if (frame.maskRects) return frame.maskRects;
  const headRect = estimateHeadRect(frame.landmarks);
  if (!headRect) return frame.faceRects.length > 0 ? frame.faceRects : undefined;

  const headCenter = getRectCenter(headRect);
  const isHeadCovered = frame.faceRects.some((rect) => containsPoint(rect, headCenter));
  return isHeadCovered ? frame.faceRects : [...frame.faceRects, headRect];
}
