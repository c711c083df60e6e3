import { expect } from "@playwright/test";
import { getLandmarkName } from "../../../src/core/measure/landmarks";
import { pressButton } from "./actions";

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

/** Places each landmark that the editor asks for, until it asks for none of `pointsByKey`. */
export async function placeLandmarks(page, pointsByKey, input = "mouse") {
  const prompt = page.getByRole("region", { name: "Points" }).getByRole("heading");
  for (;;) {
    const name = await prompt.textContent();
    const key = Object.keys(pointsByKey).find((candidate) => getLandmarkName(candidate) === name);
    if (!key) return;
    await tapImagePoint(page, pointsByKey[key], input);
    await expect(prompt).not.toHaveText(name);
  }
}
