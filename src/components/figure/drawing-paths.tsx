import { memo } from "react";
import { G, Path } from "react-native-svg";
import { type Drawing, toPathData } from "./drawing";

/** Renders `drawing` inside an `<Svg>` whose view box comes from `toViewBox`. */
export const DrawingPaths = memo(function DrawingPaths({ drawing }: { readonly drawing: Drawing }) {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {drawing.map((path, index) => (
        <Path
          key={index}
          d={toPathData(path)}
          fill={path.fill ?? "none"}
          stroke={path.stroke}
          strokeWidth={path.strokeWidth}
        />
      ))}
    </G>
  );
});
