import type { Estimates } from "./body";
import { createPair, estimateBothSides, type FrontalBody } from "./frontal-body";
import { interpolatePoints } from "./segment-frame";
import { findCurveApex } from "./trunk-outline";

export function estimatePelvis(body: FrontalBody): Estimates {
  const hips = createPair((side) => body.getJoint("hip", side));
  const pelvis = body.createTransverseFrame(hips);
  const center = body.getCenter("hip");
  const shoulderCenter = body.getCenter("shoulder");
  const waist = createPair((side) => {
    const frame = body.createAxialFrame(center, shoulderCenter, side);
    const expected = frame.movePoint(interpolatePoints(center, shoulderCenter, 0.445), 13.1, 0);
    return findCurveApex(body, {
      frame,
      expected,
      outward: frame.getDirection(1, 0),
      shape: "concave",
    });
  });
  return {
    navel: interpolatePoints(center, shoulderCenter, 0.325),
    gluteal_cleft: pelvis.movePoint(center, 0, 3.9),
    ...estimateBothSides((side) => {
      const frame = body.createTransverseFrame(hips, side);
      return {
        waist: waist[side],
        asis: frame.movePoint(center, 11.7, 7.1),
        psis: frame.movePoint(center, 5, 10.6),
        hip: frame.movePoint(center, 8.5, -0.5),
      };
    }),
  };
}
