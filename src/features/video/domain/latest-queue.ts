/**
 * Returns a function that runs `task` for one value at a time, and skips a value when a newer one
 * is already waiting. Its promise settles with the run, or at once when the value is skipped.
 */
export function createLatestQueue<T>(task: (value: T) => Promise<void>) {
  let tail: Promise<unknown> = Promise.resolve();
  let latestRequestId = 0;
  return function enqueue(value: T): Promise<void> {
    const requestId = ++latestRequestId;
    const run = tail.then(() => (requestId === latestRequestId ? task(value) : undefined));
    tail = run.catch(() => undefined);
    return run;
  };
}
