import { getSamplePath } from "../support/samples";
import { getButton, importFile, pressButton } from "./support/actions";
import { confirmPlumbLine, placeLandmarks } from "./support/editor";
import { expect, test } from "./support/test";
import { downloadTables, getField, openTools, runTool } from "./support/tools";

const LEG_SURVEY = {
  id: "legs",
  name: "Legs",
  view: "front",
  angles: [{ id: "leg", label: "Leg", p1: "hip_L", vertex: "knee_L", p2: "ankle_L" }],
  updatedAt: "2024-01-01T00:00:00.000Z",
};

const storeLegSurvey = ({ storage }) => storage.surveys.save(LEG_SURVEY);
const pickPoint = (page, name) => page.getByRole("radio", { name, exact: true }).click();

test("a new survey runs, and its angle is in the downloaded CSV", async ({ page }) => {
  await openTools(page);
  await pressButton(page, "New survey");
  await getField(page, "Survey name").fill("Leg study");
  await getField(page, "Angle name").fill("Shin angle");
  await pressButton(page, "First end: Choose");
  await pickPoint(page, "Left hip joint");
  await pickPoint(page, "Left knee");
  await page.getByRole("searchbox").fill("Shin mark");
  await pressButton(page, "Add “Shin mark” as your own point");
  await getField(page, "Normal from (°)").fill("140,5");
  await pressButton(page, "Save survey");

  await runTool(page, "Leg study");
  await importFile(page, getSamplePath("front"));
  await confirmPlumbLine(page);
  // The thigh is vertical and the shin is a diagonal: 135°.
  await placeLandmarks(page, {
    hip_L: { x: 800, y: 900 },
    knee_L: { x: 800, y: 1400 },
    "custom:Shin mark": { x: 1150, y: 1750 },
  });
  await pressButton(page, "Results");
  await page.getByRole("button", { name: "Export data (CSV)" }).click();

  const { measures, landmarks } = await downloadTables(page);
  expect(measures.rows).toMatchObject([
    { person: "Test A", test: "Leg study", measure: "Shin angle", unit: "deg", flag: "mild" },
  ]);
  expect(Number(measures.rows[0].value)).toBeCloseTo(135, 0);
  expect(landmarks.rows.map((row) => row.landmark)).toEqual(["hip_L", "knee_L", "Shin mark"]);
});

test("bad input gets messages beside its fields, and nothing typed is lost", async ({ page }) => {
  await openTools(page, storeLegSurvey);
  await pressButton(page, "New survey");
  await getField(page, "Survey name").fill(" legs");
  await pressButton(page, "First end: Choose");
  for (const name of ["Navel", "Floor", "Navel"]) await pickPoint(page, name);
  await pressButton(page, "Save survey");

  const angleErrors = page.getByRole("group", { name: "Angle 1" }).getByRole("alert");
  await expect(page.getByText("Another survey has this name.")).toBeVisible();
  await expect(angleErrors).toHaveText(["Enter a name.", /already uses this point/]);

  await pressButton(page, "First end: Navel");
  await pickPoint(page, "Top of head");
  await expect(angleErrors).toHaveText(["Enter a name."]);

  await pressButton(page, "Back");
  await pressButton(page, "Keep editing");
  await expect(getField(page, "Survey name")).toHaveValue(" legs");
});

test("a survey can be duplicated and deleted", async ({ page }) => {
  await openTools(page, storeLegSurvey);
  await pressButton(page, "Edit Legs");
  await pressButton(page, "Duplicate survey");
  await expect(getField(page, "Survey name")).toHaveValue("Legs copy");
  await pressButton(page, "Save survey");

  await pressButton(page, "Edit Legs");
  await pressButton(page, "Delete survey");
  await pressButton(page, "Delete");
  await expect(getButton(page, "Run Legs copy")).toBeVisible();
  await expect(getButton(page, "Run Legs")).toBeHidden();
});
