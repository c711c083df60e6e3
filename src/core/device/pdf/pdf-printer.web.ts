import type { PdfPrinter } from "./types";

export const pdfPrinter: PdfPrinter = {};
