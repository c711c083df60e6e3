import type { KeyValueStore } from "../device/types";
import { decodeRecord } from "./record-codec";
import { getRecordKey, QUARANTINE_FLAG_KEY, QUARANTINE_PREFIX, type Table } from "./tables";

/** Reads and validates records. An unreadable record is quarantined and reads as absent. */
export abstract class RecordReader {
  constructor(protected readonly store: KeyValueStore) {}

  protected abstract writeQuarantine(entries: Record<string, string>): Promise<void>;

  protected readTexts(keys: string[]): Promise<Record<string, string | null>> {
    return this.store.getMany(keys);
  }

  /** True for a stored record, whether or not it is readable. */
  async has<T>(table: Table<T>, id: string): Promise<boolean> {
    const key = getRecordKey(table, id);
    return Boolean((await this.readTexts([key]))[key]);
  }

  async listKeys(prefix: string): Promise<string[]> {
    return (await this.store.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async get<T>(table: Table<T>, id: string): Promise<T | undefined> {
    return (await this.getMany(table, [id]))[0];
  }

  /** Returns the readable records among `ids`, in that order. */
  getMany<T>(table: Table<T>, ids: readonly string[]): Promise<T[]> {
    return this.readRecords(
      table,
      ids.map((id) => getRecordKey(table, id)),
    );
  }

  async getAll<T>(table: Table<T>): Promise<T[]> {
    return this.readRecords(table, await this.listKeys(getRecordKey(table, "")));
  }

  /** `isReplaced` is true once the original `key` has been written again, as by a restore. */
  async listQuarantined(): Promise<{ key: string; text: string; isReplaced: boolean }[]> {
    const flags = await this.readTexts([QUARANTINE_FLAG_KEY]);
    if (!flags[QUARANTINE_FLAG_KEY]) return [];
    const copyKeys = await this.listKeys(QUARANTINE_PREFIX);
    const originalKeys = copyKeys.map((key) => key.slice(QUARANTINE_PREFIX.length));
    const texts = await this.readTexts([...copyKeys, ...originalKeys]);
    return originalKeys.flatMap((key) => {
      const text = texts[QUARANTINE_PREFIX + key];
      return text ? { key, text, isReplaced: texts[key] !== text } : [];
    });
  }

  private async readRecords<T>(table: Table<T>, keys: string[]): Promise<T[]> {
    const texts = await this.readTexts(keys);
    const records: T[] = [];
    for (const key of keys) {
      const text = texts[key];
      if (!text) continue;
      const record = decodeRecord(text, table.schema);
      if (record !== undefined) records.push(record);
      else if (!table.isDerived) {
        await this.writeQuarantine({ [QUARANTINE_PREFIX + key]: text, [QUARANTINE_FLAG_KEY]: "1" });
      }
    }
    return records;
  }
}
