import AxeBuilder from "@axe-core/playwright";
import sharp from "sharp";
import { containsPoint, getDistance } from "../../src/core/measure/geometry";
import { storeSubject } from "../support/builders";
import { getMarkerPicture } from "../support/marker-pictures";
import { getSamplePath, readSampleTruth } from "../support/samples";
import { getButton, getVisibleText, importFile, pressButton } from "./support/actions";
import { readBrowserStorage, seedStorage } from "./support/browser-storage";
import { confirmPlumbLine, readPointPosition, tapImagePoint } from "./support/editor";
import { expect, test } from "./support/test";

const BYSTANDER = { left: 1300, top: 500, scale: 0.6 };

/** Opens Home for a subscriber who last used `mode` and has one person. */
async function openHome(page, mode, testType = "view_analysis") {
  await seedStorage(page, async (services) => {
    await storeSubject(services);
    await services.storage.settings.update({ lastSessionChoice: { testType, mode } });
  });
  await page.goto(mode === "manual" ? "/" : "/?billing=active");
}

async function openCapture(page) {
  await page.getByRole("button", { name: /^Test A/ }).click();
  await pressButton(page, "New assessment");
  await page.getByRole("button", { name: /^Start/ }).click();
}

async function importFrontPhoto(page, mode, file) {
  await openHome(page, mode);
  await openCapture(page);
  await importFile(page, file);
}

async function toJpegFile(image) {
  return { name: "photo.jpg", mimeType: "image/jpeg", buffer: await image.jpeg().toBuffer() };
}

async function createPhotoWithBystander() {
  const input = await sharp(getSamplePath("front"))
    .resize(Math.round(1512 * BYSTANDER.scale))
    .toBuffer();
  return toJpegFile(
    sharp(getSamplePath("front"))
      .extend({ right: 700, extendWith: "copy" })
      .composite([{ input, left: BYSTANDER.left, top: BYSTANDER.top }]),
  );
}

async function readSession(page) {
  const { records } = await readBrowserStorage(page);
  const text = Object.values(records).find((record) => record.includes('"faceRects"'));
  return text && JSON.parse(text).data;
}

async function expectBothFacesMasked(page) {
  const eye = readSampleTruth("front").landmarks.eye_L;
  const { left, top, scale } = BYSTANDER;
  const eyes = [eye, { x: left + eye.x * scale, y: top + eye.y * scale }];
  async function listMaskedEyes() {
    const faceRects = (await readSession(page))?.photos[0].faceRects ?? [];
    return eyes.filter((point) => faceRects.some((rect) => containsPoint(rect, point)));
  }
  await expect.poll(listMaskedEyes).toEqual(eyes);
}

