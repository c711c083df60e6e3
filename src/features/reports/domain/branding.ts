import { imageDimensionsFromData } from "image-dimensions";
import type { FileStore } from "../../../core/device/files/types";
import type { Settings } from "../../../core/model/settings";
import { UserFacingError } from "../../../core/text/user-facing-error";
import { type EmbeddedPicture, toDataUri } from "./embedded-picture";

export interface Branding {
  readonly logo?: EmbeddedPicture;
  readonly banner?: EmbeddedPicture;
  readonly contactText: string;
}

/** Gives a report Aplomb's own header. */
export const NO_BRANDING: Branding = { contactText: "" };

export const MAX_CONTACT_LENGTH = 300;

export const UNREADABLE_BRANDING_MESSAGE =
  "Your logo or banner cannot be read. Choose it again under Report branding.";

async function readPicture(files: FileStore, path?: string): Promise<EmbeddedPicture | undefined> {
  if (!path) return undefined;
  const bytes = await files.readBytes(path);
  const dimensions = imageDimensionsFromData(bytes);
  if (!dimensions) throw new Error(`The branding file ${path} is not a picture.`);
  const { width, height, type } = dimensions;
  return { width, height, uri: toDataUri(bytes, `image/${type}`) };
}

export async function readBranding(
  files: FileStore,
  { logoUri, bannerUri, contactText }: Pick<Settings, "logoUri" | "bannerUri" | "contactText">,
): Promise<Branding> {
  const [logo, banner] = await Promise.all([
    readPicture(files, logoUri),
    readPicture(files, bannerUri),
  ]).catch((cause: unknown) => {
    throw new UserFacingError(UNREADABLE_BRANDING_MESSAGE, { cause });
  });
  return { logo, banner, contactText };
}
