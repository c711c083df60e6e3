import { buildLandmarks } from "../support/builders";
import { readSampleTruth } from "../support/samples";
import { getButton, getVisibleText, pressButton } from "./support/actions";
import { readBrowserStorage } from "./support/browser-storage";
import {
  dragImagePoint,
  expectPointAt,
  getCanvas,
  getCanvasPoint,
  getPrompt,
  openEditor,
  performTouches,
  placeLandmarks,
  readPhotoTransform,
  readPointPosition,
  tapImagePoint,
  toPagePoint,
} from "./support/editor";
import { getMeasureCard } from "./support/results";
import { expect, test } from "./support/test";

const FRONT = readSampleTruth("front").landmarks;
const UNMARKED = { photo: { landmarks: [] } };

const offsetPoint = ({ x, y }, dx, dy) => ({ x: x + dx, y: y + dy });

function buildEstimates(pointsByKey, estimatedKeys) {
  return buildLandmarks(pointsByKey).map((landmark) => ({
    ...landmark,
    source: "auto",
    confirmed: !estimatedKeys.includes(landmark.key),
  }));
}

test("the results stay closed while landmarks are missing, which are listed", async ({ page }) => {
  const { ankle_L, ankle_R, ...otherPoints } = FRONT;
  await openEditor(page, { photo: { landmarks: buildLandmarks(otherPoints) } });
  await expect(getVisibleText(page, "Missing: Left ankle, Right ankle")).toBeVisible();
  await expect(getButton(page, "Results")).toBeDisabled();
  await expect(getButton(page, "Mark later")).toBeEnabled();

  await placeLandmarks(page, { ankle_L, ankle_R });
  await expect(getButton(page, "Results")).toBeEnabled();
});

test("on a small phone the photo keeps its size as the hints change", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openEditor(page, { ...UNMARKED, view: "right" });
  const initialBox = await getCanvas(page).boundingBox();
  expect(initialBox.height).toBeGreaterThan(275);
  await placeLandmarks(page, readSampleTruth("right").landmarks, "touch");
  expect(await getCanvas(page).boundingBox()).toEqual(initialBox);
});

test("a drag keeps its offset from the finger and is one undo step", async ({ page }) => {
  await openEditor(page);
  await dragImagePoint(page, offsetPoint(FRONT.knee_L, 40, 40), offsetPoint(FRONT.knee_L, 140, 90));
  await expectPointAt(page, "Left knee", offsetPoint(FRONT.knee_L, 100, 50));
  await pressButton(page, "Undo");
  await expectPointAt(page, "Left knee", FRONT.knee_L);
  await expect(getButton(page, "Undo")).toBeDisabled();
  await pressButton(page, "Redo");
  await expectPointAt(page, "Left knee", offsetPoint(FRONT.knee_L, 100, 50));
});

test("the loupe moves out of the finger's way", async ({ page }) => {
  await openEditor(page);
  const finger = await toPagePoint(page, { x: 200, y: 200 });
  const loupe = page.getByRole("img", { name: "Loupe" });
  await performTouches(page, [[await toPagePoint(page, FRONT.acromion_R)], [finger]], () =>
    expect.poll(async () => (await loupe.boundingBox()).x).toBeGreaterThan(finger.x + 100),
  );
  await expect(loupe).toBeHidden();
});

test("a pinch zooms in, and a tap then lands on the right pixel", async ({ page }) => {
  await openEditor(page, UNMARKED);
  const { scale } = await readPhotoTransform(page);
  const eye = await toPagePoint(page, FRONT.eye_L);
  const frames = [30, 60, 90].map((gap) => [offsetPoint(eye, -gap, 0), offsetPoint(eye, gap, 0)]);
  await performTouches(page, frames);
  await expect.poll(async () => (await readPhotoTransform(page)).scale).toBeCloseTo(scale * 3);
  await expect(getPrompt(page)).toHaveText("Left eye");
  await tapImagePoint(page, FRONT.eye_L, "touch");
  await expectPointAt(page, "Left eye", FRONT.eye_L);
});

test("the wheel zooms about the pointer", async ({ page }) => {
  await openEditor(page);
  const { scale } = await readPhotoTransform(page);
  const knee = await toPagePoint(page, FRONT.knee_L);
  await page.mouse.move(knee.x, knee.y);
  await page.mouse.wheel(0, -300);
  await expect.poll(async () => (await readPhotoTransform(page)).scale).toBeCloseTo(scale * 2);
  const zoomedKnee = await toPagePoint(page, FRONT.knee_L);
  expect(Math.hypot(zoomedKnee.x - knee.x, zoomedKnee.y - knee.y)).toBeLessThan(2);
});

test("buttons and arrow keys nudge the selected point, as one undo step", async ({ page }) => {
  await openEditor(page);
  const stepPx = 0.5 / (await readPhotoTransform(page)).scale;
  await tapImagePoint(page, FRONT.knee_L);
  await pressButton(page, "Nudge right");
  await page.keyboard.press("ArrowUp");
  await expectPointAt(page, "Left knee", offsetPoint(FRONT.knee_L, stepPx, -stepPx), 0.1);
  await page.keyboard.press("Control+z");
  await expectPointAt(page, "Left knee", FRONT.knee_L, 0.1);
});

