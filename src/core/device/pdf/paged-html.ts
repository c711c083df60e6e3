import type { Drawing } from "../../drawing/drawing";
import { FONT_FAMILIES } from "../../drawing/font-families";
import type { TextShape } from "../../drawing/shapes";
import { renderGraphicsMarkup } from "../../drawing/svg-markup";
import type { Size } from "../../model/primitives";
import { escapeMarkup } from "../../text/escape-markup";

/** A page as tall as the paper overflows by a rounding error, which adds an empty page. */
const SPARE_HEIGHT_PT = 8;

// The `::before` box is taller than any glyph, so `top` is the baseline whatever the font.
const renderStyles = ({ width, height }: Size) => `
@page { size: ${width}pt ${height}pt; margin: 0 }
body { margin: 0; -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none }
section { position: relative; overflow: hidden; width: ${width}pt; height: ${height - SPARE_HEIGHT_PT}pt }
section + section { page-break-before: always }
section > svg { display: block; width: 100%; height: 100% }
p { position: absolute; margin: -2em 0 0; line-height: 1; white-space: pre }
p::before { content: ""; display: inline-block; height: 2em }
p[data-anchor="middle"] { transform: translateX(-50%) }
p[data-anchor="end"] { transform: translateX(-100%) }
`;

// Text is positioned HTML, because Android's print adapter drops SVG text.
function renderText({ position, anchor, text, font, fontSize, color }: TextShape): string {
  const style = [
    `left:${position.x.toFixed(2)}pt`,
    `top:${position.y.toFixed(2)}pt`,
    `font:${fontSize.toFixed(2)}pt ${FONT_FAMILIES[font]},sans-serif`,
    `color:${color}`,
  ].join(";");
  return `<p data-anchor="${anchor}" style="${style}">${escapeMarkup(text)}</p>`;
}

function renderPage(page: Drawing, index: number): string {
  const graphics = renderGraphicsMarkup(
    { ...page, height: page.height - SPARE_HEIGHT_PT },
    `page-${index}`,
  );
  const texts = page.elements.filter((element) => element.kind === "text").map(renderText);
  return `<section>${graphics}${texts.join("")}</section>`;
}

/** The HTML template of every PDF: one `<section>` for each of `pages`, whose unit is the point. */
export function renderPagedHtml(title: string, pages: readonly Drawing[], pageSize: Size): string {
  const head = `<meta charset="utf-8"><title>${escapeMarkup(title)}</title><style>${renderStyles(pageSize)}</style>`;
  return `<!doctype html><html lang="en"><head>${head}</head><body>${pages.map(renderPage).join("")}</body></html>`;
}
