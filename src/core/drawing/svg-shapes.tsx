import { Circle, Polyline, Rect, Text } from "react-native-svg";
import { FONT_FAMILIES } from "./font-families";
import type { Shape } from "./shapes";

export function SvgShape({ shape }: { readonly shape: Shape }) {
  switch (shape.kind) {
    case "polyline":
      return (
        <Polyline
          points={shape.points.map(({ x, y }) => `${x},${y}`).join(" ")}
          fill="none"
          stroke={shape.color}
          strokeWidth={shape.width}
          strokeOpacity={shape.opacity}
          strokeDasharray={shape.dashLength && `${shape.dashLength} ${shape.dashLength}`}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      );
    case "circle":
      return <Circle cx={shape.center.x} cy={shape.center.y} r={shape.radius} fill={shape.color} />;
    case "rect":
      return (
        <Rect
          x={shape.x}
          y={shape.y}
          width={shape.w}
          height={shape.h}
          rx={shape.cornerRadius}
          fill={shape.color}
          fillOpacity={shape.opacity}
        />
      );
    case "text":
      return (
        <Text
          x={shape.position.x}
          y={shape.position.y}
          textAnchor={shape.anchor}
          fontFamily={FONT_FAMILIES[shape.font]}
          fontSize={shape.fontSize}
          fill={shape.color}
        >
          {shape.text}
        </Text>
      );
  }
}

/** Renders `shapes` inside an `<Svg>` whose user units are image pixels. */
export function SvgShapes({ shapes }: { readonly shapes: readonly Shape[] }) {
  return shapes.map((shape, index) => <SvgShape key={index} shape={shape} />);
}
