/** JPEG quality, from 0 to 1, of the photos that are measured. */
export const STORED_JPEG_QUALITY = 0.92;

/** JPEG quality, from 0 to 1, of the masked pictures in exports. */
export const EXPORT_JPEG_QUALITY = 0.85;
