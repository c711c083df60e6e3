import { createId } from "../../ids";
import { collapseWhitespace } from "../../text/strings";

/** Keeps a name of four-byte characters under the 255-byte limit of file systems. */
const MAX_NAME_LENGTH = 60;

/** Returns a new path in `Device.cache` for an export. `title` may be any user text. */
export function createExportPath(title: string, extension: string): string {
  const safeTitle = collapseWhitespace(title.replace(/[\\/:*?"<>|%#\p{Cc}\p{Cf}]/gu, "_"));
  const baseName = [...safeTitle.replace(/^\.+/, "")].slice(0, MAX_NAME_LENGTH).join("");
  return `exports/${createId()}/${baseName}.${extension}`;
}
