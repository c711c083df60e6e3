import { containsPoint, getBounds, getRectCenter } from "../../measure/geometry";
import type { Point, Rect } from "../../model/primitives";

/** A mask outlasts its face by this long, in case the detector only missed it. */
const HOLD_MS = 1000;

/** A held mask grows on every side by this fraction of its width a second, up to the maximum. */
const GROWTH_PER_SECOND = 2;
const MAX_GROWTH = 0.5;

/** The detector's boxes jitter, so a head's velocity is averaged over about this long. */
const VELOCITY_WINDOW_MS = 300;

interface FrameMasks {
  readonly timeMs: number;
  readonly headMasks: readonly Rect[];
}

/** A head, as of the last frame in which it was found. */
interface HeadState {
  readonly mask: Rect;
  readonly timeMs: number;
  /** In pixels per millisecond. */
  readonly velocity: Point;
}

/** Covers the head at `timeMs`, whether it has stopped or moved on. */
function predictMask({ mask, velocity, timeMs: seenMs }: HeadState, timeMs: number): Rect {
  const elapsedMs = timeMs - seenMs;
  const paddingPx = mask.w * Math.min(MAX_GROWTH, (GROWTH_PER_SECOND * Math.abs(elapsedMs)) / 1000);
  const movedCorner = { x: mask.x + velocity.x * elapsedMs, y: mask.y + velocity.y * elapsedMs };
  const path = getBounds([mask, movedCorner]);
  return {
    x: path.x - paddingPx,
    y: path.y - paddingPx,
    w: path.w + mask.w + 2 * paddingPx,
    h: path.h + mask.h + 2 * paddingPx,
  };
}

function isSameHead(head: HeadState, mask: Rect, timeMs: number): boolean {
  return containsPoint(predictMask(head, timeMs), getRectCenter(mask)) && mask.w > head.mask.w / 2;
}

function advanceHead(previous: HeadState | undefined, mask: Rect, timeMs: number): HeadState {
  if (!previous) return { mask, timeMs, velocity: { x: 0, y: 0 } };
  const elapsedMs = timeMs - previous.timeMs;
  const weight = Math.min(1, Math.abs(elapsedMs) / VELOCITY_WINDOW_MS);
  const getSpeed = (axis: keyof Point) =>
    (1 - weight) * previous.velocity[axis] +
    (weight * (getRectCenter(mask)[axis] - getRectCenter(previous.mask)[axis])) / elapsedMs;
  return { mask, timeMs, velocity: { x: getSpeed("x"), y: getSpeed("y") } };
}

/**
 * For each frame, lists masks for the heads of the frames before it that it has no mask for.
 * `frames` may run forwards or backwards in time.
 */
export function listHeldMasks(frames: readonly FrameMasks[]): Rect[][] {
  let heads: HeadState[] = [];
  return frames.map(({ timeMs, headMasks }) => {
    const missedHeads = new Set(heads.filter((head) => Math.abs(timeMs - head.timeMs) <= HOLD_MS));
    const foundHeads = headMasks.map((mask) => {
      const previous = [...missedHeads].find((head) => isSameHead(head, mask, timeMs));
      if (previous) missedHeads.delete(previous);
      return advanceHead(previous, mask, timeMs);
    });
    heads = [...foundHeads, ...missedHeads];
    return [...missedHeads].map((head) => predictMask(head, timeMs));
  });
}
