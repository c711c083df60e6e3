import { storeSampleSession, storeSubject } from "../support/builders";
import {
  addSubject,
  getVisibleText,
  importFile,
  launchAndAccept,
  pressButton,
  startTest,
} from "./support/actions";
import { getSamplePath } from "../support/samples";
import { readBrowserStorage, seedStorage } from "./support/browser-storage";
import { expect, test } from "./support/test";

const getSubjectRow = (scope, name) => scope.getByRole("button", { name: new RegExp(`^${name}`) });

test("acceptance 2: a person appears on Home, and is deleted with their sessions", async ({
  page,
}) => {
  await launchAndAccept(page);
  await addSubject(page, { name: "Test A", height: "170" });
  await startTest(page, "Knee alignment");
  await importFile(page, getSamplePath("front"));
  await page.waitForURL(/photos/);
  await page.goto("/");

  await getSubjectRow(page, "Test A").click();
  await expect(page.getByRole("button", { name: /^Knee alignment/ })).toBeVisible();
  await pressButton(page, "Edit person");
  await pressButton(page, "Delete person");
  await pressButton(page, "Delete");

  await expect(page.getByRole("heading", { name: "Add your first person" })).toBeVisible();
  const { records, filePaths } = await readBrowserStorage(page);
  expect(Object.keys(records).filter((key) => /^(subject|session|timeline)\//.test(key))).toEqual(
    [],
  );
  expect(filePaths).toEqual([]);
});

test("a height typed with a decimal comma is shown in either unit system", async ({ page }) => {
  await launchAndAccept(page);
  await addSubject(page, { height: " 170,5", submitLabel: "Save" });
  await expect(getVisibleText(page, "170.5 cm")).toBeVisible();

  await pressButton(page, "Back");
  await pressButton(page, "Settings");
  await page.getByRole("radio", { name: /^Imperial/ }).click();
  await pressButton(page, "Home");
  await getSubjectRow(page, "Test A").click();
  await expect(getVisibleText(page, "5 ft 7 in")).toBeVisible();
});

test("an invalid height is explained, and the typed name stays", async ({ page }) => {
  await launchAndAccept(page);
  await addSubject(page, { height: "1,70" });
  await expect(page.getByRole("alert")).toHaveText("Enter centimetres, from 50 to 250.");
  await expect(page.getByRole("textbox", { name: "Name or alias" })).toHaveValue("Test A");
});

test("Back asks before it discards a form", async ({ page }) => {
  await launchAndAccept(page);
  await pressButton(page, "New person");
  await page.getByRole("textbox", { name: "Notes" }).fill("Desk job");
  await pressButton(page, "Back");
  await pressButton(page, "Keep editing");
  await expect(page.getByRole("textbox", { name: "Notes" })).toHaveValue("Desk job");
});

test("Assess finds a person from another tab", async ({ page }) => {
  await seedStorage(page, (services) =>
    Promise.all(["Test A", "Test B"].map((name) => storeSubject(services, { name }))),
  );
  await page.goto("/settings");
  await pressButton(page, "Assess");
  await page.getByRole("searchbox", { name: "Search people" }).fill("b");
  await expect(getSubjectRow(page, "Test")).toHaveCount(1);
  await getSubjectRow(page, "Test B").click();
  await expect(page.getByRole("heading", { name: "New assessment" })).toBeVisible();
});

test("an archived person moves to the archived list", async ({ page }) => {
  const subject = await seedStorage(page, storeSubject);
  await page.goto(`/edit-person/${subject.id}`);
  await pressButton(page, "Archive person");
  await pressButton(page, "Back");
  await expect(page.getByText("Everyone is archived.")).toBeVisible();
  await page.getByRole("radio", { name: "Archived" }).click();
  await expect(getSubjectRow(page, "Test A")).toBeVisible();
});

test("a consent date is recorded", async ({ page }) => {
  const subject = await seedStorage(page, storeSubject);
  await page.goto(`/edit-person/${subject.id}`);
  await page.getByRole("switch", { name: /^Consent/ }).click();
  await page.getByLabel("Consent date").fill("2026-03-02");
  await pressButton(page, "Save");
  await expect(getVisibleText(page, "2 Mar 2026")).toBeVisible();
});

test("two tabs that edit one person keep both changes", async ({ page, context }) => {
  const subject = await seedStorage(page, storeSubject);
  const secondPage = await context.newPage();
  for (const tab of [page, secondPage]) await tab.goto(`/edit-person/${subject.id}`);
  await secondPage.getByRole("textbox", { name: "Birth year" }).fill("1980");
  await page.getByRole("textbox", { name: "Notes" }).fill("Desk job");
  await pressButton(page, "Save");
  await page.waitForURL(/people/);
  await pressButton(secondPage, "Save");
  await expect(secondPage.getByRole("main")).toContainText(/1980.*Desk job/);
});

test("an unreadable assessment is reported on Home", async ({ page }) => {
  const session = await seedStorage(page, async (services) => {
    const stored = await storeSampleSession(services, (await storeSubject(services)).id, {
      step: "knee",
    });
    services.device.keyValueStore.entries.set(`session/${stored.id}`, "{");
    return stored;
  });
  await page.goto(`/sessions/${session.id}`);
  await pressButton(page, "Back");
  await expect(page.getByRole("alert")).toContainText("could not read 1 record");
  await expect(getSubjectRow(page, "Test A")).toBeVisible();
});
