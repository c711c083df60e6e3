import { renderPagedHtml } from "../../../core/device/pdf/paged-html";
import { createExportPath } from "../../../core/device/share/export-path";
import type { ExportFile } from "../../../core/device/share/types";
import type { Drawing } from "../../../core/drawing/drawing";
import type { ExportContext } from "./export-context";
import { type ExportDocument, layOutPages, layOutPicture } from "./page-layout";
import { PAGE_SIZES } from "./paper";

export async function writePdfFile(
  document: ExportDocument,
  { services, units, branding }: ExportContext,
): Promise<ExportFile> {
  const pageSize = PAGE_SIZES[units];
  const html = renderPagedHtml(
    document.fileTitle,
    layOutPages(document, branding, pageSize),
    pageSize,
  );
  const cachePath = createExportPath(document.fileTitle, "pdf");
  await services.device.pdfPrinter.printToFile({ html, pageSize, cachePath });
  return { cachePath, mimeType: "application/pdf" };
}

export async function writeJpegFile(
  document: ExportDocument,
  { services, branding }: ExportContext,
  captureJpeg: (drawing: Drawing) => Promise<Uint8Array>,
): Promise<ExportFile> {
  const cachePath = createExportPath(document.fileTitle, "jpg");
  await services.device.cache.write(
    cachePath,
    await captureJpeg(layOutPicture(document, branding)),
  );
  return { cachePath, mimeType: "image/jpeg" };
}
