import { copyFile } from "@dr.pogodin/react-native-fs";
import { Directory } from "expo-file-system";
import { Platform } from "react-native";
import Share from "react-native-share";
import { cache } from "../files/files.native";
import type { ExportFile, Sharing } from "./types";

/** Those of "Save to Files" on iOS, despite `failOnCancel`, and of Android's directory picker. */
const CANCELLATION_CODES = ["CANCELLED", "ERR_PICKER_CANCELLED"];

function handleCancellation(error: { code?: string }): false {
  if (CANCELLATION_CODES.includes(error.code ?? "")) return false;
  throw error;
}

async function openShareSheet(files: readonly ExportFile[], saveToFiles: boolean) {
  const urls = await Promise.all(files.map((file) => cache.getUri(file.cachePath)));
  // On Android, `urls` lists only the apps that accept several files.
  const content = urls.length === 1 ? { url: urls[0] } : { urls };
  const type = files[0]?.mimeType;
  return (await Share.open({ ...content, type, saveToFiles, failOnCancel: false })).success;
}

/** Android's share sheet may have no app that saves, and reports most shares as cancelled. */
async function saveToDirectory(files: readonly ExportFile[]) {
  const directory = await Directory.pickDirectoryAsync();
  for (const { cachePath, mimeType } of files) {
    // `createFile` numbers a name that is taken, whereas `File.copy` rejects or overwrites.
    const target = directory.createFile(cachePath.slice(cachePath.lastIndexOf("/") + 1), mimeType);
    await copyFile(cache.getAbsolutePath(cachePath), target.uri);
  }
  return true;
}

export const sharing: Sharing = {
  saveFiles(files) {
    const saving = Platform.OS === "android" ? saveToDirectory(files) : openShareSheet(files, true);
    return saving.catch(handleCancellation);
  },
  shareFiles: (files) => openShareSheet(files, false).catch(handleCancellation),
};
