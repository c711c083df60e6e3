import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { loadAsync } from "expo-font";
import { FONT_ASSETS } from "../drawing/font-assets";
import { appLock } from "./app-lock/app-lock.native";
import { archiver } from "./archive/archiver.native";
import { camera } from "./camera/camera.native";
import { cache, discardTemporaryFile, files } from "./files/files.native";
import { gallery } from "./gallery/gallery.native";
import { createBatchingStore } from "./key-value-store/key-value-store.native";
import { level } from "./level/level.native";
import { createLocks } from "./locks/locks.native";
import { pdfPrinter } from "./pdf/pdf-printer.native";
import { pictures } from "./pictures/pictures.native";
import { sharing } from "./share/sharing.native";
import type { Device } from "./types";
import { videoCodec } from "./video/video-codec.native";

export function createDevice(): Device {
  return {
    loadFonts: () => loadAsync(FONT_ASSETS),
    keyValueStore: createBatchingStore(createAsyncStorage("aplomb")),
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
    appLock,
  };
}
