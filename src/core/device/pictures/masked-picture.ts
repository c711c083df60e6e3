import { decideMasks } from "../../measure/masks";
import type { Photo } from "../../model/photo";
import type { Rect } from "../../model/primitives";
import type { Device } from "../types";
import type { JpegPicture } from "./types";

/** The masks that an export of `photo` must paint, or undefined while they are undecided. */
export function getExportMasks(photo: Photo): Rect[] | undefined {
  return photo.maskEnabled && !photo.maskFixed ? decideMasks(photo) : [];
}

/** The only way for an export to read a photo. Rejects while the photo's masks are undecided. */
export async function renderMaskedPicture(
  { files, pictures }: Pick<Device, "files" | "pictures">,
  photo: Photo,
  maxSidePx: number,
): Promise<JpegPicture> {
  const masks = getExportMasks(photo);
  if (!masks) throw new Error(`The masks of photo ${photo.id} are undecided.`);
  if (!photo.uri) throw new Error(`Photo ${photo.id} has no file.`);
  return pictures.paintMasks(await files.getUri(photo.uri), masks, maxSidePx);
}
