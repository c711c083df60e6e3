import { findLandmark } from "../../../core/measure/landmarks";
import type { Point } from "../../../core/model/primitives";
import {
  confirmLandmark,
  listEstimatedLandmarks,
  removeLandmark,
  setLandmark,
} from "../domain/landmark-edits";
import type { Editor } from "../hooks/use-editor";

export function placePoint(editor: Editor, key: string, position: Point): void {
  editor.editPhoto((draft) => setLandmark(draft, key, position));
  editor.updateState({ selectedKey: key, reviewKey: undefined });
}

export function requestPoints(editor: Editor, requestedKeys: readonly string[]): void {
  editor.updateState({ requestedKeys, reviewKey: undefined });
}

/** Opens a placed landmark for review, zoomed in, or asks for an unplaced one. */
export function openPoint(editor: Editor, key: string): void {
  const landmark = findLandmark(editor.photo.landmarks, key);
  if (!landmark) return requestPoints(editor, [key]);
  editor.updateState({ selectedKey: key, reviewKey: key });
  editor.zoomToPoint(landmark);
}

export function endReview(editor: Editor): void {
  editor.updateState({ selectedKey: undefined, reviewKey: undefined });
  editor.zoomToFit();
}

/** Opens the first estimate other than `reviewedKey`, or ends the review if none is left. */
export function reviewNextEstimate(editor: Editor, reviewedKey?: string): void {
  const next = listEstimatedLandmarks(editor.photo, editor.slot).find(
    ({ key }) => key !== reviewedKey,
  );
  if (next) openPoint(editor, next.key);
  else endReview(editor);
}

export function confirmPoint(editor: Editor, key: string): void {
  editor.editPhoto((draft) => confirmLandmark(draft, key));
  reviewNextEstimate(editor, key);
}

export function removePoint(editor: Editor, key: string): void {
  editor.editPhoto((draft) => removeLandmark(draft, key));
  editor.updateState({ selectedKey: undefined, reviewKey: undefined, requestedKeys: [] });
  const wasEstimate = !findLandmark(editor.photo.landmarks, key)?.confirmed;
  if (wasEstimate) reviewNextEstimate(editor, key);
}
