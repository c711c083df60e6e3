import { type DrawingElement, transformElements } from "../../../core/drawing/drawing";
import { OVERLAY_COLORS } from "../../../core/drawing/overlay-colors";
import { toRect } from "../../../core/drawing/sizes";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import type { TrackedFrame } from "../../../core/model/video-track";
import type { Services } from "../../../core/services";
import {
  type Block,
  combineBlocks,
  createHeadingBlock,
  createParagraphBlocks,
  createTextBlock,
  stackBlocks,
} from "../../reports/domain/blocks";
import { CONTENT_WIDTH, PAPER_PALETTE } from "../../reports/domain/paper";
import { createTableBlocks } from "../../reports/domain/table-blocks";
import { type AngleSeries, computeAngleSeries, findSample } from "./angle-series";
import { layOutChart } from "./chart-layout";
import { getFrameSize } from "./corrections";
import { createFrameShapes } from "./frame-shapes";
import { addKeyFramePictures, type KeyFrame, selectKeyFrames } from "./key-frames";
import { readTrack } from "./track-file";
import {
  describeGaps,
  describeWarnings,
  describeVideo,
  formatSample,
  formatSeconds,
  formatStatistics,
  METHOD_NOTE,
  STATISTIC_LABELS,
} from "./video-text";

const CHART_STYLE = { width: CONTENT_WIDTH, height: 76, fontSize: 8, palette: PAPER_PALETTE };
const KEY_FRAME_GAP = 9;

function createStatisticsTable(seriesList: readonly AngleSeries[]): Block[] {
  return createTableBlocks(
    [
      { title: "Angle", weight: 2.2 },
      ...STATISTIC_LABELS.map((title) => ({ title, align: "end" as const })),
    ],
    seriesList.map(({ measure: { name }, statistics }) => [
      { text: statistics?.estimated ? `${name} (estimated)` : name, style: "strong" },
      ...formatStatistics(statistics),
    ]),
  );
}

function createChartBlock(series: AngleSeries, frames: readonly TrackedFrame[]): Block {
  const { backdrop, lines } = layOutChart(series, frames, CHART_STYLE);
  const lineShapes = lines.map((points): DrawingElement => ({
    kind: "polyline",
    points,
    color: PAPER_PALETTE.primary,
    width: 1.3,
  }));
  return stackBlocks([
    createTextBlock(series.measure.name, { style: "strong", spaceBefore: 10 }),
    { height: CHART_STYLE.height, elements: [...backdrop, ...lineShapes] },
  ]);
}

function createKeyFrameBlock(
  { frame, frameIndex, title, pictureUri }: KeyFrame,
  video: VideoAnalysis,
  seriesList: readonly AngleSeries[],
  width: number,
): Block {
  const scale = width / video.widthPx;
  const rect = toRect(getFrameSize(video));
  const picture: DrawingElement = pictureUri
    ? { kind: "image", ...rect, uri: pictureUri }
    : { kind: "rect", ...rect, color: OVERLAY_COLORS.mask };
  const overlay = createFrameShapes(frame, video, 0.5 / scale);
  const readings = seriesList.map(
    (series) => `${series.measure.name} ${formatSample(findSample(series, frameIndex))}`,
  );
  return stackBlocks([
    { height: rect.h * scale, elements: transformElements([picture, ...overlay], { scale }) },
    createTextBlock(formatSeconds(frame.t), { style: "strong", width, spaceBefore: 4 }),
    createTextBlock(title, { style: "label", width }),
    createTextBlock(readings.join("\n"), { style: "caption", width, spaceBefore: 2 }),
  ]);
}

function createKeyFrameRows(
  keyFrames: readonly KeyFrame[],
  video: VideoAnalysis,
  seriesList: readonly AngleSeries[],
): Block[] {
  const columnCount = video.widthPx > video.heightPx ? 2 : 4;
  const columnPitch = (CONTENT_WIDTH + KEY_FRAME_GAP) / columnCount;
  const parts = keyFrames.map((keyFrame, index) => ({
    block: createKeyFrameBlock(keyFrame, video, seriesList, columnPitch - KEY_FRAME_GAP),
    x: (index % columnCount) * columnPitch,
  }));
  return Array.from({ length: Math.ceil(parts.length / columnCount) }, (_, rowIndex) => ({
    ...combineBlocks(parts.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)),
    spaceBefore: rowIndex === 0 ? 0 : KEY_FRAME_GAP,
  }));
}

/** The table, charts and masked key frames of an analysed video, for a PDF. */
export async function createVideoBlocks(
  services: Services,
  video: VideoAnalysis,
): Promise<Block[]> {
  if (!video.framesUri) return [];
  const track = await readTrack(services.device.files, video.framesUri);
  const { frames } = track;
  const seriesList = computeAngleSeries(frames, video);
  const keyFrames = selectKeyFrames(seriesList, frames);
  const picturedFrames = await addKeyFramePictures(services, video, frames, keyFrames);
  const notes = [describeWarnings(track), describeGaps(video, track), METHOD_NOTE];
  return [
    createHeadingBlock("Movement"),
    { ...createTextBlock(describeVideo(video, track), { style: "caption" }), keepWithNext: true },
    ...createStatisticsTable(seriesList),
    ...createParagraphBlocks(notes.filter(Boolean).join(" "), { style: "caption", spaceBefore: 6 }),
    ...seriesList.flatMap((series) => (series.statistics ? createChartBlock(series, frames) : [])),
    ...(keyFrames.length > 0 ? [createHeadingBlock("Key frames")] : []),
    ...createKeyFrameRows(picturedFrames, video, seriesList),
  ];
}
