import { type Estimates, markObserved } from "./body";
import type { Offset } from "./segment-frame";
import type { SideBody } from "./side-body";
import { estimateVertex } from "./stature";

/** In a level head, the line from the ears to the tip of the nose falls by 15°. */
const EAR_TO_NOSE_LEAN_DEG = 105;

/** From the side, the model's ear lies on the sideburn. */
const TRAGUS_FROM_EAR: Offset = [-2.2, -0.7];
const HEAD_CENTER_FROM_EAR: Offset = [-3, 0];
const CANTHUS_FROM_EYE_CORNER: Offset = [0.7, 0];

export function estimateSideOfHead(body: SideBody): Estimates {
  const [ear, eyeCorner] = [body.getNearJoint("ear"), body.getNearJoint("eye_outer")];
  const head = body.createFrame(body.getCenter("ear"), body.nose, EAR_TO_NOSE_LEAN_DEG);
  return {
    vertex: estimateVertex(body, head, head.movePoint(ear, HEAD_CENTER_FROM_EAR)),
    tragus: head.movePoint(ear, TRAGUS_FROM_EAR),
    canthus: markObserved(head.movePoint(eyeCorner, CANTHUS_FROM_EYE_CORNER), eyeCorner),
  };
}
