import { buildPhoto } from "../../../../test/support/builders";
import { evaluateMeasure } from "../engine";
import {
  KNEE_ALIGNMENTS,
  REARFOOT_ANGLES,
  TRUNK_LEAN_BACK,
  TRUNK_LEAN_FRONT,
} from "../measures/frontal";
import { BEND_ROTATION, HEAD_TILT_BACK, SHOULDER_LEVEL } from "../measures/levels";
import { defineSymmetry, GOLDEN_RATIO } from "../measures/proportions";
import * as sagittal from "../measures/sagittal";
import { ATSI, POTSI } from "../measures/trunk-indices";

const [LEFT_KNEE, RIGHT_KNEE] = KNEE_ALIGNMENTS;
const SPINE = {
  C7: [500, 400],
  thoracic_apex: [470, 550],
  T12: [500, 700],
  lumbar_apex: [512, 790],
  psis: [500, 880],
  asis: [660, 914],
};
const ASYMMETRIC_BACK = {
  C7: [508, 300],
  gluteal_cleft: [500, 800],
  acromion_L: [320, 350],
  acromion_R: [690, 360],
  axilla_L: [348, 450],
  axilla_R: [668, 465],
  waist_L: [382, 650],
  waist_R: [632, 670],
};

const evaluatePoints = (measure, view, points, overrides) =>
  evaluateMeasure(measure, buildPhoto(view, points, overrides));

test.each([
  [
    "forward head facing right",
    sagittal.CRANIOVERTEBRAL,
    "right",
    { C7: [500, 400], tragus: [644, 261] },
    44,
    "marked",
  ],
  [
    "forward head facing left",
    sagittal.CRANIOVERTEBRAL,
    "left",
    { C7: [500, 400], tragus: [356, 261] },
    44,
    "marked",
  ],
  [
    "forward shoulder",
    sagittal.FORWARD_SHOULDER,
    "right",
    { C7: [500, 400], acromion: [580, 460] },
    53.1,
    "mild",
  ],
  ["kyphosis", sagittal.KYPHOSIS, "right", SPINE, 45.2, "normal"],
  ["lordosis", sagittal.LORDOSIS, "right", SPINE, 30.4, "normal"],
  ["pelvic tilt", sagittal.PELVIC_TILT, "right", SPINE, 12, "normal"],
  [
    "forward lean",
    sagittal.TRUNK_LEAN_SIDE,
    "left",
    { trochanter: [500, 900], acromion: [450, 400] },
    5.7,
    "mild",
  ],
  [
    "hyperextension",
    sagittal.KNEE_HYPEREXTENSION,
    "right",
    { trochanter: [500, 1000], knee: [460, 1400], malleolus: [500, 1800] },
    11.4,
    "marked",
  ],
  [
    "lower right shoulder",
    SHOULDER_LEVEL,
    "front",
    { acromion_L: [700, 400], acromion_R: [300, 421] },
    3,
    "mild",
  ],
  [
    "head tilted left",
    HEAD_TILT_BACK,
    "back",
    { ear_L: [450, 210], ear_R: [550, 200] },
    -5.7,
    "mild",
  ],
  [
    "rightward lean, front",
    TRUNK_LEAN_FRONT,
    "front",
    { asis_L: [600, 900], asis_R: [400, 900], sternal_notch: [450, 400] },
    5.7,
    "marked",
  ],
  [
    "leftward lean, back",
    TRUNK_LEAN_BACK,
    "back",
    { psis_L: [450, 900], psis_R: [550, 900], C7: [450, 400] },
    -5.7,
    "marked",
  ],
  [
    "right knee valgus",
    RIGHT_KNEE,
    "front",
    { hip_R: [400, 1000], knee_R: [424.5, 1400], ankle_R: [400, 1800] },
    7,
    "mild",
  ],
  [
    "left knee varus",
    LEFT_KNEE,
    "front",
    { hip_L: [400, 1000], knee_L: [424.5, 1400], ankle_L: [400, 1800] },
    -7,
    "mild",
  ],
  [
    "right rearfoot",
    REARFOOT_ANGLES[1],
    "back",
    { calf_R: [600, 1700], achilles_R: [600, 1840], heel_R: [607, 1900] },
    6.7,
    "normal",
  ],
  [
    "golden ratio 1560/942",
    GOLDEN_RATIO,
    "front",
    { vertex: [0, 440], navel: [0, 1058], floor: [0, 2000] },
    1.656,
    "normal",
  ],
  [
    "golden ratio 1776/1054",
    GOLDEN_RATIO,
    "front",
    { vertex: [0, 224], navel: [0, 946], floor: [0, 2000] },
    1.685,
    "mild",
  ],
  ["POTSI", POTSI, "back", ASYMMETRIC_BACK, 22.1, "normal"],
])("measures %s", (_name, measure, view, points, value, flag) => {
  expect(evaluatePoints(measure, view, points)).toMatchObject({ value, flag });
});

