import AxeBuilder from "@axe-core/playwright";
import { addSubject, getVisibleText, launchAndAccept, pressButton } from "./support/actions";
import { seedStorage } from "./support/browser-storage";
import { expect, test } from "./support/test";

test("the guide is offered before the first capture only", async ({ page }) => {
  await launchAndAccept(page);
  await addSubject(page);
  const guideOffer = page.getByRole("button", { name: /^First time/ });

  await guideOffer.click();
  for (const name of [/the room/, /the camera/, /^Dress/, /^Stand/, /the landmarks/]) {
    await expect(page.getByRole("heading", { name })).toBeVisible();
    await pressButton(page, "Next");
  }
  await expect(page.getByRole("heading", { name: "Place the stickers" })).toBeVisible();
  await pressButton(page, "Done");
  await expect(page).not.toHaveURL(/guide/);
  await page.reload();

  await expect(page.getByRole("button", { name: /^Start/ })).toBeVisible();
  await expect(guideOffer).toBeHidden();
});

test("a landmark is chosen on the figure or with the buttons", async ({ page }) => {
  await seedStorage(page);
  await page.goto("/guide?topic=landmarks");
  await page.getByRole("radio", { name: "Back" }).click();
  const figure = page.getByRole("img", { name: /^Back view figure/ }).first();
  const { width, height } = await figure.boundingBox();

  await figure.click({ position: { x: 0.4 * width, y: 0.7 * height } });
  await expect(getVisibleText(page, "Left knee")).toBeVisible();
  await expect(getVisibleText(page, "The middle of the crease behind the knee.")).toBeVisible();

  await pressButton(page, "Next landmark");
  await expect(getVisibleText(page, "Right knee")).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});
