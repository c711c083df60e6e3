import { View } from "react-native";
import { DrawingSvg } from "../core/drawing/drawing-svg";
import { drawScale, type ScaleReading } from "../core/drawing/scale-shapes";
import { usePalette } from "../theme/palette-provider";
import { getScaleColors, type ResultTone } from "../theme/scale-colors";
import { useLayoutSize } from "./use-layout-size";

interface RangeScaleProps {
  readonly reading: ScaleReading;
  readonly tone: ResultTone;
}

/** A graduated scale. Screen readers skip it, so its value and range must also be given as text. */
export function RangeScale({ reading, tone }: RangeScaleProps) {
  const [size, handleLayout] = useLayoutSize();
  const drawing = drawScale(reading, size?.width ?? 0, getScaleColors(usePalette(), tone));
  return (
    <View aria-hidden style={{ height: drawing.height }} onLayout={handleLayout}>
      {size && <DrawingSvg drawing={drawing} width={size.width} />}
    </View>
  );
}