/** Returns a function that reads how many taps the page has had since this call. */
async function startCountingTaps(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    addEventListener("pointerdown", () => window.tapCount++, { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}

test("auto-position takes a known person from Home to a result in 5 taps", async ({ page }) => {
  await openHome(page, "auto");
  const readTapCount = await startCountingTaps(page);
  await openCapture(page);
  await importFile(page, getSamplePath("front"));
  await pressButton(page, "Results");

  await expect(getVisibleText(page, "Shoulder level").first()).toBeVisible();
  await expect(getVisibleText(page, /estimated/i).first()).toBeVisible();
  expect(await readTapCount()).toBeLessThanOrEqual(5);
});

test("green markers take a new person from Home to a result in 7 taps", async ({ page }) => {
  await openHome(page, "green");
  const readTapCount = await startCountingTaps(page);
  await pressButton(page, "New person");
  for (const [name, text] of [
    ["Name or alias", "Test B"],
    ["Height (cm)", "170"],
  ]) {
    await page.getByRole("textbox", { name }).tap();
    await page.keyboard.type(text);
  }
  await pressButton(page, "Save and assess");
  await page.getByRole("button", { name: /^Start/ }).tap();
  await importFile(page, getSamplePath("front", "stickers"));
  await pressButton(page, "Results");

  await expect(page.getByRole("heading", { name: "Results" })).toBeVisible();
  expect(await readTapCount()).toBeLessThanOrEqual(7);
  const { acromion_L: left, acromion_R: right } = readSampleTruth("front", "stickers").landmarks;
  const levelDeg = (Math.atan2(right.y - left.y, left.x - right.x) * 180) / Math.PI;
  const metric = (await readSession(page)).metrics.find(({ key }) => key === "shoulder_level");
  expect(metric).toMatchObject({ mode: "green", estimated: false });
  expect(Math.abs(metric.value - levelDeg)).toBeLessThan(0.2);
});

test("a marker that is far from its landmark is assigned by tap", async ({ page }) => {
  const marker = { x: 860, y: 1150 };
  const svg = `<svg width="1512" height="2016"><circle cx="${marker.x}" cy="${marker.y}" r="9" fill="#226615"/></svg>`;
  const image = sharp(getMarkerPicture("dim-front").filePath).composite([
    { input: Buffer.from(svg) },
  ]);
  await importFrontPhoto(page, "green", await toJpegFile(image));
  await expect(page.getByRole("alert")).toContainText(
    "Matched 8 of 9 markers. Missing: Left front hip bone (ASIS). 1 marker is unassigned.",
  );

  await confirmPlumbLine(page);
  await tapImagePoint(page, marker, "touch");
  await page.getByRole("button", { name: /^Left front hip bone/ }).click();
  const position = await readPointPosition(page, "Left front hip bone (ASIS)");
  expect(getDistance(position, marker)).toBeLessThan(2);
  await expect(page.getByRole("alert")).toBeHidden();
});

test("a photo without a person falls back to manual, and its retake does not", async ({ page }) => {
  const plant = sharp(getMarkerPicture("plant-left").filePath).extract({
    left: 0,
    top: 850,
    width: 480,
    height: 900,
  });
  await importFrontPhoto(page, "auto", await toJpegFile(plant));
  await expect(page.getByRole("alert")).toContainText("No person was found");
  await expect.poll(() => readSession(page)).toMatchObject({ mode: "manual" });

  await pressButton(page.getByRole("alert"), "Retake photo");
  await importFile(page, getSamplePath("front"));
  await expect(getButton(page, "Results")).toBeEnabled();
  await expect.poll(() => readSession(page)).toMatchObject({ mode: "auto" });
});

test("a photo of the wrong view moves to the right one in one tap", async ({ page }) => {
  await importFrontPhoto(page, "auto", getSamplePath("left"));
  await expect(page.getByRole("alert")).toContainText("This looks like the left side");
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await pressButton(page, "Use as left side");
  await expect(page.getByRole("heading", { name: "Left side" })).toBeVisible();
  await expect(getButton(page, "Results")).toBeEnabled();
  await expect
    .poll(() => readSession(page))
    .toMatchObject({ mode: "auto", photos: [{ slotId: "left", view: "left" }] });
});

test("a bend photo from the other end gets its sides right in one tap", async ({ page }) => {
  await openHome(page, "green", "bend");
  await openCapture(page);
  await importFile(page, getSamplePath("bend", "stickers"));
  await pressButton(page, "Use as head-end view");
  await confirmPlumbLine(page);
  const { acromion_L: expected } = readSampleTruth("bend", "stickers").landmarks;
  expect(getDistance(await readPointPosition(page, "Left shoulder tip"), expected)).toBeLessThan(4);
});

test("a cancelled placement still masks a bystander, and can be run again", async ({
  page,
  context,
}) => {
  const modelRequests = [];
  await context.route(/\.tflite$/, (route) => modelRequests.push(route));
  await importFrontPhoto(page, "auto", await createPhotoWithBystander());
  await expect(getVisibleText(page, "Placing the points")).toBeVisible();
  await pressButton(page, "Cancel");
  await expect.poll(() => modelRequests.length).toBe(1);
  await modelRequests[0].continue();

  await expectBothFacesMasked(page);
  expect(await readSession(page)).toMatchObject({ mode: "manual", photos: [{ landmarks: [] }] });

  await pressButton(page, "Place automatically");
  await expect(page.getByRole("alert")).toContainText("2 people are in this photo");
  await confirmPlumbLine(page);
  const knee = await readPointPosition(page, "Left knee, estimated");
  const { landmarks, pxPerCm } = readSampleTruth("front");
  expect(getDistance(knee, landmarks.knee_L) / pxPerCm).toBeLessThan(3);
});

test("manual mode masks every face without Pro, and without a notice", async ({ page }) => {
  await importFrontPhoto(page, "manual", await createPhotoWithBystander());
  await expectBothFacesMasked(page);
  expect((await readSession(page)).photos[0].landmarks).toEqual([]);
  await expect(getButton(page, "Dismiss")).toBeHidden();
});
