import AxeBuilder from "@axe-core/playwright";
import sharp from "sharp";
import { storeSampleSession, storeSubject } from "../support/builders";
import { getSessionDate, setCraniovertebralAngle } from "../support/history";
import { getSamplePath } from "../support/samples";
import { getButton, pressButton } from "./support/actions";
import { seedStorage } from "./support/browser-storage";
import { downloadFiles, measureMaskCoverage, readPdf } from "./support/downloads";
import { performTouches } from "./support/editor";
import { expect, test } from "./support/test";

// Patches of pure colour, painted on the right-side sample, show where a face or a knee ends up.
const FACE_PATCH = { left: 780, top: 300, size: 130, rgb: [255, 0, 255] };
const KNEE_PATCH = { left: 700, top: 1335, size: 60, rgb: [0, 0, 255] };

const WHOLE_PHOTO = { left: 0, top: 0, width: 1512, height: 2016 };
const CLOSE_CROP = { left: 400, top: 100, width: 1000, height: 1800 };

/** Replaces the file of `photo` with the patched sample, cut to `crop` and scaled by `scale`. */
async function reframePhoto({ device }, photo, crop, scale) {
  const patches = [FACE_PATCH, KNEE_PATCH].map(({ left, top, size, rgb }) => ({
    input: { create: { width: size, height: size, channels: 3, background: `rgb(${rgb})` } },
    left,
    top,
  }));
  const patchedBytes = await sharp(getSamplePath("right")).composite(patches).toBuffer();
  photo.widthPx = crop.width * scale;
  photo.heightPx = crop.height * scale;
  await device.files.write(
    photo.uri,
    await sharp(patchedBytes).extract(crop).resize(photo.widthPx).toBuffer(),
  );
  for (const landmark of photo.landmarks) {
    landmark.x = (landmark.x - crop.left) * scale;
    landmark.y = (landmark.y - crop.top) * scale;
  }
}

/** Returns `[left, top, right, bottom]` of the pixels of a patch's colour, if there are any. */
async function findPatchBounds(imageBytes, { rgb }) {
  const image = sharp(imageBytes).removeAlpha().raw();
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  const xs = new Set();
  const ys = new Set();
  for (let index = 0; index < info.width * info.height; index++) {
    if (rgb.some((value, channel) => Math.abs(data[3 * index + channel] - value) > 50)) continue;
    xs.add(index % info.width);
    ys.add(Math.floor(index / info.width));
  }
  if (xs.size === 0) return undefined;
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

test.beforeEach(async ({ page }) => {
  const subject = await seedStorage(page, async (services) => {
    const subject = await storeSubject(services, { name: "<b>Test</b> A" });
    for (const [dayIndex, angleDeg, crop, scale] of [
      [0, 43, WHOLE_PHOTO, 1],
      [31, 49, WHOLE_PHOTO, 0.5],
      [59, 51, CLOSE_CROP, 0.5],
    ]) {
      const session = await storeSampleSession(services, subject.id, {
        date: getSessionDate(dayIndex),
        slotIds: ["front", "right"],
      });
      setCraniovertebralAngle(session.photos[1], angleDeg);
      await reframePhoto(services, session.photos[1], crop, scale);
      await services.storage.sessions.save(session);
    }
    return subject;
  });
  await page.goto(`/people/${subject.id}`);
  await pressButton(page, "Before and after");
});

test("the table follows the chosen sessions and view", async ({ page }) => {
  const row = page.getByRole("group", { name: "Craniovertebral angle" });
  await expect(row).toContainText(/Improved.*43\.0°.*51\.0°.*\+8\.0°/);

  await pressButton(page, "Before: 1 Jan 2026");
  await page.getByRole("radio", { name: /^1 Feb 2026/ }).click();
  await expect(row).toContainText(/Within measurement error.*49\.0°.*51\.0°.*\+2\.0°/);

  await page.getByRole("radio", { name: /^Front/ }).click();
  await expect(page.getByRole("group", { name: "Shoulder level" })).toBeVisible();
  await expect(getButton(page, "After: 1 Mar 2026")).toBeVisible();
});

test("the wipe follows touch, mouse and keyboard", async ({ page }) => {
  await page.getByRole("radio", { name: "Wipe" }).click();
  const slider = page.getByRole("slider", { name: "Wipe between before and after" });
  const { x, y, width } = await slider.boundingBox();
  const getPoint = (percent) => ({ x: x + (width * percent) / 100, y: y + 200 });

  await performTouches(page, [[getPoint(50)], [getPoint(35)], [getPoint(20)]], () =>
    expect(slider).toHaveAttribute("aria-valuenow", "20"),
  );

  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(getPoint(80).x, y + 240);
  await expect(slider).toHaveAttribute("aria-valuenow", "80");
  await page.mouse.up();

  await page.keyboard.press("ArrowLeft");
  await expect(slider).toHaveAttribute("aria-valuenow", "78");
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test("photos with different framing coincide under the wipe", async ({ page }) => {
  await page.getByRole("radio", { name: "Wipe" }).click();
  const slider = page.getByRole("slider");
  async function findKneeAfterKey(key) {
    await slider.press(key);
    return findPatchBounds(await slider.screenshot(), KNEE_PATCH);
  }

  await expect(async () => {
    const beforeBounds = await findKneeAfterKey("End");
    const afterBounds = await findKneeAfterKey("Home");
    const offsets = beforeBounds.map((edge, index) => Math.abs(edge - afterBounds[index]));
    expect(Math.max(...offsets)).toBeLessThanOrEqual(2);
  }).toPass({ timeout: 20_000 });
});

test("the JPEG shows both photos with the faces covered", async ({ page }) => {
  const [{ bytes }] = await downloadFiles(page, () => pressButton(page, "Export JPEG"));
  const { width } = await sharp(bytes).metadata();
  const [left, , right] = await findPatchBounds(bytes, KNEE_PATCH);
  expect(left).toBeLessThan(width / 2);
  expect(right).toBeGreaterThan(width / 2);
  expect(await findPatchBounds(bytes, FACE_PATCH)).toBeUndefined();
});

test("the PDF has the changes, the charts and only masked photos", async ({ page }) => {
  const [{ bytes }] = await downloadFiles(page, () => pressButton(page, "Export PDF"));
  const { pageTexts, jpegs } = await readPdf(bytes);
  const text = pageTexts.join(" ");
  expect(text).toContain("<b>Test</b> A Progress report, 1 Jan 2026 to 1 Mar 2026");
  expect(text).toContain("Improved: Craniovertebral angle (right side), from 43.0° to 51.0°.");
  expect(text).toContain("Craniovertebral angle 43.0° 51.0° +8.0° ±5° Improved");
  expect(text).toContain("Over time Craniovertebral angle 40° 42°");

  // The eyes and mouth of the front sample.
  const frontFaceRegion = { x: 0.47, y: 0.12, w: 0.06, h: 0.05 };
  expect(jpegs.length).toBeGreaterThanOrEqual(3);
  for (const jpeg of jpegs) {
    const isSideView = (await findPatchBounds(jpeg, KNEE_PATCH)) !== undefined;
    if (isSideView) expect(await findPatchBounds(jpeg, FACE_PATCH)).toBeUndefined();
    else expect(await measureMaskCoverage(jpeg, frontFaceRegion)).toBe(1);
  }
});
