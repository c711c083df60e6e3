import { getDistance, getMidpoint } from "../../../core/measure/geometry";
import type { Point } from "../../../core/model/primitives";
import type { ViewportChange } from "./viewport";

// Every position in this module is in canvas points.

/** A touch that travels no further than this is a tap. */
const TAP_TOLERANCE = 8;
/** After a long press, travel beyond this is a deliberate fine adjustment. */
const LONG_PRESS_TAP_TOLERANCE = 1;
export const LONG_PRESS_MS = 350;

interface Touch extends Point {
  readonly id: number;
}

/** An existing point that is being dragged or, without `key`, a new one that is being aimed. */
export interface Drag {
  readonly key?: string;
  readonly position: Point;
  readonly touchPosition: Point;
}

export interface TouchListener {
  /** Whether a long press on the background starts to aim a new point. */
  readonly canAim: boolean;
  findTarget(position: Point): (Point & { readonly key: string }) | undefined;
  onTap(position: Point, targetKey: string | undefined): void;
  /** Called with undefined when the drag ends, whether dropped or cancelled. */
  onDrag(drag: Drag | undefined): void;
  onDrop(drag: Drag): void;
  onViewportChange(change: ViewportChange): void;
}

/** A single touch, from its start until it lifts or a second touch joins it. */
interface Press {
  readonly start: Point;
  readonly target: ReturnType<TouchListener["findTarget"]>;
  readonly timeoutId: ReturnType<typeof setTimeout>;
  maxTravel: number;
  isLong: boolean;
}

/** A target keeps its initial offset from the touch, so it never jumps under the finger. */
function toDrag({ start, target }: Press, touch: Point): Drag {
  const origin = target ?? start;
  const position = { x: origin.x + touch.x - start.x, y: origin.y + touch.y - start.y };
  return { key: target?.key, position, touchPosition: touch };
}

function isTap({ target, isLong, maxTravel }: Press): boolean {
  if (!isLong) return maxTravel <= TAP_TOLERANCE;
  return target !== undefined && maxTravel <= LONG_PRESS_TAP_TOLERANCE;
}

/** Recognises taps, drags, pans and pinches in raw touches, identically on every platform. */
export class TouchTracker {
  private readonly touches = new Map<number, Touch>();
  private press?: Press;
  private listener?: TouchListener;

  setListener(listener: TouchListener): void {
    this.listener = listener;
  }

  addTouch(touch: Touch): void {
    this.endPress();
    this.touches.set(touch.id, touch);
    if (this.touches.size > 1) return;
    this.press = {
      start: touch,
      target: this.listener?.findTarget(touch),
      timeoutId: setTimeout(() => this.startLongPress(touch.id), LONG_PRESS_MS),
      maxTravel: 0,
      isLong: false,
    };
  }

  moveTouch(touch: Touch): void {
    const previous = this.touches.get(touch.id);
    if (!previous) return;
    this.touches.set(touch.id, touch);
    const { press } = this;
    if (!press) return this.moveViewport(previous, touch);

    press.maxTravel = Math.max(press.maxTravel, getDistance(press.start, touch));
    if (press.target || press.isLong) this.listener?.onDrag(toDrag(press, touch));
    else if (press.maxTravel > TAP_TOLERANCE) this.moveViewport(previous, touch);
  }

  removeTouch(touch: Touch): void {
    const { press } = this;
    this.touches.delete(touch.id);
    this.endPress();
    if (!press) return;
    if (isTap(press)) this.listener?.onTap(press.start, press.target?.key);
    else if (press.target || press.isLong) this.listener?.onDrop(toDrag(press, touch));
  }

  cancelTouches(): void {
    this.touches.clear();
    this.endPress();
  }

  private startLongPress(touchId: number): void {
    const { press, listener } = this;
    const touch = this.touches.get(touchId);
    if (!press || !touch || press.maxTravel > TAP_TOLERANCE) return;
    if (!press.target && !listener?.canAim) return;
    press.isLong = true;
    listener?.onDrag(toDrag(press, touch));
  }

  private endPress(): void {
    if (!this.press) return;
    clearTimeout(this.press.timeoutId);
    this.press = undefined;
    this.listener?.onDrag(undefined);
  }

  private moveViewport(from: Touch, to: Touch): void {
    const other = [...this.touches.values()].find(({ id }) => id !== to.id);
    if (!other) return this.listener?.onViewportChange({ from, to, zoomFactor: 1 });
    this.listener?.onViewportChange({
      from: getMidpoint(from, other),
      to: getMidpoint(to, other),
      zoomFactor: Math.max(1, getDistance(to, other)) / Math.max(1, getDistance(from, other)),
    });
  }
}
