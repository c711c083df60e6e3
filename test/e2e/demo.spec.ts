import { getVisibleText, pressButton } from "./support/actions";
import { readBrowserStorage } from "./support/browser-storage";
import { expect, test } from "./support/test";

async function listStoredNames(page) {
  const { records, filePaths } = await readBrowserStorage(page);
  return [...Object.keys(records), ...filePaths]
    .filter((name) => /subject|session/.test(name))
    .sort();
}

test("?demo loads a caseload with history, and only once", async ({ page }) => {
  const people = page.getByRole("button", { name: /Demo [A-Z]/ });
  await page.goto("/?demo");
  await pressButton(page, "Accept and continue");
  await expect(people).toHaveCount(3);
  const storedNames = await listStoredNames(page);

  await page.goto("/?demo");
  await expect(people).toHaveCount(3);
  expect(await listStoredNames(page)).toEqual(storedNames);
  await expect(people.filter({ hasText: "Demo C" })).toContainText("Draft");

  await people.filter({ hasText: "Demo A" }).click();
  const legendItems = page.getByRole("list", { name: "Latest values" }).getByRole("listitem");
  await expect(legendItems).toHaveText([/Improved/, /Improved/]);
  await expect(getVisibleText(page, "3 exercises")).toBeVisible();

  await pressButton(page, "Back");
  await people.filter({ hasText: "Demo B" }).click();
  await page.getByRole("checkbox", { name: "brace off" }).click();
  await expect(legendItems).toHaveText([/brace off.*Within measurement error/]);
});
