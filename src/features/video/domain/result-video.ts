import { transformShape } from "../../../core/drawing/drawing";
import { OVERLAY_COLORS } from "../../../core/drawing/overlay-colors";
import type { Shape } from "../../../core/drawing/shapes";
import { scaleRectOutward } from "../../../core/drawing/sizes";
import { computeAngleSeries, findSample } from "./angle-series";
import { type ExportSource, findExportMasks } from "./export-masks";
import { createFrameShapes } from "./frame-shapes";
import { layOutPanel } from "./result-panel";
import { describeFrame, formatSample, formatSeconds } from "./video-text";

/** The longer side of the picture in the result, whatever the size of the source. */
const PICTURE_SIDE_PX = 1280;

/** The size of one display point of the overlay, in the result's pixels. */
const OVERLAY_UNIT_PX = 2.2;

/** The part of the progress that finding faces takes. */
const MASK_PROGRESS = 0.7;

interface RenderOptions {
  /** A path in `Device.files`. */
  readonly outputPath: string;
  onProgress(progress: number): void;
  readonly signal: AbortSignal;
}

/** H.264 needs even dimensions. */
const roundDownToEven = (value: number) => 2 * Math.floor(Math.round(value) / 2);

/** Writes the analysed frames as an MP4 with their masks, overlay, live angles and disclaimer. */
export async function renderResultVideo(
  source: ExportSource,
  { outputPath, onProgress, signal }: RenderOptions,
): Promise<void> {
  const { video, file, frames } = source;
  const masksByFrame = await findExportMasks(source, {
    onProgress: (progress) => onProgress(MASK_PROGRESS * progress),
    signal,
  });
  const seriesList = computeAngleSeries(frames, video);
  const scale = PICTURE_SIDE_PX / Math.max(file.width, file.height);
  const width = roundDownToEven(file.width * scale);
  const pictureHeight = roundDownToEven(file.height * scale);

  function layOutFramePanel(index: number, caption = "") {
    const readings = seriesList.map((series) => ({
      name: series.measure.name,
      value: formatSample(findSample(series, index)),
    }));
    return layOutPanel({ caption, readings }, width);
  }

  function getShapes(index: number): Shape[] {
    const frame = frames[index];
    const masks = masksByFrame[index];
    if (!frame || !masks) throw new RangeError(`Frame index ${index} is out of range.`);
    const caption = ["Aplomb", formatSeconds(frame.t), describeFrame(frame, video)];
    const panel = layOutFramePanel(index, caption.filter(Boolean).join(" · "));
    const panelTransform = { x: 0, y: pictureHeight / scale, scale: 1 / scale };
    return [
      ...masks.map((mask): Shape => ({
        kind: "rect",
        ...scaleRectOutward(mask, 1),
        color: OVERLAY_COLORS.mask,
      })),
      ...createFrameShapes(frame, video, OVERLAY_UNIT_PX / scale),
      ...panel.shapes.map((shape) => transformShape(shape, panelTransform)),
    ];
  }

  await file.encode({
    timesMs: frames.map(({ t }) => t),
    outputSize: { width, height: pictureHeight + layOutFramePanel(0).height },
    scale,
    getShapes,
    outputPath,
    onProgress: (progress) => onProgress(MASK_PROGRESS + (1 - MASK_PROGRESS) * progress),
    signal,
  });
}
