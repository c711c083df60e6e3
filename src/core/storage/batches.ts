/** Each key is one SQL variable, and SQLite before Android 12 allows this many in a query. */
export const MAX_QUERY_KEY_COUNT = 999;

export function splitIntoBatches<T>(items: readonly T[], batchSize: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
