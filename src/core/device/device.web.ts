import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { FONT_ASSETS } from "../drawing/font-assets";
import { archiver } from "./archive/archiver.web";
import { camera } from "./camera/camera.web";
import { cache, discardTemporaryFile, files } from "./files/files.web";
import { gallery } from "./gallery/gallery.web";
import { level } from "./level/level.web";
import { createLocks } from "./locks/locks.web";
import { pdfPrinter } from "./pdf/pdf-printer.web";
import { pictures } from "./pictures/pictures.web";
import { sharing } from "./share/sharing.web";
import type { Device } from "./types";
import { videoCodec } from "./video/video-codec.web";

async function loadFonts(): Promise<void> {
  const fontFaces = Object.entries(FONT_ASSETS).map(([family, url]) =>
    new FontFace(family, `url(${url})`).load(),
  );
  for (const fontFace of await Promise.all(fontFaces)) document.fonts.add(fontFace);
}

export function createDevice(): Device {
  return {
    loadFonts,
    keyValueStore: createAsyncStorage("aplomb"),
    locks: createLocks(),
    files,
    cache,
    discardTemporaryFile,
    pictures,
    gallery,
    camera,
    level,
    sharing,
    pdfPrinter,
    videoCodec,
    archiver,
  };
}
