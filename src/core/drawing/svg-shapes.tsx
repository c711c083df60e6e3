import { Circle, Polyline, Rect } from "react-native-svg";
import type { Shape } from "./shapes";
import { SvgText } from "./svg-text";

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
      return <SvgText shape={shape} />;
  }
}

/** Renders `shapes` inside an `<Svg>` whose user units are image pixels. */
export function SvgShapes({ shapes }: { readonly shapes: readonly Shape[] }) {
  return shapes.map((shape, index) => <SvgShape key={index} shape={shape} />);
}
