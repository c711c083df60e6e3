import { measureText, type TextFont } from "./text-metrics";

/** A flag, or a character with its combining marks, skin tone and joined emoji. */
const GRAPHEME_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|\u200D.)*/gu;

/** True when the first letter of `text` is from a script such as Arabic or Hebrew. */
export const isRightToLeft = (text: string) => /^\P{L}*[\u0590-\u08FF]/u.test(text);

/** Sets the base direction of `line`, so that its final punctuation falls on the left. */
const embedRightToLeft = (line: string) => `\u202B${line}\u202C`;

function wrapParagraph(paragraph: string, font: TextFont, maxWidth: number): string[] {
  const lines: string[] = [];
  let line = "";
  let lineWidth = 0;

  function appendText(separator: string, text: string): void {
    const addedWidth = measureText(separator + text, font);
    if (line && lineWidth + addedWidth <= maxWidth) {
      line += separator + text;
      lineWidth += addedWidth;
      return;
    }
    if (line) lines.push(line);
    line = text;
    lineWidth = measureText(text, font);
  }

  for (const word of paragraph.trim().split(/\s+/)) {
    const pieces = measureText(word, font) <= maxWidth ? [word] : word.match(GRAPHEME_PATTERN);
    pieces?.forEach((piece, index) => appendText(index === 0 ? " " : "", piece));
  }
  lines.push(line);
  return isRightToLeft(paragraph) ? lines.map(embedRightToLeft) : lines;
}

/** Breaks `text` at line feeds, at spaces, and inside any word that is wider than `maxWidth`. */
export function wrapText(text: string, font: TextFont, maxWidth: number): string[] {
  return text
    .normalize("NFC")
    .split("\n")
    .flatMap((paragraph) => wrapParagraph(paragraph, font, maxWidth));
}
