import { getButton, launchAndAccept, pressButton } from "./support/actions";
import { waitForStorageIdle } from "./support/browser-storage";
import { expect, test } from "./support/test";

test("acceptance 1: the disclaimer blocks entry, then Home is empty", async ({ page }) => {
  await page.goto("/");
  await expect(page.getByText("must be confirmed by a doctor")).toBeVisible();
  await expect(getButton(page, "Assess")).toBeHidden();

  await pressButton(page, "Accept and continue");
  await expect(page.getByRole("heading", { name: "Add your first person" })).toBeVisible();
});

test("a direct link waits for the disclaimer", async ({ page }) => {
  const nameField = page.getByRole("textbox", { name: "Name or alias" });
  await page.goto("/edit-person");
  await expect(getButton(page, "Accept and continue")).toBeVisible();
  await expect(nameField).toBeHidden();

  await pressButton(page, "Accept and continue");
  await expect(nameField).toBeVisible();
});

test("acceptance 12: theme 3 persists after a restart", async ({ page }) => {
  await launchAndAccept(page);
  await pressButton(page, "Settings");
  await page.getByRole("radio", { name: "Clay" }).click();
  await waitForStorageIdle(page);

  await page.reload();
  await expect(page.getByRole("radio", { name: "Clay" })).toBeChecked();
  await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(253, 245, 238)");
});
