import AxeBuilder from "@axe-core/playwright";
import { STARTER_PROTOCOLS } from "../../src/features/protocols/domain/starter-protocols";
import { createSession, planProtocol } from "../../src/features/sessions/domain/create-session";
import { buildSession, storeSampleSession, storeSubject } from "../support/builders";
import { pressButton } from "./support/actions";
import { seedStorage } from "./support/browser-storage";
import { expect, test } from "./support/test";

const MIN_TARGET_PX = 44;

const CONFIGURATIONS = [
  { theme: 1, viewport: { width: 390, height: 844 } },
  { theme: 2, viewport: { width: 1024, height: 768 } },
  { theme: 3, viewport: { width: 320, height: 568 } },
  { theme: 4, viewport: { width: 390, height: 844 } },
];

/** Stores a caseload and returns the path of every screen. */
async function seedScreens(services) {
  const { sessions } = services.storage;
  const { id: subjectId } = await storeSubject(services, {
    name: "A client with a rather long double-barrelled alias",
  });
  await storeSampleSession(services, subjectId, { date: "2026-06-01T09:00:00.000Z" });
  const { id, photos } = await storeSampleSession(services, subjectId);
  const [protocol] = STARTER_PROTOCOLS;
  const protocolSession = await sessions.save(
    createSession(subjectId, planProtocol(protocol), "manual"),
  );
  const videoSession = await sessions.save(buildSession("video", { subjectId }));
  return [
    ...["", "exercises", "exercises/cat-cow", "tools", "settings", "guide", "pro", "branding"],
    ...["backup", "restore", "legal", "credits"].map((name) => `settings/${name}`),
    ...["", "/assess", "/routine", "/compare"].map((suffix) => `people/${subjectId}${suffix}`),
    ...["", "/report", "/capture/front", `/photos/${photos[0].id}`].map(
      (suffix) => `sessions/${id}${suffix}`,
    ),
    ...[`edit-person/${subjectId}`, "edit-survey", `edit-protocol/${protocol.id}`, "export"],
    `sessions/${protocolSession.id}/steps`,
    `sessions/${videoSession.id}/videos/${videoSession.steps[0].id}`,
  ];
}

function listSmallTargets(page) {
  const targets = page.locator(
    "button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]",
  );
  return targets
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((element) => `Small target: ${element.ariaLabel ?? element.textContent}`),
      MIN_TARGET_PX,
    );
}

async function listAccessibilityFaults(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return [
    ...violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    ...(await listSmallTargets(page)),
  ];
}

test.use({ permissions: ["camera"] });

test("onboarding is accessible", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("heading", { level: 1 }).waitFor();
  expect(await listAccessibilityFaults(page)).toEqual([]);
});

test("the tabs and the person picker stay accessible after navigation", async ({ page }) => {
  await seedStorage(page, storeSubject);
  await page.goto("/");
  for (const name of ["Tools", "Settings", "Home", "Assess"]) {
    await pressButton(page, name);
    await page.waitForLoadState("networkidle");
    await page.getByRole("heading", { level: 1 }).last().waitFor();
    expect.soft(await listAccessibilityFaults(page), name).toEqual([]);
  }
});

test("the space bar selects a choice", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("radio", { name: "Fern" }).press("Space");
  await expect(page.getByRole("radio", { name: "Fern" })).toBeChecked();
});

for (const { theme, viewport } of CONFIGURATIONS) {
  test(`every screen is accessible in theme ${theme} at ${viewport.width} px`, async ({ page }) => {
    test.slow();
    await page.setViewportSize(viewport);
    const paths = await seedStorage(page, async (services) => {
      await services.storage.settings.update({ theme });
      return seedScreens(services);
    });
    for (const path of paths) {
      await page.goto(`/${path}?billing=active`, { waitUntil: "networkidle" });
      await page.getByRole("heading", { level: 1 }).first().waitFor();
      expect.soft(await listAccessibilityFaults(page), `/${path}`).toEqual([]);
    }
  });
}
