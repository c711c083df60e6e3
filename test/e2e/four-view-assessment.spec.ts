import { getSamplePath, readSampleTruth } from "../support/samples";
import {
  addSubject,
  importFile,
  launchAndAccept,
  pressButton,
  saveAssessment,
  startTest,
} from "./support/actions";
import { readBrowserStorage } from "./support/browser-storage";
import { confirmPlumbLine, placeLandmarks } from "./support/editor";
import { expect, test } from "./support/test";

const VIEWS = ["front", "right", "back", "left"];
const TOLERANCE_DEG = 0.5;

// The expected angles come from plain trigonometry on image pixels, without the app's engine.

const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Positive when `right` is lower. */
const getLevel = (left, right) =>
  toDegrees(Math.atan((right.y - left.y) / Math.abs(right.x - left.x)));

/** Positive when `upper` lies towards the image's right edge. */
const getLean = (lower, upper) => toDegrees(Math.atan((upper.x - lower.x) / (lower.y - upper.y)));

const getBend = (lower, middle, upper) => getLean(middle, upper) - getLean(lower, middle);

/** Returns the expected angles by metric key, suffixed with the side where there is one. */
function computeExpectedAngles(view) {
  const points = readSampleTruth(view).landmarks;
  if (view === "front") {
    return {
      head_tilt: getLevel(points.eye_L, points.eye_R),
      shoulder_level: getLevel(points.acromion_L, points.acromion_R),
      knee_alignment_left: getBend(points.ankle_L, points.knee_L, points.hip_L),
      knee_alignment_right: -getBend(points.ankle_R, points.knee_R, points.hip_R),
    };
  }
  if (view === "back") {
    const pelvis = {
      x: (points.psis_L.x + points.psis_R.x) / 2,
      y: (points.psis_L.y + points.psis_R.y) / 2,
    };
    return {
      head_tilt: getLevel(points.ear_L, points.ear_R),
      shoulder_level: getLevel(points.acromion_L, points.acromion_R),
      pelvis_level: getLevel(points.psis_L, points.psis_R),
      trunk_lean_sideways: getLean(pelvis, points.C7),
    };
  }
  const forwardSign = view === "right" ? 1 : -1;
  return {
    craniovertebral: 90 - forwardSign * getLean(points.C7, points.tragus),
    forward_shoulder: -forwardSign * getLean(points.acromion, points.C7),
    trunk_lean_forward: forwardSign * getLean(points.trochanter, points.acromion),
    knee_hyperextension: forwardSign * getBend(points.malleolus, points.knee, points.trochanter),
  };
}

async function readStoredMetrics(page) {
  const { records } = await readBrowserStorage(page);
  const sessionText = Object.values(records).find((text) => text.includes('"landmarks"'));
  return JSON.parse(sessionText).data.metrics;
}

for (const input of ["touch", "mouse"]) {
  test(`a four-view assessment runs from import to timeline by ${input}`, async ({ page }) => {
    await launchAndAccept(page);
    await addSubject(page);
    await startTest(page, "Four-view");
    for (const view of VIEWS) {
      await importFile(page, getSamplePath(view));
      await confirmPlumbLine(page);
      await placeLandmarks(page, readSampleTruth(view).landmarks, input);
      await pressButton(page, view === VIEWS.at(-1) ? "Results" : "Next");
    }
    await saveAssessment(page);
    const timelineRow = page.getByRole("button", { name: /^Four-view analysis/ });
    await expect(timelineRow).toContainText("out of range");
    await page.reload();
    await expect(timelineRow).toContainText("out of range");

    const metrics = await readStoredMetrics(page);
    expect(metrics).toHaveLength(16);
    for (const { view, key, side, value } of metrics) {
      const name = side ? `${key}_${side}` : key;
      const errorDeg = Math.abs(value - computeExpectedAngles(view)[name]);
      expect(errorDeg, `${view} ${name}`).toBeLessThanOrEqual(TOLERANCE_DEG);
    }
  });
}
