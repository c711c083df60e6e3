import { storeSampleSession, storeSubject } from "../../support/builders";
import { seedStorage } from "./browser-storage";

/**
 * Opens the results of a session of sample photos, and returns the session. `subject` and
 * `settings` override their defaults; other `options` go to `storeSampleSession`.
 */
export async function openResults(page, { subject, settings = {}, query = "", ...options } = {}) {
  const session = await seedStorage(page, async (services) => {
    await services.storage.settings.update(settings);
    return storeSampleSession(services, (await storeSubject(services, subject)).id, options);
  });
  await page.goto(`/sessions/${session.id}${query}`);
  return session;
}

export function getSummary(page) {
  return page.getByRole("region", { name: "Summary" });
}

export function getMeasureCard(page, title) {
  return page.getByRole("group", { name: title, exact: true });
}
