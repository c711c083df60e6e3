import { getDistance, getMidpoint } from "../../measure/geometry";
import type { Point } from "../../model/primitives";
import type { Body, Estimate } from "./body";
import { moveAlong, type SegmentFrame } from "./segment-frame";
import { SIDES } from "./skeleton";

const VERTEX_ABOVE_EARS_CM = 12.2;

/** An outline further than this from the usual vertex is partly a hairstyle or a hat. */
const SKULL_TOLERANCE_CM = 2.5;
const HAIR_TOLERANCE_CM = 10;

/** The model's ankle lies above the ankle bones, where the leg is narrowest. */
const ANKLE_ABOVE_FLOOR_CM = 9.4;

/** Perspective puts the far ankle of a side view up to this much higher than the near one. */
const MAX_PLANTED_ANKLE_RISE_CM = 10;

export function estimateVertex(body: Body, head: SegmentFrame, headCenter: Point): Estimate {
  const up = head.getDirection([0, 1]);
  const expected = moveAlong(headCenter, up, VERTEX_ABOVE_EARS_CM * body.headPxPerCm);
  const edge = body.findEdge(expected, up, HAIR_TOLERANCE_CM);
  if (!edge) return expected;
  const isSkull = getDistance(expected, edge) <= SKULL_TOLERANCE_CM * body.pxPerCm;
  return isSkull ? { ...edge, isObserved: true } : getMidpoint(expected, edge);
}

/** The floor below both ankles, or below the supporting one when a foot is lifted. */
export function estimateFloor(body: Body): Estimate | undefined {
  if (!SIDES.every((side) => body.isInPicture(body.getJoint("ankle", side)))) return undefined;
  const [left, right] = [body.getJoint("ankle", "left"), body.getJoint("ankle", "right")];
  const isFootLifted = Math.abs(left.y - right.y) > MAX_PLANTED_ANKLE_RISE_CM * body.pxPerCm;
  const lowerAnkle = left.y > right.y ? left : right;
  const { x, y } = isFootLifted ? lowerAnkle : body.getCenter("ankle");
  return { x, y: y + ANKLE_ABOVE_FLOOR_CM * body.pxPerCm };
}
