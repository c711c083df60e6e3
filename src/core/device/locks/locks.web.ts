import type { Locks } from "./types";

const WRITE_LOCK = "aplomb-write";
const INSTANCE_LOCK = "aplomb-instance";

export function createLocks(): Locks {
  // Each tab holds the shared lock until it closes, so the holders are the open tabs.
  const instanceLockAcquired = new Promise<void>((resolve) => {
    void navigator.locks.request(INSTANCE_LOCK, { mode: "shared" }, () => {
      resolve();
      return new Promise(() => {});
    });
  });
  return {
    runExclusively: async (task) => await navigator.locks.request(WRITE_LOCK, task),
    async isOnlyInstance() {
      await instanceLockAcquired;
      const { held = [] } = await navigator.locks.query();
      return held.filter((lock) => lock.name === INSTANCE_LOCK).length === 1;
    },
  };
}
