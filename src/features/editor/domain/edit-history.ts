import type { Photo } from "../../../core/model/photo";

const MAX_EDIT_COUNT = 200;

interface PhotoEdit {
  readonly before: Photo;
  readonly after: Photo;
  /** Consecutive edits with the same key, such as nudges of one point, are undone together. */
  readonly mergeKey?: string;
}

/** Both stacks have their most recent edit first. */
interface EditHistory {
  readonly undoStack: readonly PhotoEdit[];
  readonly redoStack: readonly PhotoEdit[];
}

export const EMPTY_HISTORY: EditHistory = { undoStack: [], redoStack: [] };

export function recordEdit({ undoStack }: EditHistory, edit: PhotoEdit): EditHistory {
  const [previous, ...older] = undoStack;
  const edits =
    edit.mergeKey && previous?.mergeKey === edit.mergeKey
      ? [{ ...edit, before: previous.before }, ...older]
      : [edit, ...undoStack];
  return { undoStack: edits.slice(0, MAX_EDIT_COUNT), redoStack: [] };
}
