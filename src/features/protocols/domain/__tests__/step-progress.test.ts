import { buildPhoto, buildSession } from "../../../../../test/support/builders";
import { readSampleTruth } from "../../../../../test/support/samples";
import { canCompleteSession } from "../../../../core/measure/session-results";
import { listStepProgress, setStepSkipped } from "../step-progress";

const GOLDEN_RATIO_PHOTO = buildPhoto("front", { vertex: [9, 1], navel: [9, 62], floor: [9, 162] });

/** The first and last steps share the front photo. */
function buildProtocolSession(...photos) {
  const steps = ["knee", "bend", "golden_ratio"].map((testType) => ({ id: testType, testType }));
  return buildSession("knee", { testType: "protocol", steps, photos });
}

const listStatuses = (session) => listStepProgress(session).map(({ status }) => status);

test("one marked photo completes every step that needs its view", () => {
  const session = buildProtocolSession(buildPhoto("front", readSampleTruth("front").landmarks));
  expect(listStatuses(session)).toEqual(["done", "pending", "done"]);
});

test("a shared photo names the other steps that it serves", () => {
  const steps = listStepProgress(buildProtocolSession());
  expect(steps.map(({ tasks }) => tasks[0].sharingStepNumbers)).toEqual([[3], [], [1]]);
});

test("a skipped step's landmarks are not required of a shared photo", () => {
  const session = buildProtocolSession(GOLDEN_RATIO_PHOTO);
  expect(canCompleteSession(session)).toBe(false);
  setStepSkipped(session, "knee", true);
  expect(listStatuses(session)).toEqual(["skipped", "pending", "done"]);
  expect(canCompleteSession(session)).toBe(true);
});

test("the only step that uses a photo cannot be skipped", () => {
  const session = buildProtocolSession(GOLDEN_RATIO_PHOTO, buildPhoto("bend", {}));
  expect(listStepProgress(session).map(({ canSkip }) => canSkip)).toEqual([true, false, true]);
});
