import { createBodyCrop, listTileCrops } from "../crop";
import { decodeCandidates } from "../detector-pass";
import { decodePose } from "../landmark-pass";
import { averagePoses } from "../verify-pose";

const closeToPoint = (x, y) => ({ x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) });
const findJoint = (pose, key) => pose.landmarks.find((joint) => joint.key === key);

describe("crops", () => {
  test("a slight lean keeps the crop upright", () => {
    expect(createBodyCrop({ x: 100, y: 100 }, { x: 109, y: 60 })).toEqual({
      center: { x: 100, y: 100 },
      sidePx: 102.5,
      rotationDeg: 0,
    });
  });

  test("a trunk bent to the image's right turns the crop clockwise", () => {
    expect(createBodyCrop({ x: 100, y: 100 }, { x: 140, y: 100 }).rotationDeg).toBe(90);
  });

  test("four tiles cover a portrait picture, the upper ones first", () => {
    expect(
      listTileCrops({ width: 750, height: 1000 }).map(({ center }) => [center.x, center.y]),
    ).toEqual([
      [300, 300],
      [450, 300],
      [300, 700],
      [450, 700],
    ]);
  });
});

describe("decodeCandidates", () => {
  /** Ten image pixels for each input pixel. */
  const region = { center: { x: 1120, y: 1120 }, sidePx: 2240, rotationDeg: 0 };
  const standingPerson = [0, 0, 45, 45, 0, 60, 0, -20];

  function decodeAnchors(logitsByIndex) {
    const [boxes, logits] = [new Float32Array(2254 * 12), new Float32Array(2254).fill(-9)];
    for (const [index, logit] of Object.entries(logitsByIndex)) {
      boxes.set(standingPerson, index * 12);
      logits[index] = logit;
    }
    return decodeCandidates([boxes, logits], region);
  }

  test.each([
    { index: 0, x: 40, y: 40 },
    { index: 59, x: 120, y: 120 },
    { index: 1570, x: 240, y: 80 },
    { index: 2253, x: 2080, y: 2080 },
  ])("anchor $index is centred at ($x, $y)", ({ index, x, y }) => {
    expect(decodeAnchors({ [index]: 2 })).toMatchObject([
      {
        chin: closeToPoint(x, y),
        crop: { center: closeToPoint(x, y + 600), sidePx: expect.closeTo(2000) },
      },
    ]);
  });

  test("ignores a score below 0.5", () => {
    expect(decodeAnchors({ 0: -0.1 })).toEqual([]);
  });

  test("merges neighbouring anchors, weighted by scores of 0.5 and 0.75", () => {
    expect(decodeAnchors({ 0: 0, 2: Math.log(3) })).toMatchObject([
      { score: expect.closeTo(0.75), chin: closeToPoint(88, 40) },
    ]);
  });

  test("keeps two people who stand shoulder to shoulder", () => {
    expect(decodeAnchors({ 0: 1, 8: 2 }).map(({ chin }) => Math.round(chin.x))).toEqual([360, 40]);
  });
});

describe("landmark passes", () => {
  /** Two image pixels for each input pixel. */
  const crop = { center: { x: 256, y: 256 }, sidePx: 512, rotationDeg: 0 };
  const [LEFT_KNEE, RIGHT_KNEE] = [25, 26];

  function createOutputs(pointsByIndex) {
    const points = new Float32Array(195);
    for (const [index, point] of Object.entries(pointsByIndex)) points.set(point, index * 5);
    return [
      points,
      Float32Array.of(1),
      new Float32Array(256 * 256),
      new Float32Array(64 * 64 * 39).fill(-30),
    ];
  }
  const createKneePose = (leftX, rightX) =>
    decodePose(createOutputs({ [LEFT_KNEE]: [leftX, 200], [RIGHT_KNEE]: [rightX, 200] }), crop);

  test("a joint follows the crop's rotation", () => {
    const pose = decodePose(createOutputs({ [LEFT_KNEE]: [128, 228] }), {
      ...crop,
      rotationDeg: 90,
    });
    expect(findJoint(pose, "knee_L")).toMatchObject(closeToPoint(56, 256));
  });

  test("a joint moves to the peak of its heat map", () => {
    const outputs = createOutputs({ [LEFT_KNEE]: [100, 200] });
    outputs[3][(51 * 64 + 27) * 39 + LEFT_KNEE] = 3;
    expect(findJoint(decodePose(outputs, crop), "knee_L")).toMatchObject(closeToPoint(216, 408));
  });

  test("a mirrored pass's left joint is the subject's right one", () => {
    const pose = decodePose(createOutputs({ [LEFT_KNEE]: [100, 200] }), crop, true);
    expect(findJoint(pose, "knee_R")).toMatchObject(closeToPoint(312, 400));
  });

  test("a mirrored pass's mask is flipped back", () => {
    const outputs = createOutputs({});
    outputs[2][256] = 7;
    expect(decodePose(outputs, crop, true).bodyMask.logits.indexOf(7)).toBe(511);
  });

  test.each([
    { name: "averages passes that agree", first: [142, 110], expectedX: 282 },
    { name: "matches up a pass that swapped the legs", first: [110, 142], expectedX: 282 },
    {
      name: "ignores a pass that put both knees on the midline",
      first: [126, 124],
      expectedX: 280,
    },
  ])("averagePoses $name", ({ first, expectedX }) => {
    const pose = averagePoses(createKneePose(...first), createKneePose(140, 110));
    expect(findJoint(pose, "knee_L").x).toBeCloseTo(expectedX);
  });

  test("averagePoses prefers the first pass when the second has collapsed", () => {
    const pose = averagePoses(createKneePose(140, 110), createKneePose(126, 124));
    expect(findJoint(pose, "knee_L").x).toBeCloseTo(280);
  });
});
