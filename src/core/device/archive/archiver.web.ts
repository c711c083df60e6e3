import type { Archiver } from "./types";

export const archiver: Archiver = {};
