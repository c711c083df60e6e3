import { createCopyName } from "./names";

export interface BuilderInput<Content> {
  /** Absent for a blank form. */
  readonly initialContent?: Content;
  /** The names of the other records. */
  readonly takenNames: readonly string[];
}

/** Returns undefined when `records` lacks the record to edit or to copy. */
export function selectBuilderInput<T extends { id: string; name: string }>(
  records: readonly T[],
  recordId?: string,
  copyOfId?: string,
): BuilderInput<T> | undefined {
  const takenNames = records.filter(({ id }) => id !== recordId).map(({ name }) => name);
  const sourceId = recordId ?? copyOfId;
  if (!sourceId) return { takenNames };

  const source = records.find(({ id }) => id === sourceId);
  if (!source) return undefined;
  const name = recordId ? source.name : createCopyName(source.name, takenNames);
  return { takenNames, initialContent: { ...source, name } };
}
