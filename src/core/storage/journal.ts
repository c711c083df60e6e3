import * as z from "zod";
import type { KeyValueStore } from "../device/types";
import { decodeRecord } from "./record-codec";

export const JOURNAL_KEY = "journal";

const journalSchema = z.object({
  /** Files and directories that may exist although no record references them yet. */
  reservedPaths: z.array(z.string()),
  /** Files and directories that no record references any more. */
  obsoletePaths: z.array(z.string()),
  /** Keys that hold only a tombstone. */
  obsoleteKeys: z.array(z.string()),
  /** True when the cache may hold exports or frames of deleted records. */
  isCacheObsolete: z.boolean(),
});

/**
 * Files cannot take part in a key-value transaction. Each transaction therefore records its
 * pending cleanup, and whatever an interruption leaves undone is finished at the next launch.
 */
export type Journal = z.infer<typeof journalSchema>;

export function createJournal(reservedPaths: string[] = []): Journal {
  return { reservedPaths, obsoletePaths: [], obsoleteKeys: [], isCacheObsolete: false };
}

export async function readJournal(store: KeyValueStore): Promise<Journal> {
  const text = (await store.getMany([JOURNAL_KEY]))[JOURNAL_KEY];
  return (text && decodeRecord(text, journalSchema)) || createJournal();
}
