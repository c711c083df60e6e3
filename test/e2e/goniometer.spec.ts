import { getSamplePath } from "../support/samples";
import { getButton, getVisibleText, importFile, pressButton } from "./support/actions";
import { performTouches, tapImagePoint, toPagePoint } from "./support/editor";
import { expect, test } from "./support/test";
import { getField, openTools } from "./support/tools";

const RIGHT_ANGLE_POINTS = [
  { x: 500, y: 700 },
  { x: 500, y: 1200 },
  { x: 1000, y: 1200 },
];

const getLiveValue = (page, name) => page.getByRole("status", { name, exact: true });

test.beforeEach(async ({ page }) => {
  await openTools(page);
  await page.getByRole("button", { name: "Goniometer" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Test A" }).click();
  await importFile(page, getSamplePath("front"));
  for (const point of RIGHT_ANGLE_POINTS) await tapImagePoint(page, point);
  await expect(getLiveValue(page, "Angle 1")).toHaveText("90.0°");
});

test("the angle follows a point while it is dragged", async ({ page }) => {
  const start = await toPagePoint(page, RIGHT_ANGLE_POINTS[2]);
  const end = await toPagePoint(page, { x: 1000, y: 700 });
  await performTouches(page, [[start], [end]], () =>
    expect(getLiveValue(page, "Angle 1")).toHaveText("45.0°"),
  );
});

test("several named angles are saved as one session", async ({ page }) => {
  await pressButton(page, "Add an angle");
  await page.getByRole("radio", { name: "Horizontal" }).click();
  // An imported photo's vertical is checked before anything is measured against it.
  await pressButton(page, "Done");
  // atan(450 / 600) = 36.9°.
  await tapImagePoint(page, { x: 1050, y: 1350 });
  await tapImagePoint(page, { x: 450, y: 1800 });
  await pressButton(page, "Rename angle");
  await getField(page, "Angle name").fill("Slope");
  await pressButton(page, "Rename");
  await pressButton(page, "Results");
  await pressButton(page, "Save");

  await page.getByRole("button", { name: /^Goniometer/ }).click();
  await expect(page.getByRole("heading", { name: "Results" })).toBeVisible();
  for (const text of ["Angle 1", "90.0°", "Slope", "36.9°"]) {
    await expect(getVisibleText(page, text).first()).toBeVisible();
  }
});

test("the angles can be kept as a survey", async ({ page }) => {
  await pressButton(page, "Keep as survey");
  await expect(getButton(page, "Vertex: Angle 1: vertex")).toBeVisible();
  await getField(page, "Survey name").fill("Kept angles");
  await pressButton(page, "Save survey");
  await expect(getLiveValue(page, "Angle 1")).toBeVisible();

  await page.goto("/tools");
  await expect(getButton(page, "Run Kept angles")).toBeVisible();
});
