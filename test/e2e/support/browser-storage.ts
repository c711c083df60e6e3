import { seedBrowser } from "../../../dev/tools/seed-browser";
import { createMemoryServices } from "../../support/builders";

/**
 * Prepares the browser's storage before the app is opened, with the disclaimer accepted.
 * `populate` receives `{ storage, device }`, and its result is returned.
 */
export async function seedStorage(page, populate) {
  const services = createMemoryServices();
  await services.storage.settings.update({ disclaimerAccepted: true, guideOffered: true });
  const result = await populate?.(services);
  const { keyValueStore, files } = services.device;
  await seedBrowser(page, [...keyValueStore.entries], [...files.entries]);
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

/** Resolves once every write that the app has started is committed. */
export function waitForStorageIdle(page) {
  return page.evaluate(() => navigator.locks.request("aplomb-write", () => undefined));
}

/** Makes writes of records or of files fail as on a full device. Returns a function that undoes it. */
export async function simulateFullDevice(page, storeName) {
  const restoreHandle = await page.evaluateHandle((name) => {
    const [prototype, methodName] =
      name === "records"
        ? [IDBObjectStore.prototype, "put"]
        : [FileSystemFileHandle.prototype, "createWritable"];
    const originalMethod = prototype[methodName];
    prototype[methodName] = () => {
      throw new DOMException("", "QuotaExceededError");
    };
    return () => void (prototype[methodName] = originalMethod);
  }, storeName);
  return () => restoreHandle.evaluate((restoreMethod) => restoreMethod());
}

export async function readStoredFile(page, path) {
  const bytes = await page.evaluate(
    async (segments) => {
      const fileName = segments.pop();
      let directory = await navigator.storage.getDirectory();
      for (const name of segments) directory = await directory.getDirectoryHandle(name);
      const file = await (await directory.getFileHandle(fileName)).getFile();
      return new Uint8Array(await file.arrayBuffer());
    },
    ["files", ...path.split("/")],
  );
  return Buffer.from(bytes);
}
