import type { KeyValueStore } from "../device/types";
import { type Journal, JOURNAL_KEY } from "./journal";
import { encodeRecord } from "./record-codec";
import { RecordReader } from "./record-reader";
import { getRecordKey, QUARANTINE_PREFIX, type Table } from "./tables";

/** The store cannot set and remove atomically, so a removal first writes this value. */
const TOMBSTONE = "";

/** Collects writes that are committed together. Reads see the transaction's own writes. */
export class Transaction extends RecordReader {
  private readonly pendingTexts = new Map<string, string>();
  private readonly reservedPaths: Set<string>;

  constructor(
    store: KeyValueStore,
    private readonly journal: Journal,
  ) {
    super(store);
    this.reservedPaths = new Set(journal.reservedPaths);
  }

  protected override async readTexts(keys: string[]) {
    const texts = await super.readTexts(keys);
    return Object.fromEntries(
      keys.map((key) => [key, this.pendingTexts.get(key) ?? texts[key] ?? null]),
    );
  }

  protected async writeQuarantine(entries: Record<string, string>) {
    for (const [key, text] of Object.entries(entries)) this.pendingTexts.set(key, text);
  }

  /** Throws when `record` is invalid, since it could not be read back. */
  put<T>(table: Table<T>, id: string, record: T): void {
    const data = table.isDerived ? record : table.schema.parse(record);
    this.pendingTexts.set(getRecordKey(table, id), encodeRecord(data));
  }

  remove<T>(table: Table<T>, id: string): void {
    this.removeKey(getRecordKey(table, id));
  }

  /** Removes `key` together with its quarantined copy. */
  removeKey(key: string): void {
    this.pendingTexts.set(key, TOMBSTONE);
    this.pendingTexts.set(QUARANTINE_PREFIX + key, TOMBSTONE);
  }

  /** Marks files or directories for deletion at the next launch, unless `replaceFiles` claims them. */
  reserveFiles(paths: readonly string[]): void {
    const { journal } = this;
    for (const path of paths) this.reservedPaths.add(path);
    // A pending removal of a parent directory would delete the new files too.
    journal.obsoletePaths = journal.obsoletePaths.filter(
      (obsoletePath) => !paths.some((path) => `${path}/`.startsWith(`${obsoletePath}/`)),
    );
  }

  /** True when the journal lists `path` for deletion, as reserved or as obsolete. */
  isUnreferenced(path: string): boolean {
    return this.reservedPaths.has(path) || this.journal.obsoletePaths.includes(path);
  }

  /** Declares that a record which referenced `oldPaths` now references `newPaths`. */
  replaceFiles(oldPaths: readonly string[], newPaths: readonly string[]): void {
    for (const path of newPaths) this.reservedPaths.delete(path);
    this.journal.obsoletePaths.push(...oldPaths.filter((path) => !newPaths.includes(path)));
  }

  /** Deletes `directory` after the commit, along with every export and cached frame. */
  removeDirectory(directory: string): void {
    this.journal.obsoletePaths.push(directory);
    this.journal.isCacheObsolete = true;
  }

  async commit(): Promise<void> {
    const { journal, pendingTexts } = this;
    journal.reservedPaths = [...this.reservedPaths];
    const candidateKeys = new Set([...journal.obsoleteKeys, ...pendingTexts.keys()]);
    journal.obsoleteKeys = [...candidateKeys].filter(
      (key) => key !== JOURNAL_KEY && (pendingTexts.get(key) ?? TOMBSTONE) === TOMBSTONE,
    );
    await this.store.setMany({
      ...Object.fromEntries(pendingTexts),
      [JOURNAL_KEY]: encodeRecord(journal),
    });
  }
}