test("POTSI lists its six terms", () => {
  const { terms } = evaluatePoints(POTSI, "back", ASYMMETRIC_BACK);
  expect(terms.map((term) => term.value)).toEqual([2.5, 5, 5.6, 2, 3, 4]);
});

test("ATSI is 0 for a symmetric trunk", () => {
  const points = {
    sternal_notch: [500, 300],
    navel: [500, 700],
    acromion_L: [680, 320],
    acromion_R: [320, 320],
    axilla_L: [650, 430],
    axilla_R: [350, 430],
    waist_L: [620, 620],
    waist_R: [380, 620],
  };
  expect(evaluatePoints(ATSI, "front", points).value).toBe(0);
});

test.each([
  ["behind", 300, 700],
  ["head", 700, 300],
])("the bend test reads a lower right side with the camera at %s", (cameraEnd, leftX, rightX) => {
  const points = { acromion_L: [leftX, 400], acromion_R: [rightX, 456.2] };
  expect(evaluatePoints(BEND_ROTATION, "bend", points, { cameraEnd }).value).toBe(8);
});

test("a straight upper spine is named a flat back", () => {
  const result = evaluatePoints(sagittal.KYPHOSIS, "right", {
    ...SPINE,
    thoracic_apex: [495, 550],
  });
  expect(result.finding.title).toBe("Flat back (upper)");
});

describe("symmetry", () => {
  const points = {
    vertex: [500, 100],
    floor: [500, 1700],
    acromion_L: [700, 400],
    acromion_R: [300, 417],
  };

  test("is a share of body height", () => {
    const result = evaluatePoints(defineSymmetry("acromion", "Shoulder"), "front", points);
    expect(result).toMatchObject({ value: 1.1, flag: "mild", lengthCm: undefined });
  });

  test("has a length once calibrated", () => {
    const result = evaluatePoints(defineSymmetry("acromion", "Shoulder"), "front", points, {
      scalePxPerCm: 10,
    });
    expect(result.lengthCm).toBeCloseTo(1.7);
  });

  test("takes the flag of the pair's tilt measure", () => {
    const result = evaluatePoints(
      defineSymmetry("acromion", "Shoulder", SHOULDER_LEVEL),
      "front",
      points,
    );
    expect(result).toMatchObject({ flag: "normal", grading: { value: 2.4 } });
  });
});

test.each([
  ["missing", { C7: [500, 400] }],
  ["coincident", { C7: [500, 400], tragus: [500, 400] }],
])("%s landmarks give no value", (_name, points) => {
  expect(evaluatePoints(sagittal.CRANIOVERTEBRAL, "right", points)).toBeUndefined();
});

test("one unconfirmed landmark makes a result estimated", () => {
  const photo = buildPhoto("right", { C7: [500, 400], tragus: [644, 261] });
  photo.landmarks[0].confirmed = false;
  expect(evaluateMeasure(sagittal.CRANIOVERTEBRAL, photo).estimated).toBe(true);
});
