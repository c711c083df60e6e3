import { readFileSync } from "node:fs";
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from "@zip.js/zip.js";
import sharp from "sharp";
import { storeSampleSession, storeSubject } from "../support/builders";
import { readSampleTruth } from "../support/samples";
import { pressButton } from "./support/actions";
import { checkBackup, downloadBackup } from "./support/backups";
import { readBrowserStorage, seedStorage } from "./support/browser-storage";
import { expect, test } from "./support/test";

const PASSWORD = "correct hörse";

let backupPath;

test.beforeEach(async ({ page }) => {
  await seedStorage(page, async (services) =>
    storeSampleSession(services, (await storeSubject(services)).id, { slotIds: ["front"] }),
  );
  await page.goto("/settings");
  backupPath = await downloadBackup(page, PASSWORD);
});

const readEntries = () =>
  new ZipReader(new Uint8ArrayReader(new Uint8Array(readFileSync(backupPath)))).getEntries();

async function eraseEverything(page) {
  await pressButton(page, "Erase everything");
  await pressButton(page, "Erase for good");
  await expect(page.getByRole("heading", { name: "Welcome to Aplomb" })).toBeVisible();
}

test("every entry of a backup is encrypted with AES-256", async () => {
  expect((await readEntries()).map((entry) => entry.extraFieldAES.strength)).toEqual([3, 3, 3]);
});

test("the face is covered in a backup's picture", async () => {
  const entry = (await readEntries()).find(({ filename }) => filename.endsWith(".jpg"));
  const jpeg = await entry.getData(new Uint8ArrayWriter(), { password: PASSWORD });
  const { x, y } = readSampleTruth("front").landmarks.eye_R;
  const facePixels = await sharp(jpeg)
    .extract({ left: Math.round(x) - 30, top: Math.round(y) - 50, width: 120, height: 170 })
    .greyscale()
    .raw()
    .toBuffer();
  expect(Math.max(...facePixels) - Math.min(...facePixels)).toBeLessThan(4);
});

test("Settings shows the date of the last backup", async ({ page }) => {
  await expect(
    page.getByRole("button", { name: /^Back up Last backup \d+ \w+ \d{4}/ }),
  ).toBeVisible();
});

test("erasing everything leaves no record, file or export", async ({ page }) => {
  await eraseEverything(page);
  const { records, filePaths } = await readBrowserStorage(page);
  expect([...Object.keys(records), ...filePaths]).toEqual(["journal"]);
});

test("a backup brings an erased caseload back", async ({ page }) => {
  await eraseEverything(page);
  await pressButton(page, "Accept and continue");
  await checkBackup(page, backupPath, PASSWORD);
  await expect(page.getByRole("listitem")).toHaveText([
    /People1/,
    /Assessments1/,
    /masked1/,
    /analyses0/,
  ]);
  await pressButton(page, "Restore");
  await pressButton(page, "Home");
  await page.getByRole("button", { name: /^Test A/ }).click();
  await expect(
    page.getByRole("button", { name: /^Four-view analysis.*4 out of range/ }),
  ).toBeVisible();
});

test("a wrong password is refused", async ({ page }) => {
  await checkBackup(page, backupPath, "another password");
  await expect(page.getByRole("alert")).toHaveText("That password is wrong.");
});

test("a backup with one flipped bit is refused as damaged", async ({ page }) => {
  const buffer = readFileSync(backupPath);
  buffer[Math.floor(buffer.length / 2)] ^= 1;
  await checkBackup(page, { name: "backup.zip", mimeType: "application/zip", buffer }, PASSWORD);
  await expect(page.getByRole("alert")).toHaveText(/damaged or incomplete/);
});
