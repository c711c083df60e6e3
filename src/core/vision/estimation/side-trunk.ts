import type { Point } from "../../model/primitives";
import type { Estimates } from "./body";
import { interpolatePoints, type Offset, type SegmentFrame } from "./segment-frame";
import type { SideBody } from "./side-body";
import { findCurveApex, findTrunkEdge, getTrunkPoint, type TrunkCurve } from "./trunk-outline";

interface SpineLevel {
  readonly trunkShare: number;
  /** The usual distance behind the line from the hips to the shoulders. */
  readonly depthCm: number;
  /** Set for a landmark that is the apex of a curve, at whatever height that is. */
  readonly shape?: TrunkCurve["shape"];
}

const SPINE_LEVELS: Readonly<Record<string, SpineLevel>> = {
  thoracic_apex: { trunkShare: 0.85, depthCm: 11.5, shape: "convex" },
  T12: { trunkShare: 0.53, depthCm: 9.3 },
  lumbar_apex: { trunkShare: 0.37, depthCm: 7.4, shape: "concave" },
  psis: { trunkShare: 0.21, depthCm: 9.2 },
};

/** The spine lies in a groove between the muscles that make the outline. */
const SPINE_FROM_OUTLINE: Offset = [0.5, 0];

/** C7 is on the back of the neck, this share of the way from the shoulders to the ears. */
const C7_NECK_SHARE = 0.4;
const C7_FROM_NECK_AXIS: Offset = [-6.7, -0.8];
const NECK_SLOPE_NORMAL: Offset = [-1, 0.6];

/** An outline further than this from the usual C7 is hair or a hood. */
const C7_TOLERANCE_CM = 3;

const ACROMION_FROM_SHOULDER: Offset = [1, 1.5];
const ASIS_FROM_HIP_CENTER: Offset = [9.2, 7.8];
const TROCHANTER_FROM_HIP_CENTER: Offset = [-2.1, -0.8];

function estimateSpinePoint(
  body: SideBody,
  frame: SegmentFrame,
  { trunkShare, depthCm, shape }: SpineLevel,
): Point {
  const expected = frame.movePoint(getTrunkPoint(body, trunkShare), [-depthCm, 0]);
  const outward = frame.getDirection([-1, 0]);
  const edge = shape
    ? findCurveApex(body, { frame, expected, outward, shape })
    : findTrunkEdge(body, expected, outward);
  return frame.movePoint(edge ?? expected, SPINE_FROM_OUTLINE);
}

function estimateC7(body: SideBody, trunk: SegmentFrame): Point {
  const neck = interpolatePoints(body.getCenter("shoulder"), body.getCenter("ear"), C7_NECK_SHARE);
  const expected = trunk.movePoint(neck, C7_FROM_NECK_AXIS);
  return (
    body.findEdge(expected, trunk.getDirection(NECK_SLOPE_NORMAL), C7_TOLERANCE_CM) ?? expected
  );
}

export function estimateSideOfTrunk(body: SideBody): Estimates {
  const trunk = body.createFrame(body.hipCenter, body.getCenter("shoulder"));
  const spine = Object.entries(SPINE_LEVELS).map(
    ([key, level]) => [key, estimateSpinePoint(body, trunk, level)] as const,
  );
  return {
    C7: estimateC7(body, trunk),
    ...Object.fromEntries(spine),
    acromion: trunk.movePoint(body.getNearJoint("shoulder"), ACROMION_FROM_SHOULDER),
    asis: trunk.movePoint(body.hipCenter, ASIS_FROM_HIP_CENTER),
    trochanter: trunk.movePoint(body.hipCenter, TROCHANTER_FROM_HIP_CENTER),
  };
}
