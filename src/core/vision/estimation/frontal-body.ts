import { getOppositeSide } from "../../measure/landmarks";
import type { Point, Side } from "../../model/primitives";
import type { PairedJoint } from "../pose-detector";
import type { Body } from "./body";
import type { Pair } from "./pairs";
import { createSegmentFrame, getUnitVector, type SegmentFrame } from "./segment-frame";

/** A body seen from the front or the back. In its frames, x points outward on `side`. */
export interface FrontalBody extends Body {
  readonly view: "front" | "back";
  /** A frame whose y axis runs from `lower` to `upper`. */
  createAxialFrame(lower: Point, upper: Point, side?: Side): SegmentFrame;
  /** A frame whose x axis runs through both points of `pair`. */
  createTransverseFrame(pair: Pair, side?: Side): SegmentFrame;
}

export function createFrontalBody(body: Body, view: FrontalBody["view"]): FrontalBody {
  const leftSign = view === "front" ? 1 : -1;
  const createFrame = (up: Point, side: Side = "left") =>
    createSegmentFrame(up, side === "left" ? leftSign : -leftSign, body.pxPerCm);
  const trunk = createFrame(getUnitVector(body.getCenter("hip"), body.getCenter("shoulder")));

  // The model sometimes swaps left and right, so the view decides. Only arms may cross the body.
  function isSwapped(name: PairedJoint): boolean {
    const root = name === "elbow" || name === "wrist" ? "shoulder" : name;
    return trunk.getOffset(body.getJoint(root, "right"), body.getJoint(root, "left")).x < 0;
  }
  return {
    ...body,
    view,
    getJoint: (name, side) => body.getJoint(name, isSwapped(name) ? getOppositeSide(side) : side),
    createAxialFrame: (lower, upper, side) => createFrame(getUnitVector(lower, upper), side),
    createTransverseFrame({ left, right }, side) {
      const leftward = getUnitVector(right, left);
      return createFrame({ x: leftward.y * leftSign, y: -leftward.x * leftSign }, side);
    },
  };
}
