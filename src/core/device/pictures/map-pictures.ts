import { splitIntoBatches } from "../../batches";

/** Each task holds a decoded photo of up to 64 MB. */
const MAX_CONCURRENT_TASKS = 4;

/** Maps `items` through a task that decodes a photo, a few at a time, keeping their order. */
export async function mapPictures<Item, Result>(
  items: readonly Item[],
  runTask: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of splitIntoBatches(items, MAX_CONCURRENT_TASKS)) {
    results.push(...(await Promise.all(batch.map(runTask))));
  }
  return results;
}
