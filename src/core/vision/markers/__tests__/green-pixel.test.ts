import fc from "fast-check";
import { findSpots } from "../find-spots";
import { getGreenness } from "../green-pixel";

const channel = fc.integer({ min: 0, max: 255 });

/** The textbook conversion from RGB to HSV. */
function toHsv(red, green, blue) {
  const value = Math.max(red, green, blue);
  const chroma = value - Math.min(red, green, blue);
  let sector = (red - green) / chroma + 4;
  if (value === green) sector = (blue - red) / chroma + 2;
  if (value === red) sector = ((green - blue) / chroma + 6) % 6;
  return { hue: 60 * sector, saturation: chroma / value, value };
}

test("agrees with the rule in floating-point HSV", () => {
  fc.assert(
    fc.property(channel, channel, channel, (red, green, blue) => {
      const { hue, saturation, value } = toHsv(red, green, blue);
      const isGreen = hue >= 90 && hue <= 150 && saturation > 0.4 && value >= 24;
      expect(getGreenness(red, green, blue) > 0).toBe(isGreen);
    }),
    { numRuns: 3000 },
  );
});

test.each([
  ["hue 90°", [100, 200, 0], true],
  ["hue just below 90°", [101, 200, 0], false],
  ["hue 150°", [0, 200, 100], true],
  ["hue just above 150°", [0, 200, 101], false],
  ["saturation 0.4", [120, 200, 120], false],
  ["saturation just above 0.4", [119, 200, 119], true],
])("%s", (_name, color, isGreen) => {
  expect(getGreenness(...color) > 0).toBe(isGreen);
});

test("the overview scan's early exit skips no green pixel", () => {
  fc.assert(
    fc.property(channel, channel, channel, (red, green, blue) => {
      const pixels = { width: 1, height: 1, data: Uint8Array.of(red, green, blue, 255) };
      expect(findSpots(pixels)).toHaveLength(getGreenness(red, green, blue) > 0 ? 1 : 0);
    }),
    { numRuns: 3000, examples: [[159, 200, 119]] },
  );
});
