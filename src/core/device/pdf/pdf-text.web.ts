import type { jsPDF } from "jspdf";
import { ANCHOR_SHARES, type TextShape } from "../../drawing/shapes";

/** 288 dots per inch. */
const PIXELS_PER_POINT = 4;

// The extent of a rasterised line around its baseline, in ems.
const ASCENT = 1.25;
const DESCENT = 0.55;

interface TextLine {
  readonly text: string;
  readonly fontFamily: string;
  readonly fontSize: number;
  readonly color: string;
}

function rasterizeLine({ text, fontFamily, fontSize, color }: TextLine): HTMLCanvasElement {
  const canvas = document.createElement("canvas");
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error("Could not create a canvas for text.");
  const fontSizePx = fontSize * PIXELS_PER_POINT;
  const font = `${fontSizePx}px ${fontFamily}`;
  context.font = font;
  canvas.width = Math.ceil(context.measureText(text).width) + 1;
  canvas.height = Math.ceil((ASCENT + DESCENT) * fontSizePx);
  // Resizing a canvas resets its context.
  context.font = font;
  context.fillStyle = color;
  context.fillText(text, 0, ASCENT * fontSizePx);
  return canvas;
}

function encodeUtf16Hex(text: string): string {
  const codeUnits = `\uFEFF${text}`.split("").map((character) => character.charCodeAt(0));
  return codeUnits.map((codeUnit) => codeUnit.toString(16).padStart(4, "0")).join("");
}

/** Makes readers search and copy `text` in place of what `drawContent` draws (ISO 32000, 14.9.4). */
function markActualText(pdf: jsPDF, text: string, drawContent: () => void): void {
  // `write` is part of jsPDF's plugin API, which its type declarations omit.
  const { write } = pdf.internal as unknown as { write(operators: string): void };
  write(`/Span <</ActualText <${encodeUtf16Hex(text)}>>> BDC`);
  drawContent();
  write("EMC");
}

/**
 * Draws a `<p>` from `renderPagedHtml`. jsPDF drops characters that its font lacks, so the browser
 * shapes a line that has any, and it is embedded as a picture over invisible text.
 */
export function drawTextLine(pdf: jsPDF, { textContent: text, style, dataset }: HTMLElement): void {
  const { fontFamily, color } = style;
  const fontSize = parseFloat(style.fontSize);
  const baselineY = parseFloat(style.top);
  const getLeftX = (width: number) =>
    parseFloat(style.left) - width * ANCHOR_SHARES[dataset.anchor as TextShape["anchor"]];
  pdf.setFont(fontFamily.replace(/,.*/, "")).setFontSize(fontSize).setTextColor(color);

  const { metadata } = pdf.getFont();
  const printableText = text.replace(/[^ -~]/gu, (character) =>
    character.length === 1 && metadata.characterToGlyph(character.charCodeAt(0)) ? character : "?",
  );
  if (printableText === text) {
    pdf.text(text, getLeftX(pdf.getTextWidth(text)), baselineY);
    return;
  }

  const canvas = rasterizeLine({ text, fontFamily, fontSize, color });
  const width = canvas.width / PIXELS_PER_POINT;
  const x = getLeftX(width);
  pdf.addImage({
    imageData: canvas.toDataURL(),
    x,
    y: baselineY - ASCENT * fontSize,
    width,
    height: canvas.height / PIXELS_PER_POINT,
    compression: "FAST",
  });
  pdf.saveGraphicsState();
  markActualText(pdf, text, () => {
    const horizontalScale = width / pdf.getTextWidth(printableText);
    pdf.text(printableText, x, baselineY, { renderingMode: "invisible", horizontalScale });
  });
  pdf.restoreGraphicsState();
}
