import { memo } from "react";
import Svg from "react-native-svg";
import type { Shape } from "../../../core/drawing/shapes";
import { SvgShapes } from "../../../core/drawing/svg-shapes";
import type { Size } from "../../../core/model/primitives";
import type { CanvasPoint } from "../domain/canvas-points";
import { toCanvasPoint, toImagePoint, type Viewport } from "../domain/viewport";
import { TransformLayer } from "./image-layers";
import { PointSymbol } from "./point-symbol";

/** Shapes are recreated on every touch move, so they are compared by value. */
const OverlayShape = memo(
  function OverlayShape({ shape }: { readonly shape: Shape }) {
    return <SvgShapes shapes={[shape]} />;
  },
  (previous, next) => JSON.stringify(previous) === JSON.stringify(next),
);

interface CanvasOverlayProps {
  readonly size: Size;
  readonly viewport: Viewport;
  readonly points: readonly CanvasPoint[];
  readonly selectedKey?: string;
  createShapes?(unitPx: number): readonly Shape[];
}

/**
 * Draws the shapes and points as `viewport` shows them, then maps the drawing back to image
 * coordinates. It therefore stays aligned with the photo while `viewport` lags behind a pinch.
 */
export const CanvasOverlay = memo(function CanvasOverlay(props: CanvasOverlayProps) {
  const { size, viewport, points, selectedKey, createShapes } = props;
  const unitPx = 1 / viewport.scale;
  const origin = toImagePoint({ x: 0, y: 0 }, viewport);
  const viewBox = [origin.x, origin.y, size.width * unitPx, size.height * unitPx].join(" ");
  return (
    <TransformLayer size={size} viewport={{ ...origin, scale: unitPx }}>
      <Svg width={size.width} height={size.height} viewBox={viewBox}>
        {createShapes?.(unitPx).map((shape, index) => (
          <OverlayShape key={index} shape={shape} />
        ))}
      </Svg>
      {points.map((point) => (
        <PointSymbol
          key={point.key}
          {...toCanvasPoint(point, viewport)}
          kind={point.kind}
          label={point.label}
          isSelected={point.key === selectedKey}
        />
      ))}
    </TransformLayer>
  );
});
