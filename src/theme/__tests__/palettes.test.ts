import { PALETTES } from "../palettes";

const SURFACES = ["page", "card", "field", "primaryTint"];
const BACKGROUNDS_BY_TONE = {
  text: [...SURFACES, "normalTint", "mildTint", "markedTint"],
  muted: SURFACES,
  primary: SURFACES,
  onPrimary: ["primary"],
  normal: ["page", "card", "normalTint"],
  mild: ["page", "card", "mildTint"],
  marked: ["page", "card", "markedTint"],
};

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.values(PALETTES))("all text in $name has a contrast of 4.5", (palette) => {
  const failingPairs = Object.entries(BACKGROUNDS_BY_TONE).flatMap(([tone, backgrounds]) =>
    backgrounds
      .filter((background) => getContrast(palette[tone], palette[background]) < 4.5)
      .map((background) => `${tone} on ${background}`),
  );
  expect(failingPairs).toEqual([]);
});
