import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { OVERLAY_COLORS } from "../../../core/drawing/overlay-colors";
import type { Point } from "../../../core/model/primitives";
import { STUDIO_PALETTE } from "../../../theme/palettes";

const SIZE = 36;
const VIEW_BOX = `${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`;

const createCirclePath = (radius: number) =>
  `M${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

/** Each kind has its own outline, so none is told apart by colour alone. */
const SYMBOLS = {
  confirmed: { path: createCirclePath(2), color: OVERLAY_COLORS.landmark, isFilled: true },
  estimated: { path: "M0 -6L6 0L0 6L-6 0Z", color: OVERLAY_COLORS.estimate },
  lost: { path: "M-5 -5L5 5M-5 5L5 -5", color: OVERLAY_COLORS.marked },
  handle: { path: createCirclePath(7), color: OVERLAY_COLORS.reference },
  crosshair: {
    path: "M-15 0H-4M4 0H15M0 -15V-4M0 4V15",
    color: STUDIO_PALETTE.primary,
  },
};

/** Open at the sides, so that a neighbouring landmark such as the other eye stays visible. */
const SELECTION_BRACKETS = {
  path: "M-12 -7V-12H-7M7 -12H12V-7M12 7V12H7M-7 12H-12V7",
  color: STUDIO_PALETTE.primary,
};

interface OutlinedPathProps {
  readonly path: string;
  readonly color: string;
  readonly isFilled?: boolean;
}

function OutlinedPath({ path, color, isFilled }: OutlinedPathProps) {
  return (
    <>
      <Path d={path} stroke={OVERLAY_COLORS.outline} strokeWidth={4} />
      <Path d={path} stroke={color} strokeWidth={2} fill={isFilled ? color : "none"} />
    </>
  );
}

interface PointSymbolProps extends Point {
  readonly kind: keyof typeof SYMBOLS | "area";
  readonly label: string;
  readonly isSelected?: boolean;
}

/** A symbol centred on (`x`, `y`) in its parent. */
export const PointSymbol = memo(function PointSymbol(props: PointSymbolProps) {
  const { x, y, kind, label, isSelected } = props;
  const transform = [{ translateX: x - SIZE / 2 }, { translateY: y - SIZE / 2 }];
  return (
    <View role="img" aria-label={label} style={[styles.symbol, { transform }]}>
      <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX} fill="none" strokeLinecap="round">
        {isSelected && <OutlinedPath {...SELECTION_BRACKETS} />}
        {kind !== "area" && <OutlinedPath {...SYMBOLS[kind]} />}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  symbol: { position: "absolute", left: 0, top: 0, pointerEvents: "none" },
});