test("a whole photo can be marked by keyboard", async ({ page }) => {
  await openEditor(page, {
    step: "golden_ratio",
    photo: { landmarks: [], rollSource: "unchecked" },
  });
  const largeStepPx = 10 / (await readPhotoTransform(page)).scale;
  await expect(async () => {
    await page.keyboard.press("Tab");
    await expect(getCanvas(page)).toBeFocused({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await page.keyboard.press("Enter");
  await expect(getPrompt(page)).toHaveText("Top of head");
  await page.keyboard.press("Enter");

  for (const { y } of [FRONT.vertex, FRONT.navel, FRONT.floor]) {
    const stepCount = Math.round((y - (await readPointPosition(page, "Cursor")).y) / largeStepPx);
    for (let step = 0; step < Math.abs(stepCount); step++) {
      await page.keyboard.press(stepCount < 0 ? "Shift+ArrowUp" : "Shift+ArrowDown");
    }
    await page.keyboard.press("Enter");
  }
  await expectPointAt(page, "Navel", FRONT.navel, largeStepPx);
  await expect(getButton(page, "Results")).toBeEnabled();
});

test("swapped left and right points are swapped back in one tap", async ({ page }) => {
  await openEditor(page, UNMARKED);
  await placeLandmarks(page, { eye_L: FRONT.eye_R, eye_R: FRONT.eye_L }, "touch");
  await expect(page.getByRole("alert")).toHaveText("Left and right look swapped: Eye");
  await pressButton(page, "Swap left and right");
  await expectPointAt(page, "Left eye", FRONT.eye_L);
  await expect(page.getByRole("alert")).toBeHidden();
});

test("a bend photo from the other end keeps its points and their sides", async ({ page }) => {
  // The right shoulder is lower by atan(56 / 400) = 8.0°.
  const landmarks = buildLandmarks({ acromion_L: [900, 900], acromion_R: [500, 956] });
  await openEditor(page, { step: "bend", view: "bend", photo: { landmarks, cameraEnd: "behind" } });
  await pressButton(page, "Camera at the head");
  await pressButton(page, "Results");
  await expect(getMeasureCard(page, "Trunk rotation")).toContainText("8.0°right side lower");
});

test("a side photo in the wrong slot is moved in one tap", async ({ page }) => {
  await openEditor(page, { view: "left", photo: { view: "right", slotId: "right" } });
  await pressButton(page, "Use as left");
  await expect(page.getByRole("heading", { name: "Left side" })).toBeVisible();
  await expect(getButton(page, "Results")).toBeEnabled();
});

test("a draft resumes at the next landmark after a reload", async ({ page }) => {
  await openEditor(page, UNMARKED);
  await placeLandmarks(page, { eye_L: FRONT.eye_L, eye_R: FRONT.eye_R });
  await expect
    .poll(async () => JSON.stringify((await readBrowserStorage(page)).records))
    .toContain("eye_R");
  await page.reload();
  await expect(getPrompt(page)).toHaveText("Left shoulder tip");
  await expectPointAt(page, "Right eye", FRONT.eye_R);
});

test("an optional group is offered after the required points", async ({ page }) => {
  const { scapula_L, scapula_R, ...otherPoints } = readSampleTruth("back").landmarks;
  await openEditor(page, { view: "back", photo: { landmarks: buildLandmarks(otherPoints) } });
  await pressButton(page, "Add shoulder blades points");
  await placeLandmarks(page, { scapula_L, scapula_R });
  await expectPointAt(page, "Right shoulder blade", scapula_R);
});

test("a removed required point is asked for again", async ({ page }) => {
  await openEditor(page);
  await pressButton(page, "All points");
  await page.getByRole("button", { name: /^Right knee/ }).click();
  await pressButton(page, "Remove point");
  await expect(getVisibleText(page, "Missing: Right knee")).toBeVisible();
});

test("the editor walks through only the estimated points", async ({ page }) => {
  await openEditor(page, {
    photo: { landmarks: buildEstimates(FRONT, ["hip_L", "knee_R", "navel"]) },
  });
  await expect(getPrompt(page)).toHaveText("2 estimated points");
  await expect(getButton(page, "Results")).toBeEnabled();
  await pressButton(page, "Check points");
  for (const name of ["Left hip joint", "Right knee"]) {
    await expect(getPrompt(page)).toHaveText(name);
    await expect(getCanvasPoint(page, `${name}, estimated`)).toBeInViewport();
    await pressButton(page, "Looks right");
  }
  await expect(getPrompt(page)).toHaveText("All points placed");
});

test.describe("an unmatched green marker", () => {
  const marker = { x: 1050, y: 700, radiusPx: 12, base: { x: 1040, y: 706 } };
  test.beforeEach(({ page }) => openEditor(page, { photo: { markers: [marker] } }));

  test("is assigned by tap", async ({ page }) => {
    await tapImagePoint(page, offsetPoint(marker, 20, 0), "touch");
    await page.getByRole("button", { name: /^Left shoulder tip/ }).click();
    await expectPointAt(page, "Left shoulder tip", marker.base);
  });

  test("attracts a point that is dragged near it", async ({ page }) => {
    await dragImagePoint(page, FRONT.acromion_L, offsetPoint(marker, 20, -20), "touch");
    await expectPointAt(page, "Left shoulder tip", marker.base);
  });
});
