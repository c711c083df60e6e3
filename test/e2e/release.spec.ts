import { readFileSync } from "node:fs";
import { measureFirstScreenKb } from "../../bench/support/release-app";
import { getSamplePath, readSampleTruth } from "../support/samples";
import { addSubject, importFile, pressButton, saveAssessment, startTest } from "./support/actions";
import { downloadBackup } from "./support/backups";
import { seedStorage } from "./support/browser-storage";
import { confirmPlumbLine, placeLandmarks } from "./support/editor";
import { expect, test } from "./support/test";

test.use({ entry: "release" });

async function installAndGoOffline(page, settings = {}) {
  await seedStorage(page, ({ storage }) => storage.settings.update(settings));
  await page.goto("/");
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.reload();
}

test("acceptance 11: a full assessment is saved with the network off", async ({ page }) => {
  await installAndGoOffline(page);
  await addSubject(page);
  await startTest(page, "Four-view analysis");
  for (const view of ["front", "right", "back", "left"]) {
    await importFile(page, getSamplePath(view));
    await confirmPlumbLine(page);
    await placeLandmarks(page, readSampleTruth(view).landmarks, "touch");
    await pressButton(page, view === "left" ? "Results" : "Next");
  }
  await saveAssessment(page);

  await page.reload();
  await expect(
    page.getByRole("button", { name: /^Four-view analysis.*out of range/ }),
  ).toBeVisible();
});

for (const [modeName, variant] of [
  ["Auto-position", "plain"],
  ["Green markers", "stickers"],
]) {
  test(`${modeName} works with the network off`, async ({ page }) => {
    await installAndGoOffline(page, { proActive: true });
    await addSubject(page);
    await startTest(page, "Knee alignment", modeName);
    await importFile(page, getSamplePath("front", variant));
    await confirmPlumbLine(page);
    await pressButton(page, "Results");
    await expect(page.getByRole("region", { name: "Summary" })).toContainText("Knee varus");
  });
}

test("a backup is created with the network off", async ({ page }) => {
  await installAndGoOffline(page);
  await pressButton(page, "Settings");
  expect(
    readFileSync(await downloadBackup(page, "offline password"))
      .subarray(0, 2)
      .toString(),
  ).toBe("PK");
});

test("the release can be installed", async ({ page, context }) => {
  await page.goto("/");
  const client = await context.newCDPSession(page);
  const { installabilityErrors } = await client.send("Page.getInstallabilityErrors");
  // A test's browser context is always incognito.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
});

test("the release's policy names no other origin", async ({ page }) => {
  await page.goto("/");
  const policy = await page
    .locator("meta[http-equiv=Content-Security-Policy]")
    .getAttribute("content");
  expect(policy).toContain("default-src 'self' blob: data:;");
  expect(policy).not.toMatch(/https?:|\*/);
});

test("the first screen loads at most 450 kB of gzipped JavaScript", async ({ page }) => {
  await seedStorage(page);
  expect(await measureFirstScreenKb(page)).toBeLessThanOrEqual(450);
});
