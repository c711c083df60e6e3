import type { FontName } from "./font-families";

export interface TextFont {
  readonly font: FontName;
  readonly fontSize: number;
}

export const MEASURED_CHARACTERS =
  " !\"#$%&'()*+,-./0123456789:;<=>?@ABCDEFGHIJKLMNOPQRSTUVWXYZ[\\]^_`abcdefghijklmnopqrstuvwxyz{|}~°±·−–’";

/** The advance width of each of `MEASURED_CHARACTERS` in the bundled fonts, in percent of an em. */
const ADVANCE_WIDTHS: Readonly<Record<FontName, readonly number[]>> = {
  display: [
    31, 29, 46, 72, 63, 93, 76, 24, 38, 38, 42, 60, 28, 43, 25, 58, 65, 54, 55, 57, 65, 59, 57, 55,
    59, 57, 25, 28, 53, 61, 53, 53, 97, 70, 69, 69, 76, 64, 61, 78, 77, 53, 66, 74, 61, 87, 80, 80,
    65, 80, 70, 63, 63, 76, 71, 99, 70, 68, 68, 41, 58, 41, 59, 69, 50, 65, 65, 54, 65, 59, 39, 66,
    62, 31, 30, 61, 29, 95, 62, 63, 65, 65, 44, 49, 39, 63, 60, 82, 59, 61, 53, 42, 29, 42, 54, 53,
    62, 25, 58, 57, 27,
  ],
  body: [
    20, 29, 43, 50, 50, 82, 61, 25, 30, 30, 42, 50, 25, 31, 25, 35, 50, 50, 50, 50, 50, 50, 50, 50,
    50, 50, 25, 25, 50, 50, 50, 43, 85, 54, 59, 57, 62, 53, 49, 62, 65, 26, 48, 58, 49, 73, 65, 66,
    57, 66, 57, 53, 54, 65, 52, 79, 51, 48, 54, 30, 35, 30, 50, 50, 54, 50, 55, 46, 56, 50, 29, 50,
    54, 25, 25, 50, 26, 83, 55, 54, 56, 56, 35, 42, 34, 54, 47, 72, 45, 47, 43, 30, 24, 30, 50, 33,
    50, 25, 50, 48, 25,
  ],
  bodyStrong: [
    20, 32, 48, 51, 51, 84, 64, 28, 32, 32, 44, 51, 28, 32, 28, 34, 51, 51, 51, 51, 51, 51, 51, 51,
    51, 51, 28, 28, 51, 51, 51, 44, 88, 56, 60, 58, 63, 54, 51, 63, 66, 28, 49, 60, 50, 75, 66, 67,
    58, 67, 59, 55, 55, 66, 54, 80, 54, 50, 54, 32, 34, 32, 51, 50, 55, 52, 56, 46, 56, 51, 32, 52,
    56, 26, 26, 52, 27, 84, 56, 55, 56, 56, 37, 43, 36, 56, 50, 75, 48, 50, 44, 32, 26, 32, 51, 35,
    51, 28, 51, 48, 28,
  ],
};

// Other characters may come from a system font, so these estimates err on the wide side.
const LOWERCASE_WIDTH = 66;
const FULL_WIDTH = 100;
const EMOJI_WIDTH = 130;

/** Below this code point are Latin, Greek, Cyrillic, Hebrew and Arabic. */
const NARROW_SCRIPTS_END = 0x900;

function getAdvanceWidth(character: string, font: FontName): number {
  const widths = ADVANCE_WIDTHS[font];
  const measuredWidth =
    widths[MEASURED_CHARACTERS.indexOf(character)] ??
    widths[MEASURED_CHARACTERS.indexOf(character.normalize("NFD").charAt(0))];
  if (measuredWidth !== undefined) return measuredWidth;
  if (/[\p{Mn}\p{Cf}]/u.test(character)) return 0;
  if (/\p{So}/u.test(character)) return EMOJI_WIDTH;
  const isNarrow =
    character.charCodeAt(0) < NARROW_SCRIPTS_END && character === character.toLowerCase();
  return isNarrow ? LOWERCASE_WIDTH : FULL_WIDTH;
}

/** The width of one line of `text`, without kerning. React Native cannot measure synchronously. */
export function measureText(text: string, { font, fontSize }: TextFont): number {
  let width = 0;
  for (const character of text) width += getAdvanceWidth(character, font);
  return (width * fontSize) / 100;
}
