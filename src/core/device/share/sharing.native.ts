import Share from "react-native-share";
import { cache } from "../files/files.native";
import type { ExportFile, Sharing } from "./types";

async function openShareSheet(files: readonly ExportFile[], saveToFiles: boolean) {
  const urls = await Promise.all(files.map((file) => cache.getUri(file.cachePath)));
  const type = files[0]?.mimeType;
  try {
    return (await Share.open({ urls, type, saveToFiles, failOnCancel: false })).success;
  } catch (error) {
    // iOS rejects when "Save to Files" is cancelled, despite `failOnCancel`.
    if ((error as { code?: string }).code === "CANCELLED") return false;
    throw error;
  }
}

// Android ignores `saveToFiles`; its share sheet lists the apps that can save.
export const sharing: Sharing = {
  saveFiles: (files) => openShareSheet(files, true),
  shareFiles: (files) => openShareSheet(files, false),
};
