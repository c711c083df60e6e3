export type Archiver = object;
