import { createMemoryServices } from "../../support/builders";

const BLANK_PATH = "/blank-page";
const BLANK_HTML = '<link rel="icon" href="data:,">';

async function writeBrowserStorage({ records, files }) {
  const openRequest = indexedDB.open("aplomb", 1);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore("entries");
  await new Promise((resolve) => (openRequest.onsuccess = resolve));
  const transaction = openRequest.result.transaction("entries", "readwrite");
  for (const [key, text] of records) transaction.objectStore("entries").put(text, key);
  await new Promise((resolve) => (transaction.oncomplete = resolve));
  openRequest.result.close();

  for (const [path, base64] of files) {
    const segments = ["files", ...path.split("/")];
    const fileName = segments.pop();
    let directory = await navigator.storage.getDirectory();
    for (const name of segments)
      directory = await directory.getDirectoryHandle(name, { create: true });
    const writable = await (
      await directory.getFileHandle(fileName, { create: true })
    ).createWritable();
    await writable.write(await (await fetch(`data:;base64,${base64}`)).blob());
    await writable.close();
  }
}

/** Copies the records and files of an in-memory device into the browser. */
export async function copyDeviceToBrowser(page, { keyValueStore, files }) {
  await page.route(`**${BLANK_PATH}`, (route) =>
    route.fulfill({ contentType: "text/html", body: BLANK_HTML }),
  );
  await page.goto(BLANK_PATH);
  await page.unroute(`**${BLANK_PATH}`);
  await page.evaluate(writeBrowserStorage, {
    records: [...keyValueStore.entries],
    files: [...files.entries].map(([path, bytes]) => [path, Buffer.from(bytes).toString("base64")]),
  });
}

/**
 * Prepares the browser's storage before the app is opened, with the disclaimer accepted.
 * `populate` receives `{ storage, device }`, and its result is returned.
 */
export async function seedStorage(page, populate) {
  const services = createMemoryServices();
  await services.storage.settings.update({ disclaimerAccepted: true, guideOffered: true });
  const result = await populate?.(services);
  await copyDeviceToBrowser(page, services.device);
  return result;
}

/** Returns every stored record's text by key, and the path of every file, the cache included. */
export function readBrowserStorage(page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open("aplomb"));
    const store = database.transaction("entries").objectStore("entries");
    const [keys, texts] = await Promise.all([store.getAllKeys(), store.getAll()].map(getResult));
    database.close();

    const filePaths = [];
    async function collectFiles(directory, prefix) {
      for await (const [name, handle] of directory) {
        if (handle.kind === "file") filePaths.push(prefix + name);
        else await collectFiles(handle, `${prefix}${name}/`);
      }
    }
    await collectFiles(await navigator.storage.getDirectory(), "");
    return {
      records: Object.fromEntries(keys.map((key, index) => [key, texts[index]])),
      filePaths,
    };
  });
}
