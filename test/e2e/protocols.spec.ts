import { getSamplePath, readSampleTruth } from "../support/samples";
import { getVisibleText, importFile, pressButton } from "./support/actions";
import { downloadFiles, readPdf } from "./support/downloads";
import { confirmPlumbLine, placeLandmarks } from "./support/editor";
import { expect, test } from "./support/test";
import { getField, openTools, runTool } from "./support/tools";

// Seen from behind, the right shoulder is lower by atan(84.3 / 600) = 8.0°.
const BEND_POINTS = { acromion_L: { x: 450, y: 900 }, acromion_R: { x: 1050, y: 984.3 } };

async function startProtocolForm(page, name, testNames) {
  await openTools(page);
  await pressButton(page, "New protocol");
  await getField(page, "Protocol name").fill(name);
  await pressButton(page, "Add tests");
  for (const testName of testNames) await page.getByRole("checkbox", { name: testName }).click();
  await page.getByRole("button", { name: /^Add \d tests?$/ }).click();
}

async function addMarkedBendRule(page, text) {
  await pressButton(page, "Add a rule");
  await pressButton(page, "When this measure: Choose");
  await page.getByRole("radio", { name: "Trunk rotation" }).click();
  await page.getByRole("radio", { name: "Marked" }).click();
  await getField(page, "Add to the conclusion").fill(text);
}

async function markPhoto(page, view, pointsByKey) {
  await importFile(page, getSamplePath(view));
  await confirmPlumbLine(page);
  await placeLandmarks(page, pointsByKey);
}

test("acceptance 10: a marked bend test puts its rule's text in the conclusion", async ({
  page,
}) => {
  await startProtocolForm(page, "Spine check", ["Bend test"]);
  await addMarkedBendRule(page, "Refer: {value}, {side} side lower.");
  await pressButton(page, "Save protocol");

  await runTool(page, "Spine check");
  await pressButton(page, "Start step 1");
  await markPhoto(page, "bend", BEND_POINTS);
  await pressButton(page, "Results");
  await expect(getField(page, "Conclusion")).toHaveValue("Refer: 8.0°, right side lower.");
});

test("a three-step protocol resumes after a reload and gives one PDF", async ({ page }) => {
  await startProtocolForm(page, "Full check", ["Bend test", "Knee alignment", "Golden ratio"]);
  await pressButton(page, "Move Knee alignment up");
  await addMarkedBendRule(page, "See a spine specialist.");
  await pressButton(page, "Save protocol");

  await runTool(page, "Full check");
  await pressButton(page, "Start step 1");
  await markPhoto(page, "front", readSampleTruth("front").landmarks);
  await pressButton(page, "Next");
  // The front photo serves both the knee and the golden-ratio step.
  await expect(getVisibleText(page, "2 of 3 steps done")).toBeVisible();

  await page.reload();
  await pressButton(page, "Finish later");
  const timelineEntries = page.getByRole("button", { name: /^Full check/ });
  await timelineEntries.click();
  await pressButton(page, "Start step 2");
  await markPhoto(page, "bend", BEND_POINTS);
  await pressButton(page, "Results");

  const [pdf] = await downloadFiles(page, () => pressButton(page, "Export PDF"));
  const pdfText = (await readPdf(pdf.bytes)).pageTexts.join(" ");
  for (const text of [
    "Left knee alignment",
    "Trunk rotation",
    "Golden ratio",
    "See a spine specialist.",
  ]) {
    expect(pdfText).toContain(text);
  }
  await pressButton(page, "Save");
  await expect(timelineEntries).toHaveText([/Marked/]);
});

test("a skipped step can be included again", async ({ page }) => {
  await startProtocolForm(page, "Two steps", ["Bend test", "Knee alignment"]);
  await pressButton(page, "Save protocol");
  await runTool(page, "Two steps");
  const nextStepButton = page.getByRole("button", { name: /^Start step/ });

  await pressButton(page, "Skip Bend test");
  await expect(nextStepButton).toHaveText("Start step 2");
  await pressButton(page, "Include Bend test");
  await expect(nextStepButton).toHaveText("Start step 1");
});

test("removing the only test flags the steps and its rule, and keeps the text", async ({
  page,
}) => {
  await startProtocolForm(page, "Spine check", ["Bend test"]);
  await addMarkedBendRule(page, "Refer.");
  await pressButton(page, "Remove Bend test");
  await pressButton(page, "Save protocol");

  const rule = page.getByRole("group", { name: "Rule 1" });
  await expect(page.getByText("Add at least one test.")).toBeVisible();
  await expect(rule.getByRole("alert")).toHaveText(/No step flags this rule's measure/);
  await expect(getField(rule, "Add to the conclusion")).toHaveValue("Refer.");
});
