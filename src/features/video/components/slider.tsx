import { StyleSheet, View } from "react-native";
import { LAYOUT } from "../../../components/layout";
import { useLayoutSize } from "../../../components/use-layout-size";
import { clamp } from "../../../core/measure/geometry";
import { usePalette } from "../../../theme/palette-provider";
import { RADII, SIZES } from "../../../theme/tokens";
import { Scrubber } from "./scrubber";

const THUMB_SIZE = 22;
const RAIL_HEIGHT = 6;

interface SliderProps {
  readonly label: string;
  /** From 0 to `maxValue`. */
  readonly value: number;
  readonly maxValue: number;
  readonly step: number;
  readonly valueText: string;
  /** The values between which the rail is coloured. Defaults to everything up to `value`. */
  readonly highlight?: readonly [from: number, to: number];
  onChange(value: number): void;
}

/** Takes the remaining width of a row. */
export function Slider({ step, highlight, onChange, ...props }: SliderProps) {
  const { value, maxValue } = props;
  const { border, primary, text } = usePalette();
  const [size, handleLayout] = useLayoutSize();
  const railWidth = Math.max(1, (size?.width ?? 0) - THUMB_SIZE);
  const toWidth = (amount: number) => (railWidth * amount) / (maxValue || 1);
  const [from, to] = highlight ?? [0, value];
  const changeValue = (newValue: number) =>
    onChange(clamp(Math.round(newValue / step) * step, 0, maxValue));

  return (
    <View style={LAYOUT.fill} onLayout={handleLayout}>
      <Scrubber
        {...props}
        height={SIZES.touchTarget}
        onScrub={(x) => changeValue((maxValue * (x - THUMB_SIZE / 2)) / railWidth)}
        onStep={(stepCount) => changeValue(value + stepCount * step)}
      >
        <View style={[styles.rail, { width: railWidth, backgroundColor: border }]} />
        <View
          style={[
            styles.rail,
            { marginLeft: toWidth(from), width: toWidth(to - from), backgroundColor: primary },
          ]}
        />
        <View style={[styles.thumb, { left: toWidth(value), backgroundColor: text }]} />
      </Scrubber>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: {
    position: "absolute",
    left: THUMB_SIZE / 2,
    top: (SIZES.touchTarget - RAIL_HEIGHT) / 2,
    height: RAIL_HEIGHT,
    borderRadius: RADII.pill,
  },
  thumb: {
    top: (SIZES.touchTarget - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
  },
});
