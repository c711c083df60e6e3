import { renderMaskedPicture } from "../../../core/device/pictures/masked-picture";
import type { Device } from "../../../core/device/types";
import type { Photo } from "../../../core/model/photo";
import type { Rect } from "../../../core/model/primitives";
import type { UnitSystem } from "../../../core/model/settings";
import type { AppServices } from "../../../core/services";
import { ensureFacesDetected } from "../../placement/store/face-detection";
import { loadSession } from "../../sessions/store/session-store";
import { getSettings } from "../../settings/store/settings-store";
import { canUseTool } from "../../subscription/store/entitlement";
import { type Branding, NO_BRANDING, readBranding } from "./branding";
import { toDataUri } from "./embedded-picture";
import { maskHiddenRegions } from "./hidden-regions";

interface MaskedPhotoOptions {
  readonly maxSidePx: number;
  /** The part that the export shows, in the photo's pixels. The rest is masked. */
  readonly visibleRect: Rect;
}

/** What a function that builds an `ExportDocument` may use. */
export interface ExportContext {
  readonly services: AppServices;
  readonly units: UnitSystem;
  readonly branding: Branding;
  /**
   * Returns the masked photo as a `data:` URI, or undefined when it has no file.
   * Rejects with an `UndecidedMaskError`, which the exporter turns into a question to the user.
   */
  loadMaskedPhoto(
    sessionId: string,
    photoId: string,
    options: MaskedPhotoOptions,
  ): Promise<string | undefined>;
}

export class UndecidedMaskError extends Error {
  override name = "UndecidedMaskError";

  constructor(
    readonly sessionId: string,
    readonly photo: Photo,
  ) {
    super(`The masks of photo ${photo.id} are undecided.`);
  }
}

/** With branding, four photos of this size keep a report under 2 MB. */
const MAX_PHOTO_BYTE_COUNT = 320_000;

/** Aims under the limit, because a JPEG shrinks more slowly than its pixel count. */
const SHRINK_MARGIN = 0.95;

async function encodeMaskedPhoto(
  device: Device,
  photo: Photo,
  maxSidePx: number,
): Promise<Uint8Array> {
  const { bytes, width, height } = await renderMaskedPicture(device, photo, maxSidePx);
  if (bytes.length <= MAX_PHOTO_BYTE_COUNT) return bytes;
  const scale = SHRINK_MARGIN * Math.sqrt(MAX_PHOTO_BYTE_COUNT / bytes.length);
  return encodeMaskedPhoto(device, photo, Math.max(width, height) * scale);
}

export async function createExportContext(services: AppServices): Promise<ExportContext> {
  const { device, storage } = services;
  const settings = getSettings();
  return {
    services,
    units: settings.units,
    branding: canUseTool("branding") ? await readBranding(device.files, settings) : NO_BRANDING,

    async loadMaskedPhoto(sessionId, photoId, { maxSidePx, visibleRect }) {
      const session = await loadSession(storage, sessionId);
      const storedPhoto = session?.photos.find(({ id }) => id === photoId);
      if (!storedPhoto?.uri) return undefined;
      const photo = await ensureFacesDetected(services, sessionId, storedPhoto);
      const maskedPhoto = maskHiddenRegions(photo, visibleRect);
      if (!maskedPhoto) throw new UndecidedMaskError(sessionId, photo);
      return toDataUri(await encodeMaskedPhoto(device, maskedPhoto, maxSidePx));
    },
  };
}
