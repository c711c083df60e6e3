import type { Page } from "@playwright/test";

const BLANK_PATH = "/blank-page";
const BLANK_HTML = '<link rel="icon" href="data:,">';
const BATCH_SIZE = 1000;

type Entries<Value> = readonly (readonly [string, Value])[];

async function writeRecords(records: Entries<string>): Promise<void> {
  const openRequest = indexedDB.open("aplomb", 1);
  openRequest.addEventListener("upgradeneeded", () =>
    openRequest.result.createObjectStore("entries"),
  );
  await new Promise((resolve) => (openRequest.onsuccess = resolve));
  const transaction = openRequest.result.transaction("entries", "readwrite");
  for (const [key, text] of records) transaction.objectStore("entries").put(text, key);
  await new Promise((resolve) => (transaction.oncomplete = resolve));
  openRequest.result.close();
}

async function writeFile({ path, base64 }: { path: string; base64: string }): Promise<void> {
  let directory = await navigator.storage.getDirectory();
  for (const name of ["files", ...path.split("/").slice(0, -1)]) {
    directory = await directory.getDirectoryHandle(name, { create: true });
  }
  const file = await directory.getFileHandle(path.slice(path.lastIndexOf("/") + 1), {
    create: true,
  });
  await (await fetch(`data:;base64,${base64}`)).body?.pipeTo(await file.createWritable());
}

/** Writes records and files straight into the app's browser storage, before the app is opened. */
export async function seedBrowser(
  page: Page,
  records: Entries<string>,
  files: Entries<Uint8Array>,
): Promise<void> {
  await page.route(`**${BLANK_PATH}`, (route) =>
    route.fulfill({ contentType: "text/html", body: BLANK_HTML }),
  );
  await page.goto(BLANK_PATH);
  await page.unroute(`**${BLANK_PATH}`);
  for (let index = 0; index < records.length; index += BATCH_SIZE) {
    await page.evaluate(writeRecords, records.slice(index, index + BATCH_SIZE));
  }
  for (const [path, bytes] of files) {
    await page.evaluate(writeFile, { path, base64: Buffer.from(bytes).toString("base64") });
  }
}
