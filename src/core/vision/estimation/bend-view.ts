import { getDistance, getMidpoint, toRadians } from "../../measure/geometry";
import type { Photo } from "../../model/photo";
import type { Point } from "../../model/primitives";
import type { Estimates } from "./body";
import { createPair, estimateBothSides } from "./pairs";
import { createEdgeFinder, findApex, type OutlineSource } from "./outline";
import { createSegmentFrame, moveAlong, type Offset, projectOnto } from "./segment-frame";
import type { Skeleton } from "./skeleton";

/** The trunk points at the camera, so only widths give the scale. */
const SHOULDER_JOINT_SPAN_CM = 29;

const OUTLINE_RADIUS_CM = 20;
const OUTLINE_TOLERANCE_CM = 14;

/** Directions from the shoulders' centre in which the outline is read, above the horizontal. */
const RAY_ELEVATIONS_DEG = [-30, -25, -20, -15, -10, -5, 0, 5, 10, 15, 20, 25, 30, 35, 40, 45];

/** The corner of the shoulder is the part of the outline that reaches furthest at this elevation. */
const CORNER_NORMAL_DEG = 15;
const CORNER_SOFTNESS_CM = 0.3;
const ACROMION_FROM_CORNER: Offset = [-1.5, 1.5];

const HUMP_FROM_ACROMIA: Offset = [7, 11];

const IMAGE_UP: Point = { x: 0, y: -1 };

/** The model's joints are unreliable in this pose, so both landmarks come from the outline. */
export function estimateBendView(
  { getJoint, getCenter }: Skeleton,
  source: OutlineSource,
  cameraEnd: Photo["cameraEnd"],
): Estimates {
  const pxPerCm =
    getDistance(getJoint("shoulder", "left"), getJoint("shoulder", "right")) /
    SHOULDER_JOINT_SPAN_CM;
  const findEdge = createEdgeFinder(source, pxPerCm);
  const snapToOutline = (expected: Point, outward: Point) =>
    findEdge(expected, outward, OUTLINE_TOLERANCE_CM) ?? expected;
  const frames = createPair((side) =>
    createSegmentFrame(IMAGE_UP, (side === "left") === (cameraEnd === "head") ? 1 : -1, pxPerCm),
  );

  const center = getCenter("shoulder");
  const acromia = createPair((side) => {
    const getDirection = (degrees: number) =>
      frames[side].getDirection([Math.cos(toRadians(degrees)), Math.sin(toRadians(degrees))]);
    const edges = RAY_ELEVATIONS_DEG.map(getDirection).map((direction) =>
      snapToOutline(moveAlong(center, direction, OUTLINE_RADIUS_CM * pxPerCm), direction),
    );
    const normal = getDirection(CORNER_NORMAL_DEG);
    const getReachCm = (edge: Point) => projectOnto(center, normal, edge) / pxPerCm;
    const corner = findApex(edges, getReachCm, CORNER_SOFTNESS_CM);
    return frames[side].movePoint(corner, ACROMION_FROM_CORNER);
  });
  const spine = getMidpoint(acromia.left, acromia.right);
  return estimateBothSides((side) => ({
    acromion: acromia[side],
    hump: snapToOutline(frames[side].movePoint(spine, HUMP_FROM_ACROMIA), IMAGE_UP),
  }));
}
