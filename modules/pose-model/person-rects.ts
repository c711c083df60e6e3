import { getBounds, rotatePoint } from "../../src/core/measure/geometry";
import type { Point, Rect, Size } from "../../src/core/model/primitives";
import { createEdgeFinder } from "../../src/core/vision/estimation/outline";
import { getUnitVector, moveAlong } from "../../src/core/vision/estimation/segment-frame";
import { createSkeleton } from "../../src/core/vision/estimation/skeleton";
import type { Candidate } from "./detector-pass";
import type { Pose } from "./landmark-pass";

/** The crown, nose, chin and back of the head lie this near the midpoint of the model's ears. */
const HEAD_RADIUS_CM = 13;
const MARGIN_CM = 3.5;

/** Where hair, a hat or a high camera can make the head larger: angles from the neck's axis. */
const CROWN_DIRECTIONS_DEG = [-45, 0, 45];
const CROWN_TOLERANCE_CM = 10;

/** Of a crop: about 25 cm, since the detector's chin is often 10 cm off. */
const CANDIDATE_RADIUS_SHARE = 0.11;

/** Of a crop: about 8 cm, from the joints to the skin. */
const BODY_MARGIN_SHARE = 0.035;

const FACE_JOINT = /^(nose|eye|ear|mouth)/;

function getPaddedBounds(points: readonly Point[], margin: number): Rect {
  const { x, y, w, h } = getBounds(points);
  return { x: x - margin, y: y - margin, w: w + 2 * margin, h: h + 2 * margin };
}

/** A box that covers the whole head, whichever way it is turned. */
export function getHeadRect({ landmarks, bodyMask }: Pose, imageSize: Size): Rect {
  const skeleton = createSkeleton({ landmarks, imageSize });
  const center = skeleton.getCenter("ear");
  const pxPerCm = skeleton.headPxPerCm;
  const radius = HEAD_RADIUS_CM * pxPerCm;
  const findEdge = createEdgeFinder({ bodyMask, imageSize }, pxPerCm);
  const crown = CROWN_DIRECTIONS_DEG.flatMap((degrees) => {
    const direction = rotatePoint(getUnitVector(skeleton.getCenter("shoulder"), center), degrees);
    return findEdge(moveAlong(center, direction, radius), direction, CROWN_TOLERANCE_CM) ?? [];
  });
  const corners = [-radius, radius].map((offset) => ({
    x: center.x + offset,
    y: center.y + offset,
  }));
  return getPaddedBounds([...corners, ...crown], MARGIN_CM * pxPerCm);
}

/** A looser box, for a person whom only the detector sees. */
export function getCandidateHeadRect({ chin, crop }: Candidate): Rect {
  return getPaddedBounds([chin], CANDIDATE_RADIUS_SHARE * crop.sidePx);
}

/** A box around the body from the shoulders down. */
export function getBodyRect({ landmarks, nextCrop }: Pose): Rect {
  const joints = landmarks.filter(({ key }) => !FACE_JOINT.test(key));
  return getPaddedBounds(joints, BODY_MARGIN_SHARE * nextCrop.sidePx);
}
