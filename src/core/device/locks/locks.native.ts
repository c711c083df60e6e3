import type { Locks } from "./types";

export function createLocks(): Locks {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    runExclusively(task) {
      const result = lastTask.then(task, task);
      lastTask = result;
      return result;
    },
    isOnlyInstance: async () => true,
  };
}
