import type { TemporaryPicture } from "../../../core/device/pictures/types";
import { createId } from "../../../core/ids";
import type { PhotoSlot } from "../../../core/measure/types";
import type { Photo } from "../../../core/model/photo";
import type { Session } from "../../../core/model/session";
import type { StorageServices } from "../../../core/services";
import { getSessionDirectory } from "../../../core/storage/file-paths";

export const MAX_PHOTO_SIDE_PX = 4096;
export const THUMBNAIL_SIDE_PX = 240;

export type PhotoFiles = Pick<Photo, "uri" | "thumbnailUri" | "widthPx" | "heightPx">;

/** Moves `picture` into the directory of `session` and writes its thumbnail beside it. */
export async function storePhotoFiles(
  { device, storage }: StorageServices,
  session: Pick<Session, "id" | "subjectId">,
  picture: TemporaryPicture,
): Promise<PhotoFiles> {
  async function storeFile(temporaryUri: string): Promise<string> {
    try {
      const path = await storage.database.reserveFile(getSessionDirectory(session), "jpg");
      await device.files.moveFrom(temporaryUri, path);
      return path;
    } finally {
      await device.discardTemporaryFile(temporaryUri);
    }
  }

  const uri = await storeFile(picture.uri);
  const thumbnail = await device.pictures.transform(await device.files.getUri(uri), {
    maxSidePx: THUMBNAIL_SIDE_PX,
  });
  const thumbnailUri = await storeFile(thumbnail.uri);
  return { uri, thumbnailUri, widthPx: picture.width, heightPx: picture.height };
}

/** `sensorRollDeg` is the camera's roll at capture, where the accelerometer gave one. */
export function createPhoto(
  slot: Pick<PhotoSlot, "id" | "view">,
  files: PhotoFiles,
  sensorRollDeg?: number,
): Photo {
  return {
    ...files,
    id: createId(),
    slotId: slot.id,
    view: slot.view,
    rollDeg: sensorRollDeg ?? 0,
    rollSource: sensorRollDeg === undefined ? "unchecked" : "sensor",
    landmarks: [],
    markers: [],
    placementDone: false,
    rulers: [],
    maskEnabled: true,
    faceRects: [],
    maskFixed: false,
  };
}
