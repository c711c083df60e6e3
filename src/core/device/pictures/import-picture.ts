import { imageDimensionsFromData } from "image-dimensions";
import { UserFacingError } from "../../text/user-facing-error";
import type { Pictures, TemporaryPicture, TransformOptions } from "./types";

const MAX_IMPORT_MEGAPIXELS = 80;

/** Enough to reach a JPEG's frame header behind its EXIF, ICC and XMP segments. */
const HEADER_BYTE_COUNT = 256 * 1024;

function describeDecodeFailure(format: string | undefined): string {
  if (!format) return "This file is not a picture. Choose a JPEG, PNG or WebP photo.";
  if (format === "heic" || format === "avif") {
    return `${format.toUpperCase()} photos cannot be opened here. Save the photo as a JPEG, then import that.`;
  }
  return "This picture is damaged and cannot be opened. Choose another one.";
}

/** Checks a file from outside the app and re-encodes it. Rejects with a `UserFacingError`. */
export async function importPicture(
  pictures: Pictures,
  sourceUri: string,
  options: TransformOptions,
): Promise<TemporaryPicture> {
  const header = await pictures.readHeader(sourceUri, HEADER_BYTE_COUNT);
  if (header.length === 0) throw new UserFacingError("This file is empty. Choose another photo.");

  const dimensions = imageDimensionsFromData(header);
  const megapixels = dimensions ? Math.ceil((dimensions.width * dimensions.height) / 1e6) : 0;
  if (megapixels > MAX_IMPORT_MEGAPIXELS) {
    throw new UserFacingError(
      `This photo has ${megapixels} megapixels, and the limit is ${MAX_IMPORT_MEGAPIXELS}. Choose a smaller one.`,
    );
  }
  try {
    return await pictures.transform(sourceUri, options);
  } catch (cause) {
    throw new UserFacingError(describeDecodeFailure(dimensions?.type), { cause });
  }
}
