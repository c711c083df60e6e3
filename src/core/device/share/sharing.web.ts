import { cache } from "../files/files.web";
import type { ExportFile, Sharing } from "./types";

const getFileName = ({ cachePath }: ExportFile) => cachePath.slice(cachePath.lastIndexOf("/") + 1);

async function downloadFiles(files: readonly ExportFile[]): Promise<boolean> {
  for (const file of files) {
    const href = await cache.getUri(file.cachePath);
    Object.assign(document.createElement("a"), { href, download: getFileName(file) }).click();
  }
  return true;
}

export const sharing: Sharing = {
  saveFiles: downloadFiles,

  async shareFiles(files) {
    const shareData = {
      files: await Promise.all(files.map((file) => cache.readFile(file.cachePath))),
    };
    if (!navigator.canShare?.(shareData)) return downloadFiles(files);
    try {
      await navigator.share(shareData);
      return true;
    } catch (error) {
      // Any other rejection means that the browser refused, as it does after a slow export.
      return (error as DOMException).name === "AbortError" ? false : downloadFiles(files);
    }
  },
};
