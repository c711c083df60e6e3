import { storeSampleSession, storeSubject } from "../support/builders";
import { pressButton } from "./support/actions";
import { seedStorage } from "./support/browser-storage";
import { expect, test } from "./support/test";
import { downloadTables, getField } from "./support/tools";

function seedSessions(page, { name = "Test A", earlierVisit } = {}) {
  return seedStorage(page, async (services) => {
    const { id } = await storeSubject(services, { name });
    if (earlierVisit) await storeSampleSession(services, id, { step: "bend", visit: earlierVisit });
    return storeSampleSession(services, id, { step: "knee" });
  });
}

test("without Pro, links to the Pro tools open the paywall", async ({ page }) => {
  const { id, photos } = await seedSessions(page);
  const sessionPaths = [`/sessions/${id}/steps`, `/sessions/${id}/goniometer/${photos[0].id}`];
  for (const path of ["/edit-survey", "/edit-protocol", ...sessionPaths]) {
    await page.goto(path);
    await expect(page.getByRole("heading", { name: "Aplomb Pro" })).toBeVisible();
  }
});

test("a free user exports everyone, with a formula-like name as text or as a code", async ({
  page,
}) => {
  await seedSessions(page, { name: "=1+1" });
  await page.goto("/tools");
  await page.getByRole("button", { name: "Export data" }).click();
  expect((await downloadTables(page)).measures.rows[0].person).toBe("'=1+1");

  await page.getByRole("switch", { name: "Replace names with codes" }).click();
  for (const { name, bytes, rows } of Object.values(await downloadTables(page))) {
    expect(rows[0].person).toMatch(/^P-/);
    expect(`${name} ${bytes}`).not.toContain("1+1");
  }
});

test("visit details reach the timeline and the CSV", async ({ page }) => {
  const earlierVisit = { examiner: "Examiner B", painArea: "", tags: ["barefoot"] };
  const session = await seedSessions(page, { earlierVisit });
  await page.goto(`/sessions/${session.id}`);
  await page.getByRole("button", { name: "Visit details" }).click();
  await page.getByLabel("Date of visit").fill("2024-02-29");
  await page.getByRole("checkbox", { name: "Examiner B" }).click();
  await page.getByRole("radio", { name: "4", exact: true }).click();
  await getField(page, "Pain area").fill(" left  knee ");
  await getField(page, "Tags").fill("Brace On");
  await page.getByRole("checkbox", { name: "barefoot" }).click();
  await pressButton(page, "Save");

  const details =
    "29 Feb 2024 · Examiner: Examiner B · Pain: 4/10, left knee · brace on · barefoot";
  await page.getByRole("button", { name: details }).click();
  await page.getByRole("button", { name: "Export data (CSV)" }).click();
  expect((await downloadTables(page)).measures.rows[0]).toMatchObject({
    date: "2024-02-29",
    examiner: "Examiner B",
    pain_score: "4",
    pain_area: "left knee",
    tags: "brace on, barefoot",
  });
});
