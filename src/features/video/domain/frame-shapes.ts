import { createLandmarkShapes, createMeasureShapes } from "../../../core/drawing/measure-shapes";
import type { Shape } from "../../../core/drawing/shapes";
import { evaluateMeasure } from "../../../core/measure/engine";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import type { TrackedFrame } from "../../../core/model/video-track";
import { toMeasuredFrame } from "./angle-series";
import { listVideoMeasures } from "./video-angles";

/** The lines and arcs of every angle that has a value in `frame`. */
export function createAngleShapes(frame: TrackedFrame, video: VideoAnalysis, unitPx: number) {
  const measuredFrame = toMeasuredFrame(frame, video);
  return listVideoMeasures(video).flatMap((measure): Shape[] => {
    const result = evaluateMeasure(measure, measuredFrame);
    return result ? createMeasureShapes(result, measuredFrame, unitPx) : [];
  });
}

/** The angles and landmarks of `frame`. `unitPx` is one display point in the frame's pixels. */
export function createFrameShapes(frame: TrackedFrame, video: VideoAnalysis, unitPx: number) {
  return [
    ...createAngleShapes(frame, video, unitPx),
    ...frame.landmarks.flatMap((landmark) => createLandmarkShapes(landmark, unitPx)),
  ];
}
