import { importPicture } from "../../../core/device/pictures/import-picture";
import type { Size } from "../../../core/model/primitives";
import type { AppServices } from "../../../core/services";
import { BRANDING_DIRECTORY } from "../../../core/storage/file-paths";

/**
 * Stores the temporary file at `sourceUri` as a PNG of at most `maxSizePx`, and returns
 * its path. Discards the source.
 */
export async function storeBrandingPicture(
  { device, storage }: AppServices,
  sourceUri: string,
  maxSizePx: Size,
): Promise<string> {
  const temporaryUris = [sourceUri];
  try {
    const format = "png";
    const upright = await importPicture(device.pictures, sourceUri, {
      format,
      maxSidePx: maxSizePx.width,
    });
    temporaryUris.push(upright.uri);
    const scale = maxSizePx.height / upright.height;
    const maxSidePx = Math.max(upright.width, upright.height) * scale;
    const fitted = await device.pictures.transform(upright.uri, { format, maxSidePx });
    temporaryUris.push(fitted.uri);

    const path = await storage.database.reserveFile(BRANDING_DIRECTORY, format);
    await device.files.moveFrom(fitted.uri, path);
    return path;
  } finally {
    await Promise.all(temporaryUris.map(device.discardTemporaryFile));
  }
}
