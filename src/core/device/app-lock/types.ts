export type AppLock = object;
