import type { Device } from "../device/types";
import { createId } from "../ids";
import { createJournal, type Journal, JOURNAL_KEY, readJournal } from "./journal";
import { encodeRecord } from "./record-codec";
import { RecordReader } from "./record-reader";
import { Transaction } from "./transaction";

export type StorageDevice = Pick<Device, "keyValueStore" | "locks" | "files" | "cache">;

/** Atomic access to the records and the files that they reference. */
export class Database extends RecordReader {
  private readonly listeners = new Set<() => void>();

  constructor(private readonly device: StorageDevice) {
    super(device.keyValueStore);
  }

  protected async writeQuarantine(entries: Record<string, string>) {
    // A failure loses nothing: any transaction that overwrites the record quarantines it again.
    await this.store.setMany(entries).catch(() => undefined);
  }

  /** Calls `listener` after every commit. Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Runs `task` exclusively, then commits all of its writes or none. Not reentrant. */
  transact<T>(task: (transaction: Transaction) => T | Promise<T>): Promise<T> {
    return this.device.locks.runExclusively(async () => {
      const journal = await readJournal(this.store);
      const transaction = new Transaction(this.store, journal);
      const result = await task(transaction);
      await transaction.commit();
      await this.purgeObsolete(journal);
      for (const listener of this.listeners) listener();
      return result;
    });
  }

  /**
   * Returns a new path in `directory` of `Device.files`. A file written there is deleted at the
   * next launch unless a saved record references it.
   */
  async reserveFile(directory: string, extension: string): Promise<string> {
    const path = `${directory}/${createId()}.${extension}`;
    await this.transact((transaction) => transaction.reserveFiles([path]));
    return path;
  }

  /** Deletes stray files and old exports. Call it at launch, before anything is written. */
  sweep(): Promise<void> {
    return this.device.locks.runExclusively(async () => {
      const journal = await readJournal(this.store);
      // Another tab may still be using its reserved files and the cache.
      if (!(await this.device.locks.isOnlyInstance())) return this.purgeObsolete(journal);
      return this.purgeObsolete({
        reservedPaths: [],
        obsoletePaths: [...journal.obsoletePaths, ...journal.reservedPaths],
        obsoleteKeys: journal.obsoleteKeys,
        isCacheObsolete: true,
      });
    });
  }

  private async purgeObsolete(journal: Journal): Promise<void> {
    const { reservedPaths, obsoletePaths, obsoleteKeys, isCacheObsolete } = journal;
    if (obsoletePaths.length + obsoleteKeys.length === 0 && !isCacheObsolete) return;
    let remainingWork = journal;
    try {
      // The cache comes first, so that a retry for the files does not empty it again while in use.
      if (isCacheObsolete) await this.device.cache.clear();
      remainingWork = { ...journal, isCacheObsolete: false };
      for (const path of obsoletePaths) await this.device.files.remove(path);
      await this.store.removeMany(obsoleteKeys);
      remainingWork = createJournal(reservedPaths);
    } catch {
      // The records are already committed, and the stored journal makes the next purge retry.
    }
    await this.store.setMany({ [JOURNAL_KEY]: encodeRecord(remainingWork) }).catch(() => undefined);
  }
}
