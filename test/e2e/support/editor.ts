import { expect } from "@playwright/test";
import { getLandmarkName } from "../../../src/core/measure/landmarks";
import { storeSampleSession, storeSubject } from "../../support/builders";
import { pressButton } from "./actions";
import { seedStorage } from "./browser-storage";

// Points are `{ x, y }` in image pixels unless named `pagePoint`. `input` is "mouse" or "touch".

export function getCanvas(page) {
  return page.getByRole("application", { name: "Photo editor" });
}

export function getCanvasPoint(page, label) {
  return getCanvas(page).getByRole("img", { name: label, exact: true });
}

/** Returns the page position of the photo's top left corner, and page pixels per image pixel. */
export async function readPhotoTransform(page) {
  const photo = getCanvasPoint(page, "Photo being marked");
  await expect(photo).not.toHaveJSProperty("naturalWidth", 0);
  return photo.evaluate((image) => {
    const { x, y, width } = image.getBoundingClientRect();
    return { x, y, scale: width / image.naturalWidth };
  });
}

export async function toPagePoint(page, point) {
  const { x, y, scale } = await readPhotoTransform(page);
  return { x: x + point.x * scale, y: y + point.y * scale };
}

/** Returns the image position at which the point named `label` is drawn. */
export async function readPointPosition(page, label) {
  const box = await getCanvasPoint(page, label).boundingBox();
  const { x, y, scale } = await readPhotoTransform(page);
  return { x: (box.x + box.width / 2 - x) / scale, y: (box.y + box.height / 2 - y) / scale };
}

export async function tapImagePoint(page, point, input = "mouse") {
  const { x, y } = await toPagePoint(page, point);
  await (input === "touch" ? page.touchscreen.tap(x, y) : page.mouse.click(x, y));
}

/** Each frame lists the page point of every finger. `beforeRelease` runs while they are down. */
export async function performTouches(page, frames, beforeRelease) {
  const client = await page.context().newCDPSession(page);
  for (const [index, pagePoints] of frames.entries()) {
    await client.send("Input.dispatchTouchEvent", {
      type: index === 0 ? "touchStart" : "touchMove",
      touchPoints: pagePoints.map((pagePoint, id) => ({ ...pagePoint, id })),
    });
  }
  await beforeRelease?.();
  await client.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await client.detach();
}

export async function dragImagePoint(page, from, to, input = "mouse") {
  const start = await toPagePoint(page, from);
  const end = await toPagePoint(page, to);
  if (input === "touch") return performTouches(page, [[start], [end]]);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 3 });
  await page.mouse.up();
}

/** Accepts the plumb line, which is the editor's first step for an imported photo. */
export function confirmPlumbLine(page) {
  return pressButton(page, "Line is vertical");
}

/** The name of the landmark that the editor asks for, or its summary. */
export function getPrompt(page) {
  return page.getByRole("region", { name: "Points" }).getByRole("heading");
}

/** Places each landmark that the editor asks for, until it asks for none of `pointsByKey`. */
export async function placeLandmarks(page, pointsByKey, input = "mouse") {
  const prompt = getPrompt(page);
  for (;;) {
    const name = await prompt.textContent();
    const key = Object.keys(pointsByKey).find((candidate) => getLandmarkName(candidate) === name);
    if (!key) return;
    await tapImagePoint(page, pointsByKey[key], input);
    await expect(prompt).not.toHaveText(name);
  }
}

export function selectTool(page, name) {
  return page.getByRole("tab", { name, exact: true }).click();
}

export function getLiveValues(page) {
  return page.getByRole("group", { name: "Live values" });
}

export async function expectPointAt(page, label, { x, y }, tolerancePx = 1) {
  await expect
    .poll(async () => {
      const position = await readPointPosition(page, label);
      return Math.hypot(position.x - x, position.y - y);
    }, `distance of "${label}" from (${x}, ${y})`)
    .toBeLessThan(tolerancePx);
}

/**
 * Opens the editor on a draft that has one sample photo, with its true landmarks unless `photo`
 * overrides them. Other `options` go to `storeSampleSession`.
 */
export async function openEditor(page, { view = "front", photo, query = "", ...options } = {}) {
  const session = await seedStorage(page, async (services) =>
    storeSampleSession(services, (await storeSubject(services)).id, {
      status: "draft",
      slotIds: [view],
      editSession(draft) {
        draft.skippedTaskIds = [];
        Object.assign(draft.photos[0], photo);
      },
      ...options,
    }),
  );
  await page.goto(`/sessions/${session.id}/photos/${session.photos[0].id}${query}`);
}
