import fc from "fast-check";
import { EMPTY_DETECTION } from "../../../../../test/stand-ins/pose-detector";
import { getDistance, rotatePoint } from "../../../measure/geometry";
import { detectView } from "../detect-view";
import { estimateLandmarks } from "../estimate-landmarks";
import { createSkeleton } from "../skeleton";
import { createDetection, createMask, mapJoints } from "./synthetic-body";

const IMAGE_CENTER = { x: 128, y: 128 };

const swapSide = (key) => key.replace(/_[LR]$/, (suffix) => (suffix === "_L" ? "_R" : "_L"));
const mirrorDetection = (detection) =>
  mapJoints(detection, ({ key, x }) => ({ key: swapSide(key), x: 256 - x }));

function estimatePoints(detection, view, cameraEnd) {
  return Object.fromEntries(
    estimateLandmarks(detection, { view, cameraEnd }).map((point) => [point.key, point]),
  );
}

test("no person gives no landmarks", () => {
  expect(estimateLandmarks(EMPTY_DETECTION, { view: "front" })).toEqual([]);
});

test("a lifted knee does not change the body's scale", () => {
  const detection = createDetection("right", { joints: { knee: [41, 127.5], ankle: [41, 165.5] } });
  expect(createSkeleton(detection).pxPerCm).toBeCloseTo(1);
});

test("landmarks turn and scale with the body; only the floor stays below it", () => {
  const views = fc.constantFrom("front", "back", "right");
  fc.assert(
    fc.property(
      views,
      fc.integer({ min: -180, max: 180 }),
      fc.integer({ min: 3, max: 10 }),
      (view, degrees, tenths) => {
        const transform = ({ x, y }) =>
          rotatePoint(
            { x: 128 + ((x - 128) * tenths) / 10, y: 128 + ((y - 128) * tenths) / 10 },
            degrees,
            IMAGE_CENTER,
          );
        const detection = createDetection(view === "back" ? "front" : view);
        const { floor, ...upright } = estimatePoints(detection, view);
        const turned = estimatePoints(mapJoints(detection, transform), view);
        for (const [key, point] of Object.entries(upright)) {
          expect(getDistance(turned[key], transform(point))).toBeCloseTo(0);
        }
      },
    ),
    { numRuns: 30 },
  );
});

test.each([
  ["front", "front"],
  ["right", "left"],
])("a mirrored %s view gives the mirrored landmarks of a %s view", (view, mirroredView) => {
  const detection = createDetection(view);
  const mirrored = estimatePoints(mirrorDetection(detection), mirroredView);
  for (const [key, { x, y }] of Object.entries(estimatePoints(detection, view))) {
    expect(getDistance(mirrored[swapSide(key)], { x: 256 - x, y })).toBeCloseTo(0);
  }
});

