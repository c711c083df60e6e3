// Every release must open these fixtures, whole. Never regenerate them.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { seedBrowser } from "../../dev/tools/seed-browser";
import { getButton, getVisibleText, launchAndAccept, pressButton } from "./support/actions";
import { checkBackup } from "./support/backups";
import { expect, test } from "./support/test";

const FIXTURE_DIRECTORY = path.join(__dirname, "../fixtures/format-1");

async function loadStoredCaseload(page) {
  const readFixture = (...segments) => readFileSync(path.join(FIXTURE_DIRECTORY, ...segments));
  const files = readdirSync(path.join(FIXTURE_DIRECTORY, "files"), { recursive: true })
    .filter((filePath) => path.extname(filePath))
    .map((filePath) => [filePath.replaceAll(path.sep, "/"), readFixture("files", filePath)]);
  await seedBrowser(page, Object.entries(JSON.parse(readFixture("records.json"))), files);
}

async function loadBackup(page) {
  await launchAndAccept(page);
  await pressButton(page, "Settings");
  await checkBackup(page, path.join(FIXTURE_DIRECTORY, "backup.zip"), "format one");
  await pressButton(page, "Restore");
  await page.getByText("Restored: 2 assessments").waitFor();
}

const pressRow = (page, name) => page.getByRole("button", { name: new RegExp(`^${name}`) }).click();

for (const [sourceName, loadFixture] of [
  ["stored caseload", loadStoredCaseload],
  ["backup", loadBackup],
]) {
  test.describe(`a format 1 ${sourceName}`, () => {
    test.beforeEach(async ({ page }) => {
      await loadFixture(page);
      await page.goto("/?billing=active");
    });

    test("has its person's details", async ({ page }) => {
      await pressRow(page, "Fixture A");
      await expect(page.getByRole("main")).toContainText(/154 cm.*1990.*4 Jan 2027.*Desk job/);
    });

    test("has its photo assessment", async ({ page }) => {
      await pressRow(page, "Fixture A");
      await pressRow(page, "Fixture protocol.*Pain: 3/10, Neck · brace off");
      await expect(page.getByRole("textbox", { name: "Conclusion" })).toHaveValue(
        "Review in six weeks.\nNeck angle 49.5°.",
      );
      // The ruler is 369.5 px long, and the 50 cm reference 521.1 px.
      await expect(getVisibleText(page, "35.5 cm").first()).toBeVisible();
      await page.getByRole("button", { name: /^Edit points/ }).click();
      await expect(page.getByRole("img", { name: "Photo being marked" })).toHaveJSProperty(
        "naturalWidth",
        1512,
      );
    });

    test("has its video analysis", async ({ page }) => {
      await pressRow(page, "Fixture A");
      await pressRow(page, "Video analysis");
      await expect(getVisibleText(page, "lost in 9 of 40 frames")).toBeVisible();
      await pressRow(page, "Result video");
      await expect(getButton(page, "Export MP4")).toBeEnabled();
    });

    test("has its survey and protocol", async ({ page }) => {
      await pressButton(page, "Tools");
      await expect(page.getByRole("main")).toContainText(
        /Fixture protocol.*Surveys.*Fixture survey/,
      );
    });

    test("has its branding", async ({ page }) => {
      await pressButton(page, "Settings");
      await pressRow(page, "Report branding");
      await expect(page.getByRole("textbox", { name: "Contact details" })).toHaveValue(
        "Example Clinic",
      );
    });
  });
}
