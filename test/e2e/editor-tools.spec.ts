import { readSampleTruth } from "../support/samples";
import { getButton, getVisibleText, pressButton } from "./support/actions";
import { readBrowserStorage } from "./support/browser-storage";
import {
  confirmPlumbLine,
  dragImagePoint,
  expectPointAt,
  getCanvas,
  getCanvasPoint,
  getLiveValues,
  getPrompt,
  openEditor,
  readPointPosition,
  selectTool,
  tapImagePoint,
} from "./support/editor";
import { expect, test } from "./support/test";

const { landmarks: FRONT, referenceBar, widthPx } = readSampleTruth("front");

async function drawLine(page, buttonName, start, end) {
  await pressButton(page, buttonName);
  await tapImagePoint(page, start, "touch");
  await expect(getCanvasPoint(page, "Start of the new line")).toBeVisible();
  await tapImagePoint(page, end, "touch");
}

async function enterLength(page, text) {
  await page.getByRole("textbox", { name: "Length (cm)" }).fill(text);
  await pressButton(page, "Set length");
}

function readPhotoPixel(page, point) {
  return getCanvasPoint(page, "Photo being marked").evaluate(async (image, { x, y }) => {
    await image.decode();
    const context = new OffscreenCanvas(1, 1).getContext("2d");
    context.drawImage(image, -Math.floor(x), -Math.floor(y));
    const [red, green] = context.getImageData(0, 0, 1, 1).data;
    return { red, green };
  }, point);
}

test("acceptance 4: with 20 cm over 200 px, a 100 px line measures 10.0 cm", async ({ page }) => {
  await openEditor(page);
  await selectTool(page, "Ruler");
  await drawLine(page, "Measure", { x: 700, y: 1100 }, { x: 800, y: 1100 });
  await expect(getLiveValues(page)).toContainText("uncalibrated");

  await drawLine(page, "Reference", { x: 400, y: 500 }, { x: 400, y: 700 });
  await enterLength(page, "9,9");
  await expect(page.getByRole("alert")).toHaveText("Enter a length from 10 to 500 cm.");
  await enterLength(page, "20");
  await expect(getCanvas(page).getByText("10.0 cm")).toBeVisible();
  await pressButton(page, "Results");
  await expect(page.getByRole("group", { name: "Lengths" })).toContainText("10.0 cm");
});

test("one tap calibrates from head to floor with the person's height", async ({ page }) => {
  await openEditor(page);
  await selectTool(page, "Ruler");
  await pressButton(page, "Height 170 cm");
  await expect(getLiveValues(page)).toContainText("170.0 cm");
  await expectPointAt(page, "Reference start", FRONT.vertex, 15);
  await expectPointAt(page, "Reference end", { x: FRONT.vertex.x, y: FRONT.floor.y }, 15);
});

test("turning the plumb line corrects the tilts", async ({ page }) => {
  await openEditor(page, { photo: { rollSource: "unchecked" } });
  const top = await readPointPosition(page, "Plumb line top");
  const bottom = await readPointPosition(page, "Plumb line bottom");
  const twoDegreesPx = (bottom.y - top.y) * Math.tan((2 * Math.PI) / 180);
  await dragImagePoint(page, top, { x: top.x + twoDegreesPx, y: top.y });
  await expect(getLiveValues(page)).toContainText("2.0°");
  await confirmPlumbLine(page);

  // The sample's shoulders are tilted 3° anticlockwise.
  await tapImagePoint(page, FRONT.acromion_L);
  await expect(getLiveValues(page)).toContainText("5.0°");
});

test("a crop replaces the file and keeps the points on the body", async ({ page }) => {
  await openEditor(page);
  await dragImagePoint(page, FRONT.knee_L, { x: 950, y: 1400 });
  const { filePaths: oldPaths } = await readBrowserStorage(page);
  await selectTool(page, "Photo");
  await pressButton(page, "Crop");
  await dragImagePoint(page, await readPointPosition(page, "Crop bottom right"), {
    x: 1100,
    y: 1900,
  });
  await dragImagePoint(page, await readPointPosition(page, "Crop top left"), { x: 400, y: 100 });
  await pressButton(page, "Apply crop");

  await expect(getCanvasPoint(page, "Photo being marked")).toHaveJSProperty("naturalWidth", 700);
  await expectPointAt(page, "Left knee", { x: 550, y: 1300 });
  await expect(getButton(page, "Undo")).toBeDisabled();
  await expect
    .poll(async () => (await readBrowserStorage(page)).filePaths)
    .not.toContain(oldPaths[0]);
});

test("a flip mirrors the pixels and exchanges left and right", async ({ page }) => {
  await openEditor(page);
  await selectTool(page, "Photo");
  await pressButton(page, "Flip");
  await expect(getPrompt(page)).toBeVisible();
  await expectPointAt(page, "Left knee", { x: widthPx - FRONT.knee_R.x, y: FRONT.knee_R.y });
  const redBand = { x: widthPx - referenceBar.b.x, y: referenceBar.b.y + 40 };
  const { red, green } = await readPhotoPixel(page, redBand);
  expect(red).toBeGreaterThan(2 * green);
});

test("the mask starts on the head, and can be moved and resized", async ({ page }) => {
  await openEditor(page);
  await selectTool(page, "Mask");
  await expect(page.getByRole("checkbox", { name: "Hide face" })).toBeChecked();
  const betweenEyes = { x: 746.8, y: 265.7 };
  await expectPointAt(page, "Mask 1 centre", betweenEyes);
  await dragImagePoint(page, betweenEyes, { x: 900, y: 600 }, "touch");
  await expectPointAt(page, "Mask 1 centre", { x: 900, y: 600 });

  const topLeft = await readPointPosition(page, "Mask 1 top left");
  await dragImagePoint(page, await readPointPosition(page, "Mask 1 bottom right"), {
    x: 1200,
    y: 1000,
  });
  await expectPointAt(page, "Mask 1 top right", { x: 1200, y: topLeft.y });
});

test("without Pro, a Pro test's mask can be edited but its points cannot", async ({ page }) => {
  await openEditor(page, { step: "trunk_indices", query: "?tool=mask" });
  await pressButton(page, "No face shows");
  await expect(getVisibleText(page, "No face shows, so exports cover nothing.")).toBeVisible();
  await page.goto(new URL(page.url()).pathname);
  await expect(getButton(page, "Restore purchases")).toBeVisible();
});

test("a photo restored without its picture still shows its points", async ({ page }) => {
  await openEditor(page, { photo: { uri: undefined, thumbnailUri: undefined } });
  await expect(getVisibleText(page, "Restored without its picture")).toBeVisible();
  await expect(getCanvasPoint(page, "Left knee")).toBeVisible();
  await selectTool(page, "Photo");
  await expect(getButton(page, "Crop")).toBeDisabled();
});
