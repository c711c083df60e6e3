import type { Point } from "../../../core/model/primitives";
import type { PointMove } from "./canvas-points";

/** What the user can do on a canvas. Positions are image pixels, inside the image. */
export interface CanvasCallbacks {
  /** While set, every tap places a new point, even on top of an existing one. */
  onPlace?(position: Point): void;
  /** `tapPosition` is absent when the keyboard selects. */
  onSelect?(key: string, tapPosition?: Point): void;
  /** A tap that hits no point, while `onPlace` is not set. */
  onTapBackground?(position: Point): void;
  /** Called once at the end of a drag, and once for each nudge. */
  onMove?(move: PointMove): void;
  /** Adjusts a tapped or dragged position. `key` is undefined for a tap. */
  snapPosition?(position: Point, unitPx: number, key: string | undefined): Point;
  /** The Enter key, while `onPlace` is not set. */
  onConfirm?(): void;
  /** The Delete key, on the selected point. */
  onRemove?(key: string): void;
}

export interface UndoHistory {
  readonly canUndo: boolean;
  readonly canRedo: boolean;
  undo(): void;
  redo(): void;
}

/** What the keyboard, the mouse wheel and the canvas buttons can trigger. */
export interface CanvasCommands {
  /** Moves the cursor if it shows, otherwise the selected point. `steps` counts nudges. */
  moveBy(steps: Point): void;
  /** `focus` is the canvas point that stays fixed. Without it, the active point is centred. */
  zoomBy(zoomFactor: number, focus?: Point): void;
  /** Shows the cursor, places a point at the cursor, or confirms the selected point. */
  activate(): void;
  hideCursor(): void;
  selectAdjacent(indexOffset: 1 | -1): void;
  removeSelected(): void;
}
