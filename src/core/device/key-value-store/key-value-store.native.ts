import { splitIntoBatches } from "../../batches";
import { createLocks } from "../locks/locks.native";
import type { KeyValueStore } from "../types";

/** async-storage binds each key of a call to an SQLite variable. Android 11 allows 999. */
const MAX_KEYS_PER_CALL = 999;

/** Holds "writing" or "committed" while entries exist under `STAGED_PREFIX`. */
const STAGING_STATUS_KEY = "staging-status";
const STAGED_PREFIX = "staged/";

/** The last write commits all of `entries`. */
async function stageEntries(store: KeyValueStore, entries: Record<string, string>): Promise<void> {
  await store.setMany({ [STAGING_STATUS_KEY]: "writing" });
  for (const batch of splitIntoBatches(Object.entries(entries), MAX_KEYS_PER_CALL)) {
    await store.setMany(
      Object.fromEntries(batch.map(([key, text]) => [STAGED_PREFIX + key, text])),
    );
  }
  await store.setMany({ [STAGING_STATUS_KEY]: "committed" });
}

async function copyStagedEntries(store: KeyValueStore, stagedKeys: string[]): Promise<void> {
  const texts = await store.getMany(stagedKeys);
  const entries = stagedKeys.map((key) => [key.slice(STAGED_PREFIX.length), texts[key] ?? ""]);
  await store.setMany(Object.fromEntries(entries));
}

/** Applies committed entries and discards others. Can be repeated after an interruption. */
async function settleStagedEntries(store: KeyValueStore): Promise<void> {
  const status = (await store.getMany([STAGING_STATUS_KEY]))[STAGING_STATUS_KEY];
  if (!status) return;
  const stagedKeys = (await store.getAllKeys()).filter((key) => key.startsWith(STAGED_PREFIX));
  for (const batch of splitIntoBatches(stagedKeys, MAX_KEYS_PER_CALL)) {
    if (status === "committed") await copyStagedEntries(store, batch);
    await store.removeMany(batch);
  }
  await store.removeMany([STAGING_STATUS_KEY]);
}

/** Lets `store` take any number of keys in a call. `setMany` stays atomic. */
export function createBatchingStore(store: KeyValueStore): KeyValueStore {
  const locks = createLocks();
  let isSettled = false;

  function runSettled<T>(operation: () => Promise<T>): Promise<T> {
    return locks.runExclusively(async () => {
      if (!isSettled) await settleStagedEntries(store);
      isSettled = true;
      return operation();
    });
  }

  return {
    getAllKeys: () => runSettled(() => store.getAllKeys()),
    getMany: (keys) =>
      runSettled(async () => {
        const texts: Record<string, string | null> = {};
        for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
          Object.assign(texts, await store.getMany(batch));
        }
        return texts;
      }),
    setMany: (entries) =>
      runSettled(() => {
        if (Object.keys(entries).length <= MAX_KEYS_PER_CALL) return store.setMany(entries);
        isSettled = false;
        return stageEntries(store, entries);
      }),
    removeMany: (keys) =>
      runSettled(async () => {
        for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
          await store.removeMany(batch);
        }
      }),
  };
}
