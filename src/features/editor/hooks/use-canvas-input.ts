import { useState } from "react";
import { toRect } from "../../../core/drawing/sizes";
import { containsPoint } from "../../../core/measure/geometry";
import type { Point, Size } from "../../../core/model/primitives";
import type { CanvasCallbacks, CanvasCommands } from "../domain/canvas-input";
import { type CanvasPoint, findHitPoint, type PointMove } from "../domain/canvas-points";
import type { Drag } from "../domain/touch-tracker";
import { clampToSize, getCenter, toCanvasPoint, toImagePoint } from "../domain/viewport";
import { useTouchGesture } from "./use-touch-gesture";
import type { ViewportControl } from "./use-viewport";

/** In display points, so a nudge gets finer as the zoom increases. */
const NUDGE_DISTANCE = 0.5;

export interface CanvasInputProps extends CanvasCallbacks {
  readonly imageSize: Size;
  readonly points: readonly CanvasPoint[];
  /** The point that the nudge buttons and arrow keys move. */
  readonly selectedKey?: string;
  /** Reports a drag in progress, which the owner previews in `points`; undefined when it ends. */
  onDrag(move: PointMove | undefined): void;
}

/** Translates touches and commands into the callbacks of `props`. */
export function useCanvasInput(
  props: CanvasInputProps,
  canvasSize: Size,
  control: ViewportControl,
) {
  const { imageSize, points, selectedKey, onPlace, onMove } = props;
  const { viewport } = control;
  const unitPx = 1 / viewport.scale;
  const canvasCenter = getCenter(canvasSize);
  const selectedPoint = points.find(({ key }) => key === selectedKey);

  /** Its `position` is in image pixels. */
  const [drag, setDrag] = useState<Drag>();
  /** Where the keyboard will place the next point. */
  const [cursorPosition, setCursorPosition] = useState<Point>();
  const cursor = onPlace && cursorPosition;

  function resolvePosition(canvasPosition: Point, key?: string): Point {
    const position = clampToSize(toImagePoint(canvasPosition, viewport), imageSize);
    return props.snapPosition?.(position, unitPx, key) ?? position;
  }

  function isOnImage(canvasPosition: Point): boolean {
    return containsPoint(toRect(imageSize), toImagePoint(canvasPosition, viewport));
  }

  const gesture = useTouchGesture({
    canAim: onPlace !== undefined,
    onViewportChange: control.applyChange,
    findTarget(position) {
      const point = findHitPoint(points, toImagePoint(position, viewport), unitPx);
      return point && { key: point.key, ...toCanvasPoint(point, viewport) };
    },
    onTap(position, targetKey) {
      if (!onPlace && targetKey) props.onSelect?.(targetKey, resolvePosition(position));
      else if (isOnImage(position)) (onPlace ?? props.onTapBackground)?.(resolvePosition(position));
    },
    onDrag(canvasDrag) {
      const imageDrag = canvasDrag && {
        ...canvasDrag,
        position: resolvePosition(canvasDrag.position, canvasDrag.key),
      };
      setCursorPosition(undefined);
      setDrag(imageDrag);
      props.onDrag(
        imageDrag?.key
          ? { key: imageDrag.key, position: imageDrag.position, input: "drag" }
          : undefined,
      );
    },
    onDrop({ key, position }) {
      if (key) onMove?.({ key, position: resolvePosition(position, key), input: "drag" });
      else if (isOnImage(position)) onPlace?.(resolvePosition(position));
    },
  });

  const activePosition = cursor ?? selectedPoint ?? toImagePoint(canvasCenter, viewport);
  const commands: CanvasCommands = {
    moveBy(steps) {
      const stepPx = NUDGE_DISTANCE * unitPx;
      const position = clampToSize(
        { x: activePosition.x + steps.x * stepPx, y: activePosition.y + steps.y * stepPx },
        imageSize,
      );
      if (selectedPoint && !cursor) onMove?.({ key: selectedPoint.key, position, input: "nudge" });
      else setCursorPosition(position);
      control.revealPoint(position);
    },
    zoomBy: (zoomFactor, focus) =>
      control.applyChange({
        from: focus ?? toCanvasPoint(activePosition, viewport),
        to: focus ?? canvasCenter,
        zoomFactor,
      }),
    activate() {
      if (!onPlace) props.onConfirm?.();
      else if (cursor) onPlace(resolvePosition(toCanvasPoint(cursor, viewport)));
      else setCursorPosition(activePosition);
    },
    hideCursor: () => setCursorPosition(undefined),
    selectAdjacent(indexOffset) {
      const index = selectedPoint ? points.indexOf(selectedPoint) + indexOffset : 0;
      const point = points[(index + points.length) % points.length];
      if (!point) return;
      setCursorPosition(undefined);
      props.onSelect?.(point.key);
      control.revealPoint(point);
    },
    removeSelected: () => selectedPoint && props.onRemove?.(selectedPoint.key),
  };

  return { gesture, commands, drag, cursor, canNudge: Boolean(cursor ?? selectedPoint) };
}
