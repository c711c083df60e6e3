import { toPoint } from "../../../../components/figure/curves";
import { poseFigure, poseLimbs } from "../../../../components/figure/figure";
import { getDistance } from "../../../../core/measure/geometry";
import { EXERCISES, filterExercises, findExercise } from "../exercises";
import { FINDING_EXERCISES } from "../finding-exercises";
import { listHandoutEntries } from "../handout";
import { createScenePair } from "../illustration";
import { TIPS } from "../tips";

const TOLERANCE_CM = 1.5;
const WRIST = { x: 0, y: 85 };
const ANKLE = { x: 0, y: 7.5 };

const SCENES = EXERCISES.flatMap(({ id, illustration }) => {
  const { startScene, endScene } = createScenePair(illustration);
  return [
    { name: `${id} start`, ...startScene },
    { name: `${id} end`, ...endScene },
  ];
});

function listOutlinePoints(pose) {
  return poseFigure(pose).flatMap(({ part, transform }) => part.outline.map(transform));
}

function listScenesOutOfTolerance(computeErrorsCm) {
  return SCENES.flatMap((scene) =>
    computeErrorsCm(scene)
      .filter((errorCm) => !(Math.abs(errorCm) <= TOLERANCE_CM))
      .map((errorCm) => `${scene.name}: ${errorCm.toFixed(1)} cm`),
  );
}

test.each(["neck", "shoulders", "back", "core", "legs", "feet"])(
  "area %s has at least six exercises",
  (area) => {
    expect(filterExercises(area).length).toBeGreaterThanOrEqual(6);
  },
);

test("exercise ids are unique", () => {
  expect(new Set(EXERCISES.map(({ id }) => id)).size).toBe(EXERCISES.length);
});

test("tips and findings reference only exercises that exist", () => {
  const referencedIds = [
    ...TIPS.flatMap(({ exerciseId }) => exerciseId ?? []),
    ...Object.values(FINDING_EXERCISES).flatMap(({ low = [], high = [] }) => [...low, ...high]),
  ];
  expect(referencedIds.filter((id) => !findExercise(id))).toEqual([]);
});

test("every figure rests on the floor", () => {
  const computeLowestY = ({ pose }) => [Math.min(...listOutlinePoints(pose).map(({ y }) => y))];
  expect(listScenesOutOfTolerance(computeLowestY)).toEqual([]);
});

test("no figure penetrates a wall", () => {
  const computeDepths = ({ pose, props = [] }) =>
    props
      .filter(({ kind }) => kind === "wall")
      .map((wall) =>
        Math.max(0, ...listOutlinePoints(pose).map(({ x }) => (x - wall.x) * Math.sign(wall.x))),
      );
  expect(listScenesOutOfTolerance(computeDepths)).toEqual([]);
});

test("every hand and foot reaches its target", () => {
  const computeGaps = ({ pose }) =>
    Object.entries(poseLimbs(pose)).flatMap(([limbName, { transform }]) => {
      if (!pose[limbName]?.target) return [];
      const { x, y } = transform(/arm/i.test(limbName) ? WRIST : ANKLE);
      const isMirrored = pose.form !== "side" && limbName.startsWith("other");
      return getDistance({ x: isMirrored ? -x : x, y }, toPoint(pose[limbName].target));
    });
  expect(listScenesOutOfTolerance(computeGaps)).toEqual([]);
});

test("a handout keeps the order of its ids and omits unknown ones", () => {
  const entries = listHandoutEntries(["bridge", "unknown", "chin-tuck"]);
  expect(entries.map(({ title }) => title)).toEqual(["Bridge", "Chin tuck"]);
});
