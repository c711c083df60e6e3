import type { KeyboardEvent, MouseEvent, PointerEvent } from "react";
import type { WipeSurfaceProps } from "./wipe-surface";

const SURFACE_STYLE = {
  position: "relative",
  cursor: "ew-resize",
  touchAction: "pan-y pinch-zoom",
  userSelect: "none",
} as const;

/** Makes its whole area a horizontal slider, for touch, mouse and keyboard. */
export function WipeSurface(props: WipeSurfaceProps) {
  const { label, size, percent, stepPercent, onChange, children } = props;

  function moveDivider({ clientX, currentTarget }: MouseEvent) {
    onChange((100 * (clientX - currentTarget.getBoundingClientRect().left)) / size.width);
  }

  function handlePointerMove(event: PointerEvent) {
    // A vertical swipe sends a few events before the browser takes it over to scroll.
    const isHorizontal = Math.abs(event.movementX) > Math.abs(event.movementY);
    if (isHorizontal && event.currentTarget.hasPointerCapture(event.pointerId)) moveDivider(event);
  }

  function handleKeyDown(event: KeyboardEvent) {
    const percentsByKey: Record<string, number> = {
      ArrowLeft: percent - stepPercent,
      ArrowDown: percent - stepPercent,
      ArrowRight: percent + stepPercent,
      ArrowUp: percent + stepPercent,
      Home: 0,
      End: 100,
    };
    const nextPercent = percentsByKey[event.key];
    if (nextPercent === undefined || event.altKey) return;
    event.preventDefault();
    onChange(nextPercent);
  }

  return (
    <div
      role="slider"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      tabIndex={0}
      style={{ ...SURFACE_STYLE, ...size }}
      onPointerDown={(event) => event.currentTarget.setPointerCapture(event.pointerId)}
      onPointerMove={handlePointerMove}
      onPointerUp={moveDivider}
      onKeyDown={handleKeyDown}
    >
      {children}
    </div>
  );
}
