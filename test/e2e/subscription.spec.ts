import { storeSampleSession, storeSubject } from "../support/builders";
import { getButton, getVisibleText, pressButton, startTest } from "./support/actions";
import { seedStorage, waitForStorageIdle } from "./support/browser-storage";
import { expect, test } from "./support/test";

const getPaywallHeading = (page) => page.getByRole("heading", { name: "Aplomb Pro" });

async function openPaywallFromTrunkIndices(page, query = "") {
  const subject = await seedStorage(page, storeSubject);
  await page.goto(`/people/${subject.id}/assess${query}`);
  await page.getByRole("radio", { name: /^Trunk indices/ }).click();
}

async function openWithLapsedPro(page, getPath) {
  const session = await seedStorage(page, async (services) =>
    storeSampleSession(services, (await storeSubject(services)).id, { step: "trunk_indices" }),
  );
  await page.goto(`${getPath(session)}?billing=lapsed`);
}

test("after buying, the user continues where they were going", async ({ page }) => {
  await openPaywallFromTrunkIndices(page);
  await pressButton(page, "Subscribe");
  await expect(getButton(page, "Start: Trunk indices")).toBeEnabled();
});

test("Pro survives a reload", async ({ page }) => {
  await openPaywallFromTrunkIndices(page);
  await pressButton(page, "Subscribe");
  await expect(getPaywallHeading(page)).toBeHidden();
  await page.goto("/settings");
  await expect(page.getByRole("button", { name: /^Aplomb Pro Active until/ })).toBeVisible();
});

test("the last test and mode are remembered", async ({ page }) => {
  const subject = await seedStorage(page, storeSubject);
  await page.goto(`/people/${subject.id}/assess?billing=active`);
  await startTest(page, "Symmetry", "Green markers");
  await waitForStorageIdle(page);
  await page.goto(`/people/${subject.id}/assess`);
  await expect(page.getByRole("radio", { checked: true })).toHaveText([
    "Green markers",
    /^Symmetry/,
  ]);
});

test("the wait for a slow store can be cancelled", async ({ page }) => {
  await openPaywallFromTrunkIndices(page, "?billing=slow");
  await pressButton(page, "Subscribe");
  await expect(page.getByRole("progressbar", { name: "Waiting for the store" })).toBeVisible();
  await pressButton(page, "Cancel");
  await expect(getButton(page, "Subscribe")).toBeEnabled();
});

test("a failing store is reported", async ({ page }) => {
  await openPaywallFromTrunkIndices(page, "?billing=failing");
  await expect(page.getByRole("alert")).toHaveText("Store unavailable, try later");
});

test("restoring without a purchase says so", async ({ page }) => {
  await openPaywallFromTrunkIndices(page);
  await pressButton(page, "Restore purchases");
  await expect(page.getByText("The store has no subscription to restore.")).toBeVisible();
});

test("an unreachable store leaves Pro active until it expires", async ({ page }) => {
  await seedStorage(page, ({ storage }) =>
    storage.settings.update({ proActive: true, proExpiresAt: "2999-06-15T12:00:00.000Z" }),
  );
  await page.goto("/settings?billing=failing");
  await expect(page.getByText("Active until 15 Jun 2999")).toBeVisible();
});

test("after a lapse, a direct link to a Pro tool shows the paywall", async ({ page }) => {
  await openWithLapsedPro(page, ({ id }) => `/sessions/${id}/capture/front`);
  await expect(getPaywallHeading(page)).toBeVisible();
});

test("after a lapse, past results stay readable", async ({ page }) => {
  await openWithLapsedPro(page, ({ id }) => `/sessions/${id}`);
  await expect(getVisibleText(page, "Front trunk index (ATSI)").first()).toBeVisible();
});

test.describe("in the release", () => {
  test.use({ entry: "release" });

  test("there is no store, whatever the address says", async ({ page }) => {
    await openPaywallFromTrunkIndices(page, "?billing=active");
    await expect(page.getByRole("alert")).toHaveText("Store unavailable, try later");
  });
});
