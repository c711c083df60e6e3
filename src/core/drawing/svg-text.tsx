import { Platform } from "react-native";
import { Text, TSpan } from "react-native-svg";
import { FONT_FAMILIES } from "./font-families";
import { ANCHOR_SHARES, type TextShape } from "./shapes";

/** Anything but Latin, Greek, Cyrillic, punctuation and mathematical signs. */
const NEEDS_SHAPING = /[^ -\u052F\u2010-\u2027\u2200-\u22FF]/;

/** Wider than any line, so that the platform's layout never wraps. */
const LINE_BOX_WIDTH = 4000;

/** Keeps the alignment of a line box independent of the direction of its text. */
const LEFT_TO_RIGHT_MARK = "\u200E";

export function SvgText({ shape }: { readonly shape: TextShape }) {
  const { position, anchor, text, font, fontSize, color } = shape;
  const style = { textAnchor: anchor, fontFamily: FONT_FAMILIES[font], fontSize, fill: color };
  if (Platform.OS !== "android" || !NEEDS_SHAPING.test(text)) {
    return (
      <Text {...style} x={position.x} y={position.y}>
        {text}
      </Text>
    );
  }

  // Without `inlineSize`, Android draws each character by itself, which breaks Arabic and emoji.
  return (
    <Text {...style} x={position.x - LINE_BOX_WIDTH * ANCHOR_SHARES[anchor]} y={position.y}>
      <TSpan inlineSize={LINE_BOX_WIDTH}>{LEFT_TO_RIGHT_MARK + text}</TSpan>
    </Text>
  );
}
