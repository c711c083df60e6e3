import { getSamplePath, readSampleTruth } from "../support/samples";
import {
  getButton,
  getVisibleText,
  importFile,
  pressButton,
  saveAssessment,
} from "./support/actions";
import { readBrowserStorage, simulateFullDevice } from "./support/browser-storage";
import { confirmPlumbLine, openEditor, placeLandmarks } from "./support/editor";
import { getMeasureCard, getSummary, openResults } from "./support/results";
import { expect, test } from "./support/test";

const getTimelineEntry = (page) => page.getByRole("button", { name: /^Knee alignment/ });

test("acceptance 5: a craniovertebral angle of 44° is marked as forward head posture", async ({
  page,
}) => {
  await openEditor(page, {
    view: "right",
    editSession: (draft) => (draft.photos[0].landmarks = []),
  });
  // atan(139 / 144) = 44.0°
  const neckPoints = { C7: { x: 690, y: 480 }, tragus: { x: 834, y: 341 } };
  await placeLandmarks(page, { ...readSampleTruth("right").landmarks, ...neckPoints });
  await pressButton(page, "Results");

  const card = getMeasureCard(page, "Craniovertebral angle");
  await expect(card.getByText("44.0°")).toBeVisible();
  await expect(card.getByText("Marked", { exact: true })).toBeVisible();
  await expect(getSummary(page)).toContainText("forward head posture");
});

test("acceptance 6: a medial knee deviation of 7° is flagged as valgus", async ({ page }) => {
  await openEditor(page, { step: "knee", photo: { landmarks: [] } });
  // 2 × atan(24.5 / 400) = 7.0°, and the subject's right leg is on the left of a front view.
  const legPoints = {
    hip_R: { x: 650, y: 950 },
    knee_R: { x: 674.5, y: 1350 },
    ankle_R: { x: 650, y: 1750 },
    hip_L: { x: 880, y: 950 },
    knee_L: { x: 880, y: 1350 },
    ankle_L: { x: 880, y: 1750 },
  };
  await placeLandmarks(page, legPoints, "touch");
  await pressButton(page, "Results");

  await expect(getSummary(page).getByRole("listitem")).toHaveText(
    /^Knee valgusMildRight: 7\.0° knee inward/,
  );
});

test("Save stores a conclusion that was typed just before, and returns to the timeline", async ({
  page,
}) => {
  await openResults(page, { step: "knee", status: "draft" });
  await page.getByRole("textbox", { name: "Conclusion" }).fill("Review in six weeks.");
  await saveAssessment(page);
  await expect(getTimelineEntry(page)).not.toContainText("Draft");

  await page.reload();
  await getTimelineEntry(page).click();
  await expect(page.getByRole("textbox", { name: "Conclusion" })).toHaveValue(
    "Review in six weeks.",
  );
});

test("a failed Save stays on the results and can be repeated", async ({ page }) => {
  await openResults(page, { step: "knee", status: "draft" });
  await expect(getSummary(page)).toBeVisible();
  const restoreWrites = await simulateFullDevice(page, "records");
  await pressButton(page, "Save");
  await expect(getVisibleText(page, "This could not be saved")).toBeVisible();

  await restoreWrites();
  await pressButton(page, "Save");
  await expect(getTimelineEntry(page)).not.toContainText("Draft");
});

test("Save is disabled while landmarks are missing, and they are listed", async ({ page }) => {
  function removeLeftKnee({ photos: [photo] }) {
    photo.landmarks = photo.landmarks.filter(({ key }) => key !== "knee_L");
  }
  await openResults(page, { step: "knee", editSession: removeLeftKnee });
  await expect(page.getByRole("alert")).toContainText("before you can save: Left knee.");
  await expect(getButton(page, "Save")).toBeDisabled();
});

test("deleting a photo removes its measures and offers to add the view again", async ({ page }) => {
  await openResults(page);
  await expect(getSummary(page)).toContainText("of 27 measures");
  await pressButton(page, "Delete photo");
  await pressButton(page, "Delete");
  await expect(getSummary(page)).toContainText("of 21 measures");

  await pressButton(page, "Add photo");
  await expect(page).toHaveURL(/capture\/front$/);
});

test("deleting an assessment removes its files", async ({ page }) => {
  await openResults(page, { step: "knee" });
  await pressButton(page, "Delete assessment");
  await pressButton(page, "Delete");
  await expect(page).toHaveURL(/people/);
  expect((await readBrowserStorage(page)).filePaths).toEqual([]);
});

test("a saved assessment stays saved after a skipped view is added", async ({ page }) => {
  await openResults(page, { slotIds: ["front"] });
  await page.getByRole("radio", { name: "Right" }).click();
  await pressButton(page, "Add photo");
  await importFile(page, getSamplePath("right"));
  await confirmPlumbLine(page);
  await placeLandmarks(page, readSampleTruth("right").landmarks, "touch");
  await pressButton(page, "Results");
  await expect(getMeasureCard(page, "Craniovertebral angle")).toBeVisible();

  await pressButton(page, "Back");
  await page
    .getByRole("button", { name: /^Test A/ })
    .first()
    .click();
  await expect(page.getByRole("button", { name: /^Four-view/ })).toContainText("out of range");
});

test("the report preview shows the pages of the PDF", async ({ page }) => {
  await openResults(page, { slotIds: ["front"] });
  await page.getByRole("button", { name: /^Preview report/ }).click();
  await expect(page.getByRole("img", { name: "Page 1" })).toContainText("Test A");
});
