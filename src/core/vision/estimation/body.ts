import { getMidpoint } from "../../measure/geometry";
import type { Point } from "../../model/primitives";
import type { PixelSource } from "../pixels";
import type { Joint } from "../pose-detector";
import type { EdgeFinder } from "./outline";
import type { SegmentFrame } from "./segment-frame";
import type { Skeleton } from "./skeleton";

/** What the estimation of one view reads. */
export interface Body extends Skeleton {
  readonly findEdge: EdgeFinder;
  readonly pixels?: PixelSource;
}

export interface Estimate extends Point {
  /** True when the point shows in the picture. Otherwise anatomy supplied it. */
  readonly isObserved?: boolean;
}

/** Keyed by landmark key. */
export type Estimates = Readonly<Record<string, Estimate | undefined>>;

const MIN_OBSERVED_VISIBILITY = 0.8;

/** Marks `point` as observed if the model has a clear view of `joint`. */
export function markObserved({ x, y }: Point, joint: Joint): Estimate {
  return { x, y, isObserved: joint.visibility >= MIN_OBSERVED_VISIBILITY };
}

/** For a landmark that is the model's joint as it stands. */
export function estimateAtJoint(body: Body, joint: Joint): Estimate | undefined {
  return body.isInPicture(joint) ? markObserved(joint, joint) : undefined;
}

/** A limb's edge is accepted within this share of its usual half-width. */
const LIMB_TOLERANCE_SHARE = 0.6;

/** Moves `point` across `frame` to the middle of the limb, if both its edges show. */
export function findLimbCenter(
  body: Body,
  frame: SegmentFrame,
  point: Point,
  halfWidthCm: number,
): Point {
  const [first, second] = [1, -1].map((sign) =>
    body.findEdge(
      frame.movePoint(point, [sign * halfWidthCm, 0]),
      frame.getDirection([sign, 0]),
      halfWidthCm * LIMB_TOLERANCE_SHARE,
    ),
  );
  return first && second ? getMidpoint(first, second) : point;
}
