import { type ReactNode, useState } from "react";
import type { Shape } from "../../../core/drawing/shapes";
import type { Landmark } from "../../../core/model/photo";
import { type PointMove, toLandmarkPoint } from "../domain/canvas-points";
import { PointCanvas, type PointCanvasProps } from "./point-canvas";

interface LandmarkCanvasProps extends Omit<
  PointCanvasProps,
  "points" | "createShapes" | "onDrag" | "children"
> {
  readonly landmarks: readonly Landmark[];
  /** `liveLandmarks` includes the drag in progress. */
  createShapes?(liveLandmarks: Landmark[], unitPx: number): readonly Shape[];
  /** Renders absolutely positioned views over the photo, such as live values. */
  children?(liveLandmarks: Landmark[]): ReactNode;
}

/** A `PointCanvas` of landmarks that previews a drag itself, without re-rendering its parent. */
export function LandmarkCanvas({
  landmarks,
  createShapes,
  children,
  ...props
}: LandmarkCanvasProps) {
  const [drag, setDrag] = useState<PointMove>();
  const liveLandmarks = landmarks.map((landmark) =>
    landmark.key === drag?.key
      ? { ...landmark, ...drag.position, confirmed: true, lost: false }
      : landmark,
  );
  return (
    <PointCanvas
      {...props}
      points={liveLandmarks.map(toLandmarkPoint)}
      createShapes={createShapes && ((unitPx) => createShapes(liveLandmarks, unitPx))}
      onDrag={setDrag}
    >
      {children?.(liveLandmarks)}
    </PointCanvas>
  );
}
