import { getExportMasks } from "../../../core/device/pictures/masked-picture";
import type { Photo } from "../../../core/model/photo";
import type { Rect } from "../../../core/model/primitives";
import { type CanvasPoint, parseHandleKey, type PointMove } from "./canvas-points";
import { listRectHandles, moveRectHandle } from "./rect-handles";

/** The side of a new mask, as a fraction of the photo's shorter side. */
const NEW_MASK_FRACTION = 0.25;

/** The masks that the editor shows: none while they are off or already painted into the file. */
export function listEditableMasks(photo: Photo): Rect[] {
  return getExportMasks(photo) ?? [];
}

export function listMaskHandles(photo: Photo): CanvasPoint[] {
  return listEditableMasks(photo).flatMap((rect, index) =>
    listRectHandles(rect, index, `Mask ${index + 1}`),
  );
}

const getMaskIndex = (handleKey: string) => Number(parseHandleKey(handleKey).ownerId);

// The functions below mutate an immer draft. Any edit turns the automatic masks into the user's.

export function moveMaskHandle(photo: Photo, { key, position }: PointMove): void {
  photo.maskRects = listEditableMasks(photo).map((rect, index) =>
    index === getMaskIndex(key) ? moveRectHandle(rect, key, position) : rect,
  );
}

export function addMask(photo: Photo): void {
  const side = Math.min(photo.widthPx, photo.heightPx) * NEW_MASK_FRACTION;
  const rect = { x: (photo.widthPx - side) / 2, y: (photo.heightPx - side) / 2, w: side, h: side };
  photo.maskRects = [...listEditableMasks(photo), rect];
}

/** Removes the mask that has the handle `key`. */
export function removeMask(photo: Photo, key: string): void {
  photo.maskRects = listEditableMasks(photo).filter((_, index) => index !== getMaskIndex(key));
}
