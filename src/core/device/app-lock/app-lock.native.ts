import type { AppLock } from "./types";

export const appLock: AppLock = {};
