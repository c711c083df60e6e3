import { getDistance, getMidpoint, toRadians } from "../../measure/geometry";
import type { Photo } from "../../model/photo";
import type { Point } from "../../model/primitives";
import type { Estimates } from "./body";
import { createPair, estimateBothSides } from "./pairs";
import { createEdgeFinder, findApex, type OutlineSource } from "./outline";
import { createSegmentFrame, moveAlong, projectOnto } from "./segment-frame";
import type { Skeleton } from "./skeleton";

/** The trunk points at the camera, so only widths give the scale. */
const SHOULDER_JOINT_SPAN_CM = 29;

const OUTLINE_RADIUS_CM = 20;
const OUTLINE_TOLERANCE_CM = 14;

/** Directions from the shoulders' centre in which the outline is read, above the horizontal. */
const RAY_ELEVATIONS_DEG = [-15, -10, -5, 0, 5, 10, 15, 20, 25, 30, 35, 40, 45];

/** The acromion is the corner of the outline that reaches furthest in this direction. */
const ACROMION_NORMAL_DEG = 30;
const CORNER_SOFTNESS_CM = 0.3;

const HUMP_FROM_SPINE_CM = 7;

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
  const castRay = (origin: Point, direction: Point) => {
    const expected = moveAlong(origin, direction, OUTLINE_RADIUS_CM * pxPerCm);
    return findEdge(expected, direction, OUTLINE_TOLERANCE_CM) ?? expected;
  };
  const frames = createPair((side) =>
    createSegmentFrame(IMAGE_UP, (side === "left") === (cameraEnd === "head") ? 1 : -1, pxPerCm),
  );

  const center = getCenter("shoulder");
  const acromia = createPair((side) => {
    const getDirection = (degrees: number) =>
      frames[side].getDirection([Math.cos(toRadians(degrees)), Math.sin(toRadians(degrees))]);
    const edges = RAY_ELEVATIONS_DEG.map((degrees) => castRay(center, getDirection(degrees)));
    const normal = getDirection(ACROMION_NORMAL_DEG);
    return findApex(
      edges,
      (edge) => projectOnto(center, normal, edge) / pxPerCm,
      CORNER_SOFTNESS_CM,
    );
  });
  const spine = getMidpoint(acromia.left, acromia.right);
  return estimateBothSides((side) => ({
    acromion: acromia[side],
    hump: castRay(frames[side].movePoint(spine, [HUMP_FROM_SPINE_CM, 0]), IMAGE_UP),
  }));
}
