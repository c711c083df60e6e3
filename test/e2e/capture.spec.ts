import { readFileSync } from "node:fs";
import sharp from "sharp";
import { buildSession, storeSampleSession, storeSubject } from "../support/builders";
import { getSamplePath } from "../support/samples";
import { getButton, importFile, pressButton } from "./support/actions";
import {
  readBrowserStorage,
  readStoredFile,
  seedStorage,
  simulateFullDevice,
} from "./support/browser-storage";
import { expect, test } from "./support/test";

async function openCapture(page, { hasEarlierSession = false } = {}) {
  const session = await seedStorage(page, async (services) => {
    const { id: subjectId } = await storeSubject(services);
    if (hasEarlierSession) await storeSampleSession(services, subjectId, { step: "knee" });
    return services.storage.sessions.save(buildSession("view_analysis", { subjectId }));
  });
  await page.goto(`/sessions/${session.id}/capture/front`);
  return session.id;
}

async function waitForStoredPhoto(page, sessionId) {
  await page.waitForURL(/photos/);
  const { records } = await readBrowserStorage(page);
  return JSON.parse(records[`session/${sessionId}`]).data.photos[0];
}

const toPayload = (buffer) => ({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
const createJpeg = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "gray" } })
    .jpeg()
    .toBuffer();

test("acceptance 3: a denied camera is explained, and import still works", async ({ page }) => {
  const sessionId = await openCapture(page);
  await expect(page.getByText("Aplomb needs the camera to photograph posture")).toBeVisible();
  await pressButton(page, "Open settings");
  await expect(page.getByRole("dialog")).toContainText("set Camera to Allow");
  await pressButton(page, "Close");

  await importFile(page, getSamplePath("front"));
  expect(await waitForStoredPhoto(page, sessionId)).toMatchObject({ view: "front", widthPx: 1512 });
});

test("a sideways photo is stored upright and without metadata", async ({ page }) => {
  const sessionId = await openCapture(page);
  await importFile(page, toPayload(readFileSync("test/fixtures/sideways-with-gps.jpg")));
  const photo = await waitForStoredPhoto(page, sessionId);
  const { width, height, exif } = await sharp(await readStoredFile(page, photo.uri)).metadata();
  expect({ width, height, exif }).toEqual({ width: 1512, height: 2016, exif: undefined });
});

test("a 64 MP photo is reduced to 4096 px", async ({ page }) => {
  const sessionId = await openCapture(page);
  await importFile(page, toPayload(await createJpeg(6936, 9248)));
  expect(await waitForStoredPhoto(page, sessionId)).toMatchObject({
    widthPx: 3072,
    heightPx: 4096,
  });
});

for (const [expectedMessage, createBuffer] of [
  ["This file is empty", async () => Buffer.alloc(0)],
  ["This file is not a picture", async () => Buffer.from("name,height")],
  ["This picture is damaged", async () => readFileSync(getSamplePath("front")).subarray(0, 400)],
  ["This photo has 90 megapixels, and the limit is 80", () => createJpeg(9000, 10000)],
]) {
  test(`import says: ${expectedMessage}`, async ({ page }) => {
    await openCapture(page);
    await importFile(page, toPayload(await createBuffer()));
    await expect(page.getByRole("alert")).toContainText(expectedMessage);
  });
}

test("a photo that does not fit on the device can be retried", async ({ page }) => {
  const sessionId = await openCapture(page);
  const freeSpace = await simulateFullDevice(page, "files");
  await importFile(page, getSamplePath("front"));
  await expect(page.getByRole("alert")).toContainText("The device may be full");
  await freeSpace();
  await pressButton(page.getByRole("alert"), "Try again");
  expect(await waitForStoredPhoto(page, sessionId)).toMatchObject({ view: "front" });
});

test("a draft that cannot be saved stays in memory until a retry", async ({ page }) => {
  const sessionId = await openCapture(page);
  await getButton(page, "Skip").waitFor();
  const freeSpace = await simulateFullDevice(page, "records");
  await pressButton(page, "Skip");
  await expect(page.getByRole("alert")).toContainText("this device may be full");

  await freeSpace();
  await pressButton(page, "Retry saving");
  await expect(page.getByRole("alert")).toBeHidden();
  const { records } = await readBrowserStorage(page);
  expect(JSON.parse(records[`session/${sessionId}`]).data.skippedTaskIds).toEqual(["front"]);
});

test("Back during an import keeps the photo as a draft and stays on Home", async ({ page }) => {
  await openCapture(page);
  await getButton(page, "Import").waitFor();
  // The import stalls at its first write for as long as this lock is held.
  const releaseLock = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers();
    navigator.locks.request("aplomb-write", () => promise);
    return resolve;
  });
  await importFile(page, getSamplePath("front"));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.locks.query()).pending.length))
    .toBeGreaterThan(0);
  await pressButton(page, "Back");
  await releaseLock.evaluate((resolve) => resolve());
  await expect(page.getByRole("button", { name: /^Test A.*Draft/ })).toBeVisible();
  await expect(page).not.toHaveURL(/photos/);
});

test("Skip moves on to the next view", async ({ page }) => {
  await openCapture(page);
  await pressButton(page, "Skip");
  await expect(page.getByRole("heading", { name: "Right side" })).toBeVisible();
});

test.describe("with a camera", () => {
  test.use({ permissions: ["camera"] });

  test("the roll of the device is stored with the photo", async ({ page }) => {
    const sessionId = await openCapture(page);
    await page.evaluate(() => {
      // Android's reading for a device that is turned 3° clockwise.
      const accelerationIncludingGravity = { x: -0.513, y: 9.797, z: 0 };
      setInterval(
        () =>
          dispatchEvent(new DeviceMotionEvent("devicemotion", { accelerationIncludingGravity })),
        50,
      );
    });
    await expect(page.getByText("Tilted 3.0°")).toBeVisible();
    await pressButton(page, "Take photo");
    expect(await waitForStoredPhoto(page, sessionId)).toMatchObject({
      rollDeg: -3,
      rollSource: "sensor",
    });
  });

  test("the self-timer counts down before it takes the photo", async ({ page }) => {
    const sessionId = await openCapture(page);
    await pressButton(page, "Timer off");
    await pressButton(page, "Take photo");
    await expect(page.getByRole("timer")).toHaveText(/[1-5]/);
    expect(await waitForStoredPhoto(page, sessionId)).toMatchObject({ view: "front" });
  });

  test("the last photo can be shown over the camera", async ({ page }) => {
    await openCapture(page, { hasEarlierSession: true });
    await page.getByRole("checkbox", { name: "Last photo" }).click();
    await expect(page.getByRole("img", { name: "Last photo of this view" })).toBeVisible();
  });
});
