import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { Text, TSpan } from "react-native-svg";
import { SvgText } from "../svg-text";

function renderRightAligned(text) {
  const shape = { text, position: { x: 500, y: 20 }, anchor: "end", font: "body", fontSize: 10 };
  render(<SvgText shape={shape} />);
  const { inlineSize = 0 } = screen.UNSAFE_getByType(TSpan).props;
  return { inlineSize, endX: screen.UNSAFE_getByType(Text).props.x + inlineSize };
}

test("Arabic goes through the platform's line layout on Android only", () => {
  expect(renderRightAligned("مرحبا").inlineSize > 0).toBe(Platform.OS === "android");
});

test.each(["Hello", "مرحبا"])("right-aligned %s ends at its anchor", (text) => {
  expect(renderRightAligned(text).endX).toBe(500);
});
