import fc from "fast-check";
import { measureText } from "../text-metrics";
import { wrapText } from "../text-wrap";

const FONT = { font: "body", fontSize: 10 };
const textArbitrary = fc.string({
  unit: fc.constantFrom(..."aW.é山😀Ж  \n"),
  maxLength: 200,
  size: "max",
});

test("lines break at spaces", () => {
  // A digit is 5 wide and a space is 2.
  expect(wrapText("11 22 33", FONT, 22)).toEqual(["11 22", "33"]);
});

test("blank lines are kept", () => {
  expect(wrapText("a\n\nb", FONT, 100)).toEqual(["a", "", "b"]);
});

test("no line is wider than the limit", () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const widths = wrapText(text, FONT, 60).map((line) => measureText(line, FONT));
      expect(Math.max(...widths)).toBeLessThan(60.001);
    }),
  );
});

test("no character other than white space is lost", () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(wrapText(text, FONT, 60).join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
    }),
  );
});

test.each(["👩‍⚕️", "👍🏽", "🇯🇵"])("the emoji sequence %s is never split", (emoji) => {
  expect(wrapText(emoji.repeat(2), FONT, 15)).toEqual([emoji, emoji]);
});

test("each line of a right-to-left paragraph has that base direction", () => {
  expect(wrapText("مرحبا.", FONT, 100)).toEqual(["\u202Bمرحبا.\u202C"]);
});
