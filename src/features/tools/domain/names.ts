import * as z from "zod";
import { collapseWhitespace, toSearchKey } from "../../../core/text/strings";

const MAX_NAME_LENGTH = 60;

export function includesName(names: readonly string[], name: string): boolean {
  return names.some((otherName) => toSearchKey(otherName) === toSearchKey(name));
}

export const nameSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .min(1, "Enter a name.")
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

/** `recordName` is what is being named, in the user's words, such as "survey". */
export function createUniqueNameSchema(recordName: string, takenNames: readonly string[]) {
  return nameSchema.refine(
    (name) => !includesName(takenNames, name),
    `Another ${recordName} has this name.`,
  );
}

/** Returns the first of "`baseName` 1", "`baseName` 2", … that is not among `takenNames`. */
export function createNumberedName(baseName: string, takenNames: readonly string[]): string {
  let number = 1;
  while (includesName(takenNames, `${baseName} ${number}`)) number++;
  return `${baseName} ${number}`;
}

export function createCopyName(name: string, takenNames: readonly string[]): string {
  const copyName = `${name} copy`;
  return includesName(takenNames, copyName) ? createNumberedName(copyName, takenNames) : copyName;
}
