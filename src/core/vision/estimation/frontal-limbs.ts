import { getDistance } from "../../measure/geometry";
import type { Point, Side } from "../../model/primitives";
import type { Joint } from "../pose-detector";
import { estimateAtJoint, type Estimates, findLimbCenter, markObserved } from "./body";
import type { FrontalBody } from "./frontal-body";

import { estimateBothSides } from "./pairs";
import { interpolatePoints, type Offset, type SegmentFrame } from "./segment-frame";

const HALF_WIDTHS_CM = { knee: 5.5, calf: 5, ankle: 3.3 };

/** The leg's centre is read above the model's ankle, where the foot is clear of its edges. */
const LOWER_SHANK_FROM_ANKLE: Offset = [0, 1.5];

/** The joint is under the tibia, which lies inward of the leg's centre, beside the fibula. */
const ANKLE_FROM_LOWER_SHANK: Offset = [-0.8, -4.2];

const CALF_SHANK_SHARE = 0.5;

/** The model's toe is the big one. */
const SECOND_TOE_FROM_TOE: Offset = [2, -1.8];

const HEEL_EDGE_FROM_ANKLE: Offset = [0, -7];
const HEEL_TOLERANCE_CM = 4;
const HEEL_FROM_EDGE: Offset = [0, 2];

const MIN_KNEE_SPAN_CM = 9;
const STANCE_HALF_WIDTH_CM = 9.5;

/**
 * A model that is torn between front and back draws both legs towards the midline, closer than two
 * knees can be. The search of the outline then starts from a usual stance.
 */
function getLegJoint(body: FrontalBody, name: "knee" | "ankle", side: Side): Joint {
  const joint = body.getJoint(name, side);
  const kneeSpanPx = getDistance(body.getJoint("knee", "left"), body.getJoint("knee", "right"));
  if (kneeSpanPx >= MIN_KNEE_SPAN_CM * body.pxPerCm) return joint;
  const midline = body.createAxialFrame(body.getCenter("ankle"), body.hipCenter, side);
  const { y: heightCm } = midline.getOffset(body.hipCenter, joint);
  return { ...joint, ...midline.movePoint(body.hipCenter, [STANCE_HALF_WIDTH_CM, heightCm]) };
}

/** From behind and above, the heel is the lowest part of the foot's outline. */
function estimateHeel(body: FrontalBody, leg: SegmentFrame, ankle: Point): Point {
  const expected = leg.movePoint(ankle, HEEL_EDGE_FROM_ANKLE);
  const edge = body.findEdge(expected, leg.getDirection([0, -1]), HEEL_TOLERANCE_CM) ?? expected;
  return leg.movePoint(edge, HEEL_FROM_EDGE);
}

function estimateLeg(body: FrontalBody, side: Side): Estimates {
  const kneeJoint = getLegJoint(body, "knee", side);
  const ankleJoint = getLegJoint(body, "ankle", side);
  if (!body.isInPicture(kneeJoint)) return {};
  const leg = body.createAxialFrame(ankleJoint, body.getJoint("hip", side), side);
  const knee = findLimbCenter(body, leg, kneeJoint, HALF_WIDTHS_CM.knee);
  if (!body.isInPicture(ankleJoint)) return { knee };

  const shank = body.createAxialFrame(ankleJoint, knee, side);
  const lowerShank = shank.movePoint(ankleJoint, LOWER_SHANK_FROM_ANKLE);
  const ankle = shank.movePoint(
    findLimbCenter(body, shank, lowerShank, HALF_WIDTHS_CM.ankle),
    ANKLE_FROM_LOWER_SHANK,
  );
  if (body.view === "front") {
    const toe = leg.movePoint(body.getJoint("toe", side), SECOND_TOE_FROM_TOE);
    return { knee, ankle: markObserved(ankle, ankleJoint), toe };
  }
  const midShank = interpolatePoints(ankle, knee, CALF_SHANK_SHARE);
  const calf = findLimbCenter(body, shank, midShank, HALF_WIDTHS_CM.calf);
  return { knee, calf, achilles: ankle, heel: estimateHeel(body, leg, ankle) };
}

export function estimateFrontalLimbs(body: FrontalBody): Estimates {
  return estimateBothSides((side) => ({
    elbow: estimateAtJoint(body, body.getJoint("elbow", side)),
    wrist: estimateAtJoint(body, body.getJoint("wrist", side)),
    ...estimateLeg(body, side),
  }));
}
