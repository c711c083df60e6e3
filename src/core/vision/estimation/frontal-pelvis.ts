import type { Point, Side } from "../../model/primitives";
import type { Estimates } from "./body";
import type { FrontalBody } from "./frontal-body";
import { createPair, estimateBothSides } from "./pairs";
import type { Offset } from "./segment-frame";
import { findCurveApex, getTrunkPoint } from "./trunk-outline";

const NAVEL_TRUNK_SHARE = 0.32;
const WAIST_TRUNK_SHARE = 0.42;
const WAIST_HALF_WIDTH_CM = 13;

// No photo shows the bones of the pelvis, so these are an average pelvis around the model's hips.
const ASIS_FROM_HIP_CENTER: Offset = [11.5, 7];
const PSIS_FROM_HIP_CENTER: Offset = [5, 10.5];
const HIP_JOINT_FROM_HIP_CENTER: Offset = [8.2, -0.5];
const GLUTEAL_CLEFT_FROM_HIP_CENTER: Offset = [0, 4];

function estimateWaist(body: FrontalBody, side: Side): Point {
  const frame = body.createAxialFrame(body.hipCenter, body.getCenter("shoulder"), side);
  const expected = frame.movePoint(getTrunkPoint(body, WAIST_TRUNK_SHARE), [
    WAIST_HALF_WIDTH_CM,
    0,
  ]);
  return findCurveApex(body, {
    frame,
    expected,
    outward: frame.getDirection([1, 0]),
    shape: "concave",
  });
}

export function estimatePelvis(body: FrontalBody): Estimates {
  const hips = createPair((side) => body.getJoint("hip", side));
  const getPelvisPoint = (offset: Offset, side?: Side) =>
    body.createTransverseFrame(hips, side).movePoint(body.hipCenter, offset);
  return {
    navel: getTrunkPoint(body, NAVEL_TRUNK_SHARE),
    gluteal_cleft: getPelvisPoint(GLUTEAL_CLEFT_FROM_HIP_CENTER),
    ...estimateBothSides((side) => ({
      waist: estimateWaist(body, side),
      asis: getPelvisPoint(ASIS_FROM_HIP_CENTER, side),
      psis: getPelvisPoint(PSIS_FROM_HIP_CENTER, side),
      hip: getPelvisPoint(HIP_JOINT_FROM_HIP_CENTER, side),
    })),
  };
}
