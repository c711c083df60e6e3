import type { Point } from "../../model/primitives";
import { estimateAtJoint, type Estimates } from "./body";
import type { Offset } from "./segment-frame";
import type { SideBody } from "./side-body";

/** The heel pad and the ball of the foot, which give the line of the sole. */
const HEEL_PAD_FROM_HEEL: Offset = [2, -4];
const BALL_FROM_TOE: Offset = [-4, -4];
const SOLE_TOLERANCE_CM = 4;

const HEEL_FROM_HEEL_PAD: Offset = [-3.3, 1.3];
const TOE_FROM_BALL: Offset = [6.3, 1.3];
const MALLEOLUS_ABOVE_SOLE_CM = 6.3;
const MALLEOLUS_BEHIND_ANKLE_CM = 1.2;

/** The heel and the toe are equally high above the sole, since the ankle's angle is read from them. */
function estimateFoot(body: SideBody, ankle: Point): Estimates {
  const [heelJoint, toeJoint] = [body.getNearJoint("heel"), body.getNearJoint("toe")];
  const foot = body.createFrame(heelJoint, toeJoint, 90);
  const findSole = (expected: Point) =>
    body.findEdge(expected, foot.getDirection([0, -1]), SOLE_TOLERANCE_CM) ?? expected;
  const heelPad = findSole(foot.movePoint(heelJoint, HEEL_PAD_FROM_HEEL));
  const ball = findSole(foot.movePoint(toeJoint, BALL_FROM_TOE));

  const sole = body.createFrame(heelPad, ball, 90);
  const malleolusCm = sole.getOffset(heelPad, ankle).x - MALLEOLUS_BEHIND_ANKLE_CM;
  return {
    malleolus: sole.movePoint(heelPad, [malleolusCm, MALLEOLUS_ABOVE_SOLE_CM]),
    heel: sole.movePoint(heelPad, HEEL_FROM_HEEL_PAD),
    toe: sole.movePoint(ball, TOE_FROM_BALL),
  };
}

export function estimateSideLimbs(body: SideBody): Estimates {
  const [knee, ankle] = [body.getNearJoint("knee"), body.getNearJoint("ankle")];
  return {
    elbow: estimateAtJoint(body, body.getNearJoint("elbow")),
    wrist: estimateAtJoint(body, body.getNearJoint("wrist")),
    ...(body.isInPicture(knee) && { knee }),
    ...(body.isInPicture(ankle) && estimateFoot(body, ankle)),
  };
}
