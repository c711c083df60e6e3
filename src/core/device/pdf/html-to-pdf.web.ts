import { jsPDF } from "jspdf";
import { svg2pdf } from "svg2pdf.js";
import { readFontFiles } from "../../drawing/font-files";
import type { Size } from "../../model/primitives";
import { fetchBase64 } from "../files/fetch-base64.web";
import { drawTextLine } from "./pdf-text.web";

/**
 * Converts a document from `renderPagedHtml` to a PDF of vectors and real text. Everything in it is
 * already positioned, so the browser does no layout.
 */
export async function convertHtmlToPdf(html: string, pageSize: Size): Promise<Uint8Array> {
  const source = new DOMParser().parseFromString(html, "text/html");
  const pdf = new jsPDF({
    unit: "pt",
    format: [pageSize.width, pageSize.height],
    compress: true,
    putOnlyUsedFonts: true,
    floatPrecision: 4,
  });
  pdf.setLanguage("en");
  for (const { family, base64 } of await readFontFiles(fetchBase64)) {
    pdf.addFileToVFS(family, base64);
    pdf.addFont(family, family, "normal");
  }

  for (const [index, page] of source.querySelectorAll("section").entries()) {
    if (index > 0) pdf.addPage();
    for (const child of page.children) {
      if (child instanceof HTMLElement) drawTextLine(pdf, child);
      else await svg2pdf(child, pdf, pageSize);
    }
  }
  return new Uint8Array(pdf.output("arraybuffer"));
}
