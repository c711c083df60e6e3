import { rotatePoint } from "../../measure/geometry";
import type { Point } from "../../model/primitives";
import type { Joint, PairedJoint } from "../pose-detector";
import { type Body, estimateAtJoint, type Estimates, markObserved } from "./body";
import { getYawDeg } from "./detect-view";
import {
  createSegmentFrame,
  getUnitVector,
  interpolatePoints,
  type SegmentFrame,
} from "./segment-frame";
import { estimateVertex } from "./stature";
import { findCurveApex, findTrunkEdge } from "./trunk-outline";

interface SideBody extends Body {
  getNearJoint(name: PairedJoint): Joint;
  /** A frame in which the line from `from` to `to` leans forward of the y axis by `leanDeg`. */
  createFrame(from: Point, to: Point, leanDeg?: number): SegmentFrame;
}

function createSideBody(body: Body): SideBody {
  const forwardSign = getYawDeg(body) > 0 ? 1 : -1;
  return {
    ...body,
    getNearJoint: (name) => body.getJoint(name, forwardSign > 0 ? "right" : "left"),
    createFrame: (from, to, leanDeg = 0) =>
      createSegmentFrame(
        rotatePoint(getUnitVector(from, to), -forwardSign * leanDeg),
        forwardSign,
        body.pxPerCm,
      ),
  };
}

function estimateHead(body: SideBody): Estimates {
  const ear = body.getNearJoint("ear");
  const eyeCorner = body.getNearJoint("eye_outer");
  const head = body.createFrame(body.getCenter("ear"), body.nose, 105);
  return {
    vertex: estimateVertex(body, head, head.movePoint(ear, -3, 0)),
    tragus: head.movePoint(ear, -2.2, -0.7),
    canthus: markObserved(head.movePoint(eyeCorner, 0.7, 0), eyeCorner),
  };
}

function estimateTrunk(body: SideBody): Estimates {
  const [hip, shoulder] = [body.getCenter("hip"), body.getCenter("shoulder")];
  const frame = body.createFrame(hip, shoulder);
  const outward = frame.getDirection(-1, 0);
  const getBackPoint = (share: number, depthCm: number) =>
    frame.movePoint(interpolatePoints(hip, shoulder, share), -depthCm, 0);
  const snapToBack = (point: Point) => findTrunkEdge(body, point, outward) ?? point;
  const expectedC7 = frame.movePoint(
    interpolatePoints(shoulder, body.getCenter("ear"), 0.4),
    -6.7,
    -0.6,
  );
  return {
    C7: body.findEdge(expectedC7, frame.getDirection(-1, 0.6), 3) ?? expectedC7,
    acromion: frame.movePoint(body.getNearJoint("shoulder"), 1.2, 1.5),
    thoracic_apex: findCurveApex(body, {
      frame,
      outward,
      expected: getBackPoint(0.84, 10.8),
      shape: "convex",
    }),
    T12: snapToBack(getBackPoint(0.53, 8.8)),
    lumbar_apex: findCurveApex(body, {
      frame,
      outward,
      expected: getBackPoint(0.35, 6.9),
      shape: "concave",
    }),
    psis: snapToBack(getBackPoint(0.21, 8.7)),
    asis: frame.movePoint(hip, 9.4, 7.8),
    trochanter: frame.movePoint(hip, -2.1, -0.8),
  };
}

function estimateLeg(body: SideBody): Estimates {
  const [hip, kneeJoint, ankle] = [
    body.getNearJoint("hip"),
    body.getNearJoint("knee"),
    body.getNearJoint("ankle"),
  ];
  if (!body.isInPicture(kneeJoint)) return {};
  const knee = body.createFrame(kneeJoint, hip).movePoint(kneeJoint, 0.2, -0.6);
  if (!body.isInPicture(ankle)) return { knee };
  const [heel, toe] = [body.getNearJoint("heel"), body.getNearJoint("toe")];
  const foot = body.createFrame(heel, toe, 90);
  return {
    knee,
    malleolus: body.createFrame(ankle, knee).movePoint(ankle, -0.8, -5.1),
    heel: foot.movePoint(heel, -1.7, -0.6),
    toe: foot.movePoint(toe, 2.3, -3.1),
  };
}

/** Estimates the side that faces the camera, whichever way the subject is turned. */
export function estimateSideView(body: Body): Estimates {
  const sideBody = createSideBody(body);
  return {
    ...estimateHead(sideBody),
    ...estimateTrunk(sideBody),
    elbow: estimateAtJoint(body, sideBody.getNearJoint("elbow")),
    wrist: estimateAtJoint(body, sideBody.getNearJoint("wrist")),
    ...estimateLeg(sideBody),
  };
}
