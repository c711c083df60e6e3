import { rotatePoint } from "../../measure/geometry";
import type { Point } from "../../model/primitives";
import type { Joint, PairedJoint } from "../pose-detector";
import type { Body } from "./body";
import { getYawDeg } from "./detect-view";
import { createSegmentFrame, getUnitVector, type SegmentFrame } from "./segment-frame";

/** A body seen from the side. In its frames, x points forward. */
export interface SideBody extends Body {
  /** The joint on the side that faces the camera. */
  getNearJoint(name: PairedJoint): Joint;
  /** A frame in which the line from `from` to `to` leans forward of the y axis by `leanDeg`. */
  createFrame(from: Point, to: Point, leanDeg?: number): SegmentFrame;
}

/** Follows the way that the subject really faces, even in a photo filed under the other side. */
export function createSideBody(body: Body): SideBody {
  const forwardSign = getYawDeg(body) > 0 ? 1 : -1;
  return {
    ...body,
    getNearJoint: (name) => body.getJoint(name, forwardSign > 0 ? "right" : "left"),
    createFrame(from, to, leanDeg = 0) {
      const up = rotatePoint(getUnitVector(from, to), -forwardSign * leanDeg);
      return createSegmentFrame(up, forwardSign, body.pxPerCm);
    },
  };
}
