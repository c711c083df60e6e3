import { cache } from "../files/files.web";
import type { PdfPrinter } from "./types";

export const pdfPrinter: PdfPrinter = {
  async printToFile({ html, pageSize, cachePath }) {
    const { convertHtmlToPdf } = await import("./html-to-pdf.web");
    await cache.write(cachePath, await convertHtmlToPdf(html, pageSize));
  },
};
