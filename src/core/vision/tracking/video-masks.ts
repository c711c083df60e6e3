import { toRect } from "../../drawing/sizes";
import { containsPoint, getDistance, getRectCenter } from "../../measure/geometry";
import { findLandmark } from "../../measure/landmarks";
import { decideMasks } from "../../measure/masks";
import type { Landmark } from "../../model/photo";
import type { Point, Rect, Size } from "../../model/primitives";
import type { TrackedFrame } from "../../model/video-track";
import { listHeldMasks } from "./held-masks";
import { estimateVideoScale } from "./track-markers";

/** How far any part of the face can be from each landmark in any pose, nearest first. */
const FACE_REACHES: readonly (readonly [key: string, reachCm: number])[] = [
  ["tragus", 16],
  ["C7", 30],
  ["acromion", 36],
  ["psis", 85],
  ["trochanter", 90],
  ["knee", 130],
  ["malleolus", 170],
];

const NECK_TO_TRUNK_RATIO = 0.3;

/** A narrower mask covers someone further away than the subject. */
const MIN_HEAD_WIDTH_CM = 18;

/** Where the head is when the neck is in line with the trunk. */
function estimateHeadCenter(landmarks: readonly Landmark[]): Point | undefined {
  const shoulder = findLandmark(landmarks, "acromion");
  const hip = findLandmark(landmarks, "trochanter");
  if (!shoulder || !hip) return undefined;
  return {
    x: shoulder.x + NECK_TO_TRUNK_RATIO * (shoulder.x - hip.x),
    y: shoulder.y + NECK_TO_TRUNK_RATIO * (shoulder.y - hip.y),
  };
}

/** The masks of a photo, plus everywhere the subject's face can be when none of them is on it. */
function decideFrameMasks({ landmarks, faceRects = [] }: TrackedFrame, pxPerCm: number) {
  const headMasks = decideMasks({ landmarks, faceRects }) ?? [];
  const headCenter = findLandmark(landmarks, "tragus") ?? estimateHeadCenter(landmarks);
  for (const [key, reachCm] of FACE_REACHES) {
    const landmark = findLandmark(landmarks, key);
    if (!landmark) continue;
    const reachPx = reachCm * pxPerCm;
    const isCovered = headMasks.some(
      (mask) =>
        mask.w >= MIN_HEAD_WIDTH_CM * pxPerCm &&
        getDistance(getRectCenter(mask), landmark) <= reachPx &&
        (!headCenter || containsPoint(mask, headCenter)),
    );
    const reachMask = {
      x: landmark.x - reachPx,
      y: landmark.y - reachPx,
      w: 2 * reachPx,
      h: 2 * reachPx,
    };
    return { headMasks, reachMasks: isCovered ? [] : [reachMask] };
  }
  return { headMasks, reachMasks: [] };
}

/**
 * Decides the masks of every frame. It errs towards covering too much: a frame in which nothing
 * locates a head is covered whole.
 */
export function decideVideoMasks(frames: readonly TrackedFrame[], frameSize: Size): Rect[][] {
  const pxPerCm = estimateVideoScale(frames, frameSize);
  const ownMasks = frames.map((frame) => ({
    timeMs: frame.t,
    ...decideFrameMasks(frame, pxPerCm),
  }));
  const earlierMasks = listHeldMasks(ownMasks);
  const laterMasks = listHeldMasks([...ownMasks].reverse()).reverse();
  return ownMasks.map(({ headMasks, reachMasks }, index) => {
    if (headMasks.length + reachMasks.length === 0) return [toRect(frameSize)];
    return [headMasks, reachMasks, earlierMasks[index] ?? [], laterMasks[index] ?? []].flat();
  });
}
