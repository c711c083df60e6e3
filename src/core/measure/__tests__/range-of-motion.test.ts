import { buildPhoto } from "../../../../test/support/builders";
import { MOTIONS } from "../measures/motions";
import { formatNeutralZero, listNeutralZeroRows } from "../neutral-zero";
import { evaluateSlot } from "../session-results";
import { listSideWarnings } from "../side-warnings";
import { findSlot } from "../slots";

const STEPS = [{ testType: "range_of_motion", motionKeys: MOTIONS.map(({ key }) => key) }];
const TRUNK = { acromion: [500, 400], trochanter: [500, 900] };
const FRONT_TRUNK = { sternal_notch: [500, 400], asis_L: [600, 850], asis_R: [400, 850] };
const FRONT_SHOULDERS = { acromion_L: [700, 400], acromion_R: [300, 400] };

/** The end of a 300 px segment that hangs from `origin` and is swung towards image +x. */
function swingSegment([x, y], degrees) {
  const radians = (degrees * Math.PI) / 180;
  return [x + 300 * Math.sin(radians), y + 300 * Math.cos(radians)];
}

const mirrorPoints = (points) =>
  Object.fromEntries(Object.entries(points).map(([key, [x, y]]) => [key, [1000 - x, y]]));

function evaluateMovement(slotId, points, neutralPoints) {
  const slot = findSlot(STEPS, slotId);
  return evaluateSlot(
    slot,
    buildPhoto(slot.view, points),
    neutralPoints && buildPhoto(slot.view, neutralPoints),
  )[0];
}

const buildLeg = (flexionDeg) => ({
  ...TRUNK,
  knee: [500, 1300],
  malleolus: swingSegment([500, 1300], -flexionDeg),
});
const buildFoot = (raisedDeg) => ({
  knee: [500, 1300],
  malleolus: [500, 1700],
  heel: [470, 1760],
  toe: swingSegment([470, 1760], 90 + raisedDeg),
});

test.each([
  ["shoulder_flexion", 179, { ...TRUNK, elbow: swingSegment(TRUNK.acromion, 179) }],
  ["shoulder_flexion", 185, { ...TRUNK, elbow: swingSegment(TRUNK.acromion, 185) }],
  ["shoulder_extension", 50, { ...TRUNK, elbow: swingSegment(TRUNK.acromion, -50) }],
  ["shoulder_extension", 95, { ...TRUNK, elbow: swingSegment(TRUNK.acromion, -95) }],
  ["elbow_flexion", 140, { ...TRUNK, elbow: [500, 700], wrist: swingSegment([500, 700], 140) }],
  ["hip_flexion", 110, { ...TRUNK, knee: swingSegment(TRUNK.trochanter, 110) }],
  ["hip_extension", 12, { ...TRUNK, knee: swingSegment(TRUNK.trochanter, -12) }],
  ["knee_flexion", 130, buildLeg(130)],
  ["knee_extension", -10, buildLeg(10)],
  ["ankle_dorsiflexion", 15, buildFoot(15)],
  ["ankle_plantarflexion", 45, buildFoot(-45)],
])("%s reads %d° whichever way the subject faces", (movementKey, expectedDeg, points) => {
  expect(evaluateMovement(`${movementKey}-right`, points).value).toBe(expectedDeg);
  expect(evaluateMovement(`${movementKey}-left`, mirrorPoints(points)).value).toBe(expectedDeg);
});

test.each([
  [
    "shoulder_abduction-left",
    184,
    { acromion_L: [700, 400], elbow_L: swingSegment([700, 400], 184) },
  ],
  [
    "shoulder_abduction-right",
    100,
    { acromion_R: [300, 400], elbow_R: swingSegment([300, 400], -100) },
  ],
  ["hip_abduction-left", 40, { hip_L: [580, 920], knee_L: swingSegment([580, 920], 40) }],
  ["hip_abduction-right", 30, { hip_R: [420, 920], knee_R: swingSegment([420, 920], -30) }],
])("%s reads %d° outward", (slotId, expectedDeg, points) => {
  expect(evaluateMovement(slotId, { ...FRONT_TRUNK, ...points }).value).toBe(expectedDeg);
});

test.each([
  [
    "neck_flexion",
    40,
    (degrees) => ({
      ...TRUNK,
      tragus: [520, 250],
      canthus: swingSegment([520, 250], 105 - degrees),
    }),
  ],
  [
    "neck_bend_right",
    35,
    (degrees) => ({
      ...FRONT_SHOULDERS,
      eye_R: [400, 250],
      eye_L: swingSegment([400, 250], 92 + degrees),
    }),
  ],
  [
    "trunk_extension",
    25,
    (degrees) => ({ ...TRUNK, C7: swingSegment(TRUNK.trochanter, 177 + degrees) }),
  ],
  [
    "trunk_bend_left",
    20,
    (degrees) => ({
      psis_L: [450, 900],
      psis_R: [550, 900],
      C7: swingSegment([500, 900], 181 + degrees),
    }),
  ],
])("%s reads %d° from the neutral photo", (slotId, expectedDeg, buildPoints) => {
  expect(evaluateMovement(slotId, buildPoints(expectedDeg), buildPoints(0)).value).toBe(
    expectedDeg,
  );
});

test("a flexed knee photographed from the wrong side raises a warning", () => {
  const photo = buildPhoto("right", mirrorPoints(buildLeg(120)));
  expect(listSideWarnings(photo, findSlot(STEPS, "knee_flexion-right"))).toEqual(["facing"]);
});

test("a movement of the spine has no value without its neutral photo", () => {
  expect(evaluateMovement("trunk_flexion", { ...TRUNK, C7: [900, 800] })).toBeUndefined();
});

test.each([
  [5, 130, "5–0–130"],
  [-10, 130, "0–10–130"],
  [40, -5, "40–5–0"],
  [-0.3, 129.6, "0–0–130"],
  [undefined, 130, "?–0–130"],
  [-25, -18, "?–0–?"],
])("formats extension %s and flexion %s as %s", (extensionDeg, flexionDeg, expectedText) => {
  expect(formatNeutralZero(extensionDeg, flexionDeg)).toBe(expectedText);
});

test("a neutral-zero row has left beside right and the reference", () => {
  const [row] = listNeutralZeroRows([
    evaluateMovement("knee_flexion-right", buildLeg(120)),
    evaluateMovement("knee_extension-right", buildLeg(10)),
    evaluateMovement("knee_flexion-left", mirrorPoints(buildLeg(135))),
    evaluateMovement("knee_extension-left", mirrorPoints(buildLeg(-5))),
  ]);
  expect(row).toMatchObject({
    reference: "0–0–130",
    readings: [
      { side: "left", text: "5–0–135", flag: "normal" },
      { side: "right", text: "0–10–120", flag: "mild" },
    ],
  });
});
