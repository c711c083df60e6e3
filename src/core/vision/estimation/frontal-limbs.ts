import type { Side } from "../../model/primitives";
import { estimateAtJoint, type Estimates, findLimbCenter, markObserved } from "./body";
import { estimateBothSides, type FrontalBody } from "./frontal-body";
import { interpolatePoints } from "./segment-frame";

function estimateLeg(body: FrontalBody, side: Side): Estimates {
  const [hip, kneeJoint, ankleJoint] = [
    body.getJoint("hip", side),
    body.getJoint("knee", side),
    body.getJoint("ankle", side),
  ];
  if (!body.isInPicture(kneeJoint)) return {};
  const leg = body.createAxialFrame(ankleJoint, hip, side);
  const knee = findLimbCenter(body, leg, kneeJoint, 5.5);
  if (!body.isInPicture(ankleJoint)) return { knee };

  const shank = body.createAxialFrame(ankleJoint, knee, side);
  const ankle = shank.movePoint(
    findLimbCenter(body, shank, shank.movePoint(ankleJoint, 0, 1.5), 3.3),
    0,
    -4,
  );
  return {
    knee,
    calf: findLimbCenter(body, shank, interpolatePoints(ankle, knee, 0.51), 5),
    ankle: markObserved(ankle, ankleJoint),
    achilles: ankle,
    heel: leg.movePoint(ankle, 0, -5),
    toe: leg.movePoint(body.getJoint("toe", side), 2.3, -1.8),
  };
}

export function estimateFrontalLimbs(body: FrontalBody): Estimates {
  return estimateBothSides((side) => ({
    elbow: estimateAtJoint(body, body.getJoint("elbow", side)),
    wrist: estimateAtJoint(body, body.getJoint("wrist", side)),
    ...estimateLeg(body, side),
  }));
}
