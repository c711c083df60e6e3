import { storeSampleSession, storeSubject } from "../../support/builders";
import { seedStorage } from "./browser-storage";

/**
 * Opens the results of a session of sample photos. `subject` and `settings` override their defaults,
 * `photoBytes` replaces every photo's file, and other `options` go to `storeSampleSession`.
 */
export async function openResults(
  page,
  { subject, settings = {}, photoBytes, query = "", ...options } = {},
) {
  const sessionId = await seedStorage(page, async (services) => {
    await services.storage.settings.update(settings);
    const { id: subjectId } = await storeSubject(services, subject);
    const { id, photos } = await storeSampleSession(services, subjectId, options);
    if (photoBytes) {
      await Promise.all(photos.map(({ uri }) => services.device.files.write(uri, photoBytes)));
    }
    return id;
  });
  await page.goto(`/sessions/${sessionId}${query}`);
}

export function getSummary(page) {
  return page.getByRole("region", { name: "Summary" });
}

export function getMeasureCard(page, title) {
  return page.getByRole("group", { name: title, exact: true });
}
