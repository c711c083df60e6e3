import { Database, type StorageDevice } from "./database";
import { BRANDING_DIRECTORY, SUBJECTS_DIRECTORY } from "./file-paths";
import { createSessionRepository } from "./session-repository";
import { createSettingsRepository } from "./settings-repository";
import { createSubjectRepository } from "./subject-repository";
import { PROTOCOLS, SURVEYS, type Table } from "./tables";

/** A repository for named records that reference no files and have no index. */
function createNamedRepository<T extends { id: string; name: string }>(
  database: Database,
  table: Table<T>,
) {
  return {
    list: async () => (await database.getAll(table)).sort((a, b) => a.name.localeCompare(b.name)),
    get: (id: string) => database.get(table, id),
    save: (record: T) =>
      database.transact((transaction) => transaction.put(table, record.id, record)),
    remove: (id: string) => database.transact((transaction) => transaction.remove(table, id)),
  };
}

export function createStorage(device: StorageDevice) {
  const database = new Database(device);
  return {
    database,
    settings: createSettingsRepository(database),
    subjects: createSubjectRepository(database),
    sessions: createSessionRepository(database),
    surveys: createNamedRepository(database, SURVEYS),
    protocols: createNamedRepository(database, PROTOCOLS),

    /** Deletes every record and file, settings included. */
    eraseAll: () =>
      database.transact(async (transaction) => {
        for (const key of await transaction.listKeys("")) transaction.removeKey(key);
        transaction.removeDirectory(SUBJECTS_DIRECTORY);
        transaction.removeDirectory(BRANDING_DIRECTORY);
      }),
  };
}

export type Storage = ReturnType<typeof createStorage>;