describe("front and back views", () => {
  test.each([
    ["front", 145],
    ["back", 111],
  ])("the %s view decides which knee is the left one", (view, expectedX) => {
    expect(estimatePoints(createDetection("front"), view).knee_L.x).toBeCloseTo(expectedX);
  });

  test("the knee moves to the centre of the leg's outline", () => {
    const bodyMask = createMask(({ x }) => 5 - Math.abs(x - 147));
    expect(estimatePoints(createDetection("front", { bodyMask }), "front").knee_L.x).toBeCloseTo(
      147,
    );
  });

  test("the knee stays on its joint when a skirt hides one edge", () => {
    const bodyMask = createMask(({ x }) => 24 - Math.abs(x - 128));
    expect(estimatePoints(createDetection("front", { bodyMask }), "front").knee_L.x).toBeCloseTo(
      145,
    );
  });

  test("legs that the model drew onto the midline are found in the outline", () => {
    const bodyMask = createMask(({ x }) => 5 - Math.abs(x - 139));
    const detection = createDetection("front", { joints: { knee: [1, 168.5] }, bodyMask });
    expect(estimatePoints(detection, "front").knee_L.x).toBeCloseTo(139);
  });

  test("each side of the waist finds its own indent", () => {
    const bodyMask = createMask(
      ({ x, y }) => 11 + Math.abs(y - (x > 128 ? 104 : 109)) / 2 - Math.abs(x - 128),
    );
    const joints = { elbow: [44, 78], wrist: [69, 78] };
    const { waist_L, waist_R } = estimatePoints(
      createDetection("front", { joints, bodyMask }),
      "front",
    );
    expect([waist_L.y, waist_R.y].map(Math.round)).toEqual([104, 109]);
  });

  test.each([
    { arms: "hanging", joints: {}, isConfirmed: true },
    { arms: "raised", joints: { elbow: [44, 78] }, isConfirmed: false },
  ])(
    "with $arms arms, the acromion's confirmed state is $isConfirmed",
    ({ joints, isConfirmed }) => {
      const bodyMask = createMask(({ y }) => y - 75);
      expect(
        estimatePoints(createDetection("front", { joints, bodyMask }), "front").acromion_L
          .confirmed,
      ).toBe(isConfirmed);
    },
  );

  test("a joint that the model only extrapolates stays unplaced", () => {
    const detection = mapJoints(
      createDetection("front"),
      ({ key }) => key === "wrist_L" && { presence: 0.2 },
    );
    expect(estimatePoints(detection, "front")).not.toHaveProperty("wrist_L");
  });

  test("a hidden joint is placed as a guess", () => {
    const detection = mapJoints(
      createDetection("front"),
      ({ key }) => key === "wrist_L" && { visibility: 0.2 },
    );
    expect(estimatePoints(detection, "front").wrist_L).toMatchObject({
      x: 145,
      y: 130,
      confirmed: false,
    });
  });
});

describe("side views", () => {
  /** The outline runs 14 cm behind the trunk's axis. */
  const bodyMask = createMask(({ x }) => x - 114);

  test("the spine lies 0.5 cm inside the outline of the back", () => {
    expect(estimatePoints(createDetection("right", { bodyMask }), "right").T12.x).toBeCloseTo(
      114.5,
    );
  });

  test("an elbow that hangs behind the back is not taken for the spine", () => {
    const joints = { elbow: [-10, 103], wrist: [-4, 128] };
    expect(
      estimatePoints(createDetection("right", { joints, bodyMask }), "right").T12.x,
    ).toBeGreaterThan(118);
  });

  test("the limbs are those nearest the camera", () => {
    const detection = mapJoints(
      createDetection("right"),
      ({ key }) => key === "elbow_R" && { x: 155, y: 78 },
    );
    expect(estimatePoints(detection, "right").elbow).toMatchObject({ x: 155, y: 78 });
  });

  test("a photo filed under the wrong side is still placed on the body", () => {
    expect(estimatePoints(createDetection("right"), "left")).toEqual(
      estimatePoints(createDetection("right"), "right"),
    );
  });
});

describe("the bend view", () => {
  /** A back that rises by 1 in 10 towards the image's right. */
  const bodyMask = createMask(({ x, y }) =>
    Math.min(y - 60 + (x - 128) / 10, 22 - Math.abs(x - 128)),
  );

  test.each([
    ["head", "hump_L", "hump_R"],
    ["behind", "hump_R", "hump_L"],
  ])("from the %s end, %s is the higher hump", (cameraEnd, higherKey, lowerKey) => {
    const { [higherKey]: higher, [lowerKey]: lower } = estimatePoints(
      createDetection("front", { bodyMask }),
      "bend",
      cameraEnd,
    );
    expect(lower.y - higher.y).toBeCloseTo(Math.abs(higher.x - lower.x) / 10);
  });
});

describe("detectView", () => {
  test.each([
    ["front", createDetection("front")],
    ["back", mapJoints(createDetection("front"), ({ key }) => ({ key: swapSide(key) }))],
    ["right", createDetection("right")],
    ["left", mirrorDetection(createDetection("right"))],
  ])("recognises the %s view", (view, detection) => {
    expect(detectView(detection)).toBe(view);
  });

  test("is undecided halfway between two views", () => {
    const detection = mapJoints(
      createDetection("front"),
      ({ key }) => key === "shoulder_L" && { depth: 136 },
    );
    expect(detectView(detection)).toBeUndefined();
  });
});
