import { useMemo, useState } from "react";
import type { Point, Size } from "../../../core/model/primitives";
import {
  changeViewport,
  clampToSize,
  fitViewport,
  getCenter,
  toCanvasPoint,
  type Viewport,
  type ViewportChange,
} from "../domain/viewport";

/** Close enough to judge a landmark, with its body part still in view. */
const INSPECTION_ZOOM = 3;
const REVEAL_MARGIN = 24;

/** The zoom and pan of a canvas. They reset when either size changes. */
export function useViewport(canvasSize: Size, { width, height }: Size) {
  const geometry = useMemo(
    () => ({
      canvasSize: { width: canvasSize.width, height: canvasSize.height },
      imageSize: { width, height },
    }),
    [canvasSize.width, canvasSize.height, width, height],
  );
  const fitted = useMemo(() => fitViewport(geometry), [geometry]);
  const [state, setState] = useState({ geometry, viewport: fitted });
  const selectViewport = (current: typeof state) =>
    current.geometry === geometry ? current.viewport : fitted;

  function updateViewport(getChange: (viewport: Viewport) => ViewportChange) {
    setState((current) => {
      const viewport = selectViewport(current);
      return { geometry, viewport: changeViewport(viewport, getChange(viewport), geometry) };
    });
  }

  const viewport = selectViewport(state);
  const center = getCenter(canvasSize);
  return {
    viewport,
    zoom: viewport.scale / fitted.scale,
    applyChange: (change: ViewportChange) => updateViewport(() => change),
    zoomToFit: () => setState({ geometry, viewport: fitted }),

    zoomToPoint: (imagePoint: Point) =>
      updateViewport((current) => ({
        from: toCanvasPoint(imagePoint, current),
        to: center,
        zoomFactor: Math.max(1, (fitted.scale * INSPECTION_ZOOM) / current.scale),
      })),

    /** Pans just far enough to show `imagePoint`. */
    revealPoint: (imagePoint: Point) =>
      updateViewport((current) => {
        const from = toCanvasPoint(imagePoint, current);
        return { from, to: clampToSize(from, canvasSize, REVEAL_MARGIN), zoomFactor: 1 };
      }),
  };
}

export type ViewportControl = ReturnType<typeof useViewport>;
