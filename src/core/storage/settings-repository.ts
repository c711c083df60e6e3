import { DEFAULT_SETTINGS, listSettingsFiles, type Settings } from "../model/settings";
import type { Database } from "./database";
import type { RecordReader } from "./record-reader";
import { SETTINGS, SINGLETON_ID } from "./tables";
import type { Transaction } from "./transaction";

export async function readSettings(reader: RecordReader): Promise<Settings> {
  const settings = await reader.get(SETTINGS, SINGLETON_ID);
  // Unreadable settings may have had the app lock on, so it stays on.
  return (
    settings ?? { ...DEFAULT_SETTINGS, appLockEnabled: await reader.has(SETTINGS, SINGLETON_ID) }
  );
}

export async function writeSettings(transaction: Transaction, changes: Partial<Settings>) {
  const oldSettings = await readSettings(transaction);
  const newSettings = { ...oldSettings, ...changes };
  transaction.put(SETTINGS, SINGLETON_ID, newSettings);
  transaction.replaceFiles(listSettingsFiles(oldSettings), listSettingsFiles(newSettings));
  return newSettings;
}

export function createSettingsRepository(database: Database) {
  return {
    get: () => readSettings(database),
    update: (changes: Partial<Settings>) =>
      database.transact((transaction) => writeSettings(transaction, changes)),
  };
}
