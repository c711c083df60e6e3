import type { Shape, TextShape } from "../../../core/drawing/shapes";
import { wrapText } from "../../../core/drawing/text-wrap";
import { DISCLAIMER } from "../../../core/text/disclaimer";
import { STUDIO_PALETTE } from "../../../theme/palettes";

export interface PanelContent {
  readonly caption: string;
  readonly readings: readonly { readonly name: string; readonly value: string }[];
}

// Sizes are pixels of the result video.
const PADDING = 24;
const MIN_COLUMN_WIDTH = 300;
const VALUE_WIDTH = 120;
const ROW_HEIGHT = 44;
const LINE_HEIGHT = 24;

const { page, text: textColor, muted, primary } = STUDIO_PALETTE;
const STYLES = {
  caption: { font: "display", fontSize: 20, color: muted, anchor: "start" },
  value: { font: "display", fontSize: 30, color: primary, anchor: "end" },
  name: { font: "body", fontSize: 25, color: textColor, anchor: "start" },
  disclaimer: { font: "body", fontSize: 19, color: muted, anchor: "start" },
} as const;

function createText(text: string, style: keyof typeof STYLES, x: number, y: number): TextShape {
  return { ...STYLES[style], kind: "text", text, position: { x, y } };
}

/**
 * Lays out the band under the picture: the caption, the live angles and the disclaimer.
 * Its height is even, and depends only on `width` and the number of readings.
 */
export function layOutPanel({ caption, readings }: PanelContent, width: number) {
  const columnCount = Math.max(1, Math.floor((width - PADDING) / MIN_COLUMN_WIDTH));
  const columnWidth = (width - PADDING) / columnCount;
  const captionY = PADDING + LINE_HEIGHT / 2;

  const readingTexts = readings.flatMap(({ name, value }, index) => {
    const x = PADDING + (index % columnCount) * columnWidth;
    const y = captionY + (1 + Math.floor(index / columnCount)) * ROW_HEIGHT;
    const [firstLine = "", ...otherLines] = wrapText(
      name,
      STYLES.name,
      columnWidth - VALUE_WIDTH - PADDING,
    );
    return [
      createText(otherLines.length > 0 ? `${firstLine}…` : firstLine, "name", x, y),
      createText(value, "value", x + columnWidth - PADDING, y),
    ];
  });

  const disclaimerY = captionY + (Math.ceil(readings.length / columnCount) + 1) * ROW_HEIGHT;
  const disclaimerTexts = wrapText(DISCLAIMER, STYLES.disclaimer, width - 2 * PADDING).map(
    (line, index) => createText(line, "disclaimer", PADDING, disclaimerY + index * LINE_HEIGHT),
  );

  const height = disclaimerY + disclaimerTexts.length * LINE_HEIGHT;
  const shapes: Shape[] = [
    { kind: "rect", x: 0, y: 0, w: width, h: height, color: page },
    createText(caption, "caption", PADDING, captionY),
    ...readingTexts,
    ...disclaimerTexts,
  ];
  return { height, shapes };
}
