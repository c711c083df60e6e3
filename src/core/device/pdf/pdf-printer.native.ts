import { readFile } from "@dr.pogodin/react-native-fs";
import { Asset } from "expo-asset";
import { generatePDF } from "react-native-html-to-pdf";
import { type FontAsset, readFontFiles, renderFontStyle } from "../../drawing/font-files";
import { rejectOnTimeout } from "../../timeout";
import { cache, discardTemporaryFile, toAbsolutePath, toFileUri } from "../files/files.native";
import { createLocks } from "../locks/locks.native";
import type { PdfPrinter, PrintJob } from "./types";

/** Android rejects by itself after 30 s. iOS never settles when its web view fails. */
const PRINT_TIMEOUT_MS = 60_000;

// The library has one web view: a concurrent call rejects on Android and orphans a promise on iOS.
const printQueue = createLocks();

async function readAssetBase64(moduleId: FontAsset): Promise<string> {
  const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
  if (!localUri) throw new Error(`Asset ${moduleId} has no local file.`);
  return readFile(toAbsolutePath(localUri), "base64");
}

async function runPrintJob({ html, pageSize, cachePath }: PrintJob): Promise<void> {
  const fontStyle = renderFontStyle(await readFontFiles(readAssetBase64));
  const conversion = generatePDF({
    ...pageSize,
    html: html.replace("</head>", `${fontStyle}</head>`),
    fileName: "aplomb-report",
    padding: 0,
    bgColor: "#FFFFFF",
  });
  const { filePath } = await rejectOnTimeout(conversion, PRINT_TIMEOUT_MS);
  const temporaryUri = toFileUri(filePath);
  try {
    // iOS resolves even when it could not write the file; the move then rejects.
    await cache.moveFrom(temporaryUri, cachePath);
  } finally {
    await discardTemporaryFile(temporaryUri);
  }
}

export const pdfPrinter: PdfPrinter = {
  printToFile: (job) => printQueue.runExclusively(() => runPrintJob(job)),
};
