import { produce } from "immer";
import { useState } from "react";
import type { Photo } from "../../../core/model/photo";
import { mergeChanges } from "../../../core/storage/merge-changes";
import { getSession, updateSession } from "../../sessions/store/session-store";
import type { UndoHistory } from "../domain/canvas-input";
import { EMPTY_HISTORY, recordEdit } from "../domain/edit-history";

/** Edits a photo of an open session, with undo and redo. */
export function usePhotoEdits(sessionId: string, photoId: string) {
  const [{ undoStack, redoStack }, setHistory] = useState(EMPTY_HISTORY);
  const getPhoto = () => getSession(sessionId)?.photos.find(({ id }) => id === photoId);

  /** Applies only the difference, so that what face detection has stored meanwhile is kept. */
  function applyDifference(from: Photo, to: Photo): void {
    const current = getPhoto();
    if (!current) return;
    updateSession(sessionId, (session) => {
      const index = session.photos.findIndex(({ id }) => id === photoId);
      session.photos[index] = mergeChanges(from, to, current);
    });
  }

  /** Applies an immer `recipe` as one undo step. */
  function editPhoto(recipe: (draft: Photo) => void, mergeKey?: string): void {
    const before = getPhoto();
    if (!before) return;
    const after = produce(before, (draft) => void recipe(draft));
    if (after === before) return;
    applyDifference(before, after);
    setHistory((history) => recordEdit(history, { before, after, mergeKey }));
  }

  const history: UndoHistory = {
    canUndo: undoStack.length > 0,
    canRedo: redoStack.length > 0,
    undo() {
      const [edit, ...older] = undoStack;
      if (!edit) return;
      applyDifference(edit.after, edit.before);
      setHistory({ undoStack: older, redoStack: [edit, ...redoStack] });
    },
    redo() {
      const [edit, ...newer] = redoStack;
      if (!edit) return;
      applyDifference(edit.before, edit.after);
      setHistory({ undoStack: [edit, ...undoStack], redoStack: newer });
    },
  };

  return { editPhoto, history, clearHistory: () => setHistory(EMPTY_HISTORY) };
}
