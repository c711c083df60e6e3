import type { DrawingElement } from "../../../core/drawing/drawing";
import { toRect } from "../../../core/drawing/sizes";
import { getMeasureTitle } from "../../../core/measure/format";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import { formatDate } from "../../../core/text/dates";
import { describeVisit } from "../../../core/text/visit";
import {
  type Block,
  combineBlocks,
  createHeadingBlock,
  createParagraphBlocks,
  createTextBlock,
  stackBlocks,
} from "../../reports/domain/blocks";
import type { ExportContext } from "../../reports/domain/export-context";
import type { ExportDocument } from "../../reports/domain/page-layout";
import { CONTENT_WIDTH, PAPER_PALETTE } from "../../reports/domain/paper";
import {
  createTableBlocks,
  type TableCell,
  type TableColumn,
} from "../../reports/domain/table-blocks";
import { createFileTitle } from "../../reports/session-report/view-documents";
import { alignPhotos, getVisibleRect } from "./alignment";
import {
  describeChange,
  formatDifference,
  formatMeasurement,
  formatTaggedDate,
  formatThreshold,
  formatVerdict,
  summarizeChanges,
  VERDICT_TONES,
} from "./change-text";
import type { Change } from "./changes";
import { createChartBlock } from "./chart-block";
import { explainVerdicts, isRealChange, listReportCharts, type ViewComparison } from "./comparison";
import type { Measurement } from "./measurements";
import { createPaneShapes } from "./pane-shapes";
import { type Pair, type Stage, STAGE_LABELS, STAGES } from "./session-pair";

const COLUMN_GAP = 15;
const COLUMN_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2;
const PANE_SIZE = { width: COLUMN_WIDTH, height: 290 };
const OVERLAY_UNIT = 0.55;
const MAX_PHOTO_SIDE_PX = 1600;

const TABLE_COLUMNS: readonly TableColumn[] = [
  { title: "Measure", weight: 2.35 },
  { title: STAGE_LABELS.before, weight: 2 },
  { title: STAGE_LABELS.after, weight: 2 },
  { title: "Change", weight: 0.95, align: "end" },
  { title: "Error", weight: 0.85, align: "end" },
  { title: "Reading", weight: 2.55 },
];

export interface Comparison {
  readonly subject: Subject;
  readonly sessions: Pair<Session>;
  readonly views: readonly ViewComparison[];
}

function combineColumns(blocks: readonly Block[]): Block {
  return combineBlocks(
    blocks.map((block, index) => ({ block, x: index * (COLUMN_WIDTH + COLUMN_GAP) })),
  );
}

async function createPaneBlock(
  context: ExportContext,
  session: Session,
  view: ViewComparison,
  stage: Stage,
): Promise<Block> {
  const photo = view.photos[stage];
  const transform = alignPhotos(view.photos, view.slot, PANE_SIZE)[stage];
  const { offset, scale, rotationDeg } = transform;
  const clip = toRect(PANE_SIZE);
  const elements: DrawingElement[] = [{ kind: "rect", ...clip, color: PAPER_PALETTE.field }];
  const uri = await context.loadMaskedPhoto(session.id, photo.id, {
    maxSidePx: MAX_PHOTO_SIDE_PX,
    visibleRect: getVisibleRect(transform, PANE_SIZE),
  });
  if (uri) {
    const rect = { ...offset, w: photo.widthPx * scale, h: photo.heightPx * scale };
    elements.push({ kind: "image", uri, ...rect, rotationDeg, clip });
  }
  elements.push(...createPaneShapes(photo, view.results[stage], transform, OVERLAY_UNIT));

  const caption = `${STAGE_LABELS[stage]}: ${formatTaggedDate(session)}`;
  return stackBlocks([
    { height: PANE_SIZE.height, elements },
    createTextBlock(caption, {
      style: "strong",
      width: COLUMN_WIDTH,
      align: "middle",
      spaceBefore: 3,
    }),
  ]);
}

function createTableRow(change: Change): TableCell[] {
  const text = formatVerdict(change);
  const color = PAPER_PALETTE[VERDICT_TONES[change.verdict]];
  return [
    getMeasureTitle(change.after.measure),
    ...STAGES.map((stage) => formatMeasurement(change[stage])),
    formatDifference(change),
    formatThreshold(change),
    isRealChange(change) ? { text, color, style: "strong" } : text,
  ];
}

async function createViewBlocks(
  context: ExportContext,
  sessions: Pair<Session>,
  view: ViewComparison,
): Promise<Block[]> {
  const panes: Block[] = [];
  for (const stage of STAGES) {
    panes.push(await createPaneBlock(context, sessions[stage], view, stage));
  }
  const rows = view.changes.map(createTableRow);
  return [
    createHeadingBlock(view.slot.title),
    combineColumns(panes),
    ...(rows.length > 0 ? createTableBlocks(TABLE_COLUMNS, rows) : []),
  ];
}

function createChartBlocks(sessions: Pair<Session>, history: readonly Measurement[]): Block[] {
  const charts = listReportCharts(sessions, history).map(({ measure, seriesList }) =>
    createChartBlock(measure, seriesList, COLUMN_WIDTH),
  );
  const rows = Array.from({ length: Math.ceil(charts.length / 2) }, (_, rowIndex) => ({
    ...combineColumns(charts.slice(2 * rowIndex, 2 * rowIndex + 2)),
    spaceBefore: rowIndex === 0 ? 0 : COLUMN_GAP,
  }));
  return rows.length > 0 ? [createHeadingBlock("Over time"), ...rows] : [];
}

const createLegendBlocks = (changes: readonly Change[]) =>
  createParagraphBlocks(explainVerdicts(changes), { style: "caption", spaceBefore: 6 });

function createTitles({ subject, sessions }: Comparison, documentName: string) {
  const period = `${formatDate(sessions.before.date)} to ${formatDate(sessions.after.date)}`;
  return {
    fileTitle: createFileTitle(sessions.after, subject, documentName.toLowerCase()),
    title: subject.name,
    subtitle: `${documentName}, ${period}`,
  };
}

/** One view side by side with its table of changes, for a JPEG. */
export async function buildComparisonPicture(
  context: ExportContext,
  comparison: Comparison,
  view: ViewComparison,
): Promise<ExportDocument> {
  const titles = createTitles(comparison, "Before and after");
  const viewBlocks = await createViewBlocks(context, comparison.sessions, view);
  return {
    ...titles,
    fileTitle: `${titles.fileTitle} ${view.slot.title}`,
    blocks: [...viewBlocks, ...createLegendBlocks(view.changes)],
  };
}

/** Every shared view with its table of changes, then the charts of `history`, for a PDF. */
export async function buildProgressReport(
  context: ExportContext,
  comparison: Comparison,
  history: readonly Measurement[],
): Promise<ExportDocument> {
  const { sessions, views } = comparison;
  const changes = views.flatMap((view) => view.changes);
  const blocks = [
    ...STAGES.flatMap((stage) => {
      const { date, visit } = sessions[stage];
      const details = [formatDate(date), ...describeVisit(visit)].join(" · ");
      return createParagraphBlocks(`${STAGE_LABELS[stage]}: ${details}`);
    }),
    createHeadingBlock("Summary"),
    createTextBlock(summarizeChanges(changes), { style: "strong" }),
    ...changes.filter(isRealChange).map((change) => createTextBlock(describeChange(change))),
    ...createLegendBlocks(changes),
  ];
  for (const view of views) blocks.push(...(await createViewBlocks(context, sessions, view)));
  blocks.push(...createChartBlocks(sessions, history));
  return { ...createTitles(comparison, "Progress report"), blocks };
}
