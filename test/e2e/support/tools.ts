import { storeSubject } from "../../support/builders";
import { parseCsv } from "../../support/csv";
import { pressButton } from "./actions";
import { seedStorage } from "./browser-storage";
import { downloadFiles } from "./downloads";

export function getField(scope, name) {
  return scope.getByRole("textbox", { name, exact: true });
}

/** Opens the Tools tab with Pro and one subject. `populate` receives the services and that subject. */
export async function openTools(page, populate) {
  await seedStorage(page, async (services) => {
    const subject = await storeSubject(services);
    await populate?.(services, subject);
  });
  await page.goto("/tools?billing=active");
}

/** From the Tools tab, starts the survey or protocol `name` in manual mode. */
export async function runTool(page, name) {
  await pressButton(page, `Run ${name}`);
  await page.getByRole("radio", { name: "Manual" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Test A" }).click();
}

/** On the export screen of photo sessions, downloads both files. Each is `{ name, bytes, rows }`. */
export async function downloadTables(page) {
  const files = await downloadFiles(page, () => pressButton(page, "Export CSV"), 2);
  const [measures, landmarks] = ["Aplomb measures", "Aplomb landmarks"]
    .map((prefix) => files.find(({ name }) => name.startsWith(prefix)))
    .map((file) => ({ ...file, rows: parseCsv(file.bytes) }));
  return { measures, landmarks };
}
