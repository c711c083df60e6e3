import { KNEE_ALIGNMENTS } from "../../../../core/measure/measures/frontal";
import { SHOULDER_LEVEL } from "../../../../core/measure/measures/levels";
import { GOLDEN_RATIO } from "../../../../core/measure/measures/proportions";
import { CRANIOVERTEBRAL, KYPHOSIS } from "../../../../core/measure/measures/sagittal";
import { computeOverallChange, listMeasureHistories, listSeries, listTags } from "../history";
import { resolveSessionPair, suggestSessionIds } from "../session-pair";
import { buildMeasuredSession, buildMeasurement } from "./builders";

const SESSIONS = [
  buildMeasuredSession("2026-01-01", { tags: ["Brace off"] }),
  buildMeasuredSession("2026-02-01", { tags: ["brace on"] }),
  buildMeasuredSession("2026-03-01", { tags: ["brace off"] }),
];

const buildValues = (measure, values, overrides) =>
  values.map((value, index) =>
    buildMeasurement(measure, value, { session: SESSIONS[index], ...overrides }),
  );

const buildHistory = (...measurements) => listMeasureHistories(measurements.flat())[0];

const getValuesByLabel = (seriesList) =>
  Object.fromEntries(
    seriesList.map(({ label, measurements }) => [label, measurements.map(({ value }) => value)]),
  );

describe("listMeasureHistories", () => {
  test.each([
    ["a normal measure", buildValues(SHOULDER_LEVEL, [1, 1])],
    ["a marked measure that is too noisy to track", buildValues(KYPHOSIS, [75, 76])],
    ["a marked proportion", buildValues(GOLDEN_RATIO, [1.78, 1.78])],
    ["a marked measure with one value", buildValues(SHOULDER_LEVEL, [8])],
  ])("ranks a mild, trackable finding above %s", (_, otherValues) => {
    const history = buildHistory(otherValues, buildValues(CRANIOVERTEBRAL, [47, 48]));
    expect(history.latest.measure).toBe(CRANIOVERTEBRAL);
  });
});

describe("listSeries", () => {
  test("separates views", () => {
    const history = buildHistory(
      buildValues(CRANIOVERTEBRAL, [40, 45]),
      buildValues(CRANIOVERTEBRAL, [41], { view: "left" }),
    );
    expect(getValuesByLabel(listSeries(history, []))).toEqual({
      "Right side": [40, 45],
      "Left side": [41],
    });
  });

  test("separates sides within one view", () => {
    const [leftKnee, rightKnee] = KNEE_ALIGNMENTS;
    const history = buildHistory(buildValues(leftKnee, [7]), buildValues(rightKnee, [2]));
    expect(getValuesByLabel(listSeries(history, []))).toEqual({ Left: [7], Right: [2] });
  });

  test("separates tags, ignoring case", () => {
    const history = buildHistory(buildValues(SHOULDER_LEVEL, [6, 2, 5], { view: "back" }));
    expect(getValuesByLabel(listSeries(history, listTags(history)))).toEqual({
      "Back view, brace off": [6, 5],
      "Back view, brace on": [2],
    });
  });
});

test("computeOverallChange starts from the first value in the latest mode", () => {
  const measurements = buildValues(CRANIOVERTEBRAL, [38, 47, 49]);
  measurements[0].mode = "auto";
  const [series] = listSeries(buildHistory(measurements), []);
  expect(computeOverallChange(series)).toMatchObject({ difference: 2, verdict: "within_error" });
});

test.each([
  [[], "2026-01-01"],
  [["brace off", "brace on"], "2026-02-01"],
])("suggestSessionIds with tags %j starts from %s", (tags, beforeId) => {
  const history = buildHistory(buildValues(SHOULDER_LEVEL, [6, 2, 5]));
  expect(suggestSessionIds(history, tags)).toEqual({ beforeId, afterId: "2026-03-01" });
});

describe("resolveSessionPair", () => {
  const timeline = [
    { id: "d", date: "2026-03-01T12:10:00Z", title: "Knee" },
    { id: "c", date: "2026-03-01T12:05:00Z", title: "Knee" },
    { id: "b", date: "2026-02-01T12:00:00Z", title: "Knee" },
    { id: "a", date: "2026-01-01T12:00:00Z", title: "Bend" },
  ];

  test.each([
    ["defaults to the oldest and newest of one test", {}, "b", "d"],
    ["replaces a deleted session", { beforeId: "deleted", afterId: "c" }, "b", "c"],
    ["puts different days in order", { beforeId: "d", afterId: "a" }, "a", "d"],
    ["keeps the chosen order within a day", { beforeId: "d", afterId: "c" }, "d", "c"],
  ])("%s", (_, sessionIds, beforeId, afterId) => {
    const { before, after } = resolveSessionPair(timeline, sessionIds);
    expect([before.id, after.id]).toEqual([beforeId, afterId]);
  });

  test("needs two sessions", () => {
    expect(resolveSessionPair(timeline.slice(0, 1), {})).toBeUndefined();
  });
});
