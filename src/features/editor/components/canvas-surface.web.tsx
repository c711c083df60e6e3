import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { Point } from "../../../core/model/primitives";
import type { CanvasSurfaceProps } from "./canvas-surface";
import { KEYBOARD_HELP, KeyboardHelp } from "./keyboard-help";

const SURFACE_STYLE = {
  position: "absolute",
  inset: 0,
  display: "flex",
  cursor: "crosshair",
  outline: "none",
} as const;

const ARROW_DIRECTIONS: Readonly<Record<string, Point>> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};
const SHIFT_STEP_COUNT = 20;
const KEY_ZOOM_FACTOR = 1.5;

/** The wheel delta that doubles the zoom. A trackpad pinch sends small deltas with `ctrlKey`. */
const DOUBLING_DELTAS = { wheel: 300, pinch: 70 };

/** Elements that use the arrow keys or the undo shortcut themselves. */
const KEY_CONSUMER_SELECTOR = "input, textarea, [role=slider], [aria-modal]";

/** The shortcuts that work wherever the focus is. */
function findPageAction(event: KeyboardEvent, { commands, history }: CanvasSurfaceProps) {
  if (event.ctrlKey || event.metaKey) {
    if (event.key.toLowerCase() === "z") return event.shiftKey ? history?.redo : history?.undo;
    return event.key === "y" ? history?.redo : undefined;
  }
  const direction = event.altKey ? undefined : ARROW_DIRECTIONS[event.key];
  const stepCount = event.shiftKey ? SHIFT_STEP_COUNT : 1;
  return (
    direction && (() => commands.moveBy({ x: direction.x * stepCount, y: direction.y * stepCount }))
  );
}

/** The shortcuts that work while the canvas has the focus. */
function findFocusedAction(event: KeyboardEvent, { commands }: CanvasSurfaceProps) {
  const actions: Record<string, () => void> = {
    Enter: commands.activate,
    " ": commands.activate,
    Escape: commands.hideCursor,
    Delete: commands.removeSelected,
    Backspace: commands.removeSelected,
    n: () => commands.selectAdjacent(1),
    p: () => commands.selectAdjacent(-1),
    "+": () => commands.zoomBy(KEY_ZOOM_FACTOR),
    "=": () => commands.zoomBy(KEY_ZOOM_FACTOR),
    "-": () => commands.zoomBy(1 / KEY_ZOOM_FACTOR),
  };
  return event.ctrlKey || event.metaKey ? undefined : actions[event.key];
}

/** The click that follows a tap would hit whatever the tap has opened, such as a backdrop. */
function suppressClick(event: TouchEvent): void {
  if (event.cancelable) event.preventDefault();
}

/** Connects the keyboard and the mouse wheel to the canvas. */
export function CanvasSurface(props: CanvasSurfaceProps) {
  const surfaceRef = useRef<HTMLDivElement>(null);
  const [hasKeyboardFocus, setHasKeyboardFocus] = useState(false);

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const surface = surfaceRef.current;
    // A screen that is covered by another stays mounted, but has no `offsetParent`.
    if (!surface?.offsetParent || (event.target as Element).closest(KEY_CONSUMER_SELECTOR)) return;
    const focusedAction = event.target === surface ? findFocusedAction(event, props) : undefined;
    const action = focusedAction ?? findPageAction(event, props);
    if (!action) return;
    event.preventDefault();
    action();
  });

  const handleWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    const { left, top } = (event.currentTarget as Element).getBoundingClientRect();
    const zoomFactor = 2 ** (-event.deltaY / DOUBLING_DELTAS[event.ctrlKey ? "pinch" : "wheel"]);
    props.commands.zoomBy(zoomFactor, { x: event.clientX - left, y: event.clientY - top });
  });

  useEffect(() => {
    const controller = new AbortController();
    const options = { signal: controller.signal, passive: false };
    document.addEventListener("keydown", handleKeyDown, options);
    surfaceRef.current?.addEventListener("wheel", handleWheel, options);
    surfaceRef.current?.addEventListener("touchend", suppressClick, options);
    return () => controller.abort();
  }, []);

  return (
    <div
      ref={surfaceRef}
      role="application"
      aria-label={props.label}
      aria-description={KEYBOARD_HELP}
      tabIndex={0}
      style={SURFACE_STYLE}
      onFocus={({ target }) => setHasKeyboardFocus(target.matches(":focus-visible"))}
      onBlur={() => setHasKeyboardFocus(false)}
      onPointerDown={() => setHasKeyboardFocus(false)}
    >
      {props.children}
      {hasKeyboardFocus && <KeyboardHelp />}
    </div>
  );
}
