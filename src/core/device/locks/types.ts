/** Coordinates storage access between running instances of the app, such as browser tabs. */
export interface Locks {
  /** Runs `task` once every earlier task, in any instance, has settled. Not reentrant. */
  runExclusively<T>(task: () => Promise<T>): Promise<T>;
  isOnlyInstance(): Promise<boolean>;
}
