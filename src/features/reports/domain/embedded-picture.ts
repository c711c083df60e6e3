import { fromByteArray } from "base64-js";
import type { Size } from "../../../core/model/primitives";

export interface EmbeddedPicture extends Size {
  /** A base64 `data:` URI. */
  readonly uri: string;
}

export function toDataUri(bytes: Uint8Array, mimeType = "image/jpeg"): string {
  return `data:${mimeType};base64,${fromByteArray(bytes)}`;
}
