import { importFile, pressButton } from "./actions";

/** From Settings, creates a backup and returns the path of the download. */
export async function downloadBackup(page, password) {
  await page.getByRole("button", { name: /^Back up/ }).click();
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByLabel("Repeat password").fill(password);
  const download = page.waitForEvent("download");
  await pressButton(page, "Create backup");
  return (await download).path();
}

/** From Settings, opens a backup up to the screen that shows its contents. */
export async function checkBackup(page, backupPath, password) {
  await pressButton(page, "Restore a backup");
  await importFile(page, backupPath, "Choose backup file");
  await page.getByLabel("Password").fill(password);
  await pressButton(page, "Check backup");
}
