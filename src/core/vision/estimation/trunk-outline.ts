import { clamp, getDistance } from "../../measure/geometry";
import type { Point } from "../../model/primitives";
import type { Body } from "./body";
import { findApex } from "./outline";
import {
  getUnitVector,
  interpolatePoints,
  moveAlong,
  projectOnto,
  type SegmentFrame,
} from "./segment-frame";
import { SIDES } from "./skeleton";

const MAX_ARM_RADIUS_CM = 6;

/** How far build and posture move the trunk's outline from the average. */
const TRUNK_TOLERANCE_CM = 7;

const APEX_SEARCH_OFFSETS_CM = [-6, -4, -2, 0, 2, 4, 6];
const APEX_SOFTNESS_CM = 0.25;

/** The point on the trunk's axis at `share` of the way from the hips to the shoulders. */
export function getTrunkPoint({ hipCenter, getCenter }: Body, share: number): Point {
  return interpolatePoints(hipCenter, getCenter("shoulder"), share);
}

function findNearestPoint(start: Point, end: Point, point: Point): Point {
  const direction = getUnitVector(start, end);
  const distance = clamp(projectOnto(start, direction, point), 0, getDistance(start, end));
  return moveAlong(start, direction, distance);
}

/** True when an arm's axis runs just inside `edge`. */
function isArmEdge({ getJoint, pxPerCm }: Body, edge: Point, outward: Point): boolean {
  return SIDES.some((side) =>
    (["shoulder", "wrist"] as const).some((end) => {
      const axisPoint = findNearestPoint(getJoint("elbow", side), getJoint(end, side), edge);
      return (
        projectOnto(axisPoint, outward, edge) > 0 &&
        getDistance(axisPoint, edge) < MAX_ARM_RADIUS_CM * pxPerCm
      );
    }),
  );
}

/** Finds the trunk's edge near `expected`, unless an arm hides it. */
export function findTrunkEdge(body: Body, expected: Point, outward: Point): Point | undefined {
  const edge = body.findEdge(expected, outward, TRUNK_TOLERANCE_CM);
  return edge && !isArmEdge(body, edge, outward) ? edge : undefined;
}

export interface TrunkCurve {
  readonly frame: SegmentFrame;
  /** Where the apex is in an average body. */
  readonly expected: Point;
  readonly outward: Point;
  readonly shape: "convex" | "concave";
}

/** Finds the apex of a curve of the trunk's outline. A partly hidden curve keeps its usual height. */
export function findCurveApex(body: Body, { frame, expected, outward, shape }: TrunkCurve): Point {
  const edges = APEX_SEARCH_OFFSETS_CM.map((offsetCm) =>
    findTrunkEdge(body, frame.movePoint(expected, [0, offsetCm]), outward),
  );
  const sign = shape === "convex" ? 1 : -1;
  const getScoreCm = (edge: Point) => (sign * projectOnto(expected, outward, edge)) / body.pxPerCm;
  const apex = edges.every((edge) => edge !== undefined)
    ? findApex(edges, getScoreCm, APEX_SOFTNESS_CM)
    : expected;
  return findTrunkEdge(body, apex, outward) ?? apex;
}
