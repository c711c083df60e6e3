import { isRightToLeft } from "../../../core/drawing/text-wrap";
import { getMeasureTitle, VIEW_LABELS } from "../../../core/measure/format";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import { formatCount } from "../../../core/text/numbers";
import {
  formatMeasurement,
  formatTaggedDate,
  formatVerdict,
} from "../../progress/domain/change-text";
import { listChanges } from "../../progress/domain/changes";
import { listMeasurements } from "../../progress/domain/measurements";
import { findPreviousMeasurements } from "../../progress/store/history-queries";
import { createReport } from "../../results/domain/report";
import type { ReportView } from "../../results/domain/report-view";
import { createVideoBlocks } from "../../video/domain/video-blocks";
import {
  type Block,
  createHeadingBlock,
  createParagraphBlocks,
  createTextBlock,
  stackBlocks,
} from "../domain/blocks";
import type { ExportContext } from "../domain/export-context";
import type { ExportDocument } from "../domain/page-layout";
import { createTableBlocks } from "../domain/table-blocks";
import { listHandoutBlocks } from "./handout-blocks";
import { createFactsBlock, listMotionBlocks, listSummaryBlocks } from "./summary-blocks";
import { buildViewDocuments, createFileTitle } from "./view-documents";

/** Tabulates the changes that exceed measurement error, and counts the others. */
async function listChangeBlocks({ services }: ExportContext, session: Session): Promise<Block[]> {
  const changes = listChanges(
    await findPreviousMeasurements(services.storage, session),
    listMeasurements(session),
  );
  if (changes.length === 0) return [];
  const rows = changes
    .filter(({ verdict }) => verdict !== "within_error")
    .map((change) => [
      `${getMeasureTitle(change.after.measure)} (${VIEW_LABELS[change.after.view].toLowerCase()})`,
      `${formatMeasurement(change.before)}, ${formatTaggedDate(change.before.session)}`,
      formatMeasurement(change.after),
      { text: formatVerdict(change), style: "strong" } as const,
    ]);
  const columns = [
    { title: "Measure", weight: 2.6 },
    { title: "Before", weight: 2.4 },
    { title: "Now", weight: 1.6 },
    { title: "Change", weight: 1.1 },
  ];
  const note = `Within measurement error: ${changes.length - rows.length} of ${formatCount(changes.length, "measure")}.`;
  return [
    createHeadingBlock("Since the last assessment"),
    { ...createTextBlock(note), keepWithNext: rows.length > 0 },
    ...(rows.length > 0 ? createTableBlocks(columns, rows) : []),
  ];
}

function listExplanationBlocks(views: readonly ReportView[]): Block[] {
  const measures = views.flatMap((view) => view.measures.map(({ result }) => result.measure));
  const descriptions = [...new Set(measures.map(({ description }) => description))];
  if (descriptions.length === 0) return [];
  const explanations = descriptions.map((description, index) => {
    const names = measures
      .filter((measure) => measure.description === description)
      .map(({ name }) => name);
    const block = stackBlocks([
      createTextBlock([...new Set(names)].join(", "), { style: "strong", spaceBefore: 5 }),
      createTextBlock(description),
    ]);
    return { ...block, keepWithNext: index === 0 && descriptions.length > 1 };
  });
  return [createHeadingBlock("What the measures mean"), ...explanations];
}

function listConclusionBlocks(conclusion: string): Block[] {
  const paragraphs = conclusion
    .trim()
    .split(/\n\s*\n/)
    .filter(Boolean);
  if (paragraphs.length === 0) return [];
  return [
    createHeadingBlock("Conclusion"),
    ...paragraphs.flatMap((text, index) =>
      createParagraphBlocks(text, {
        align: isRightToLeft(text) ? "end" : "start",
        spaceBefore: index === 0 ? 0 : 8,
      }),
    ),
  ];
}

/** Builds the content of the PDF of `session`, whatever number of tests it has. */
export async function buildReportDocument(
  context: ExportContext,
  session: Session,
  subject: Subject,
): Promise<ExportDocument> {
  const { caption, summary, views, motionRows, skippedText } = createReport(session, context.units);
  const viewDocuments = await buildViewDocuments(context, session, subject);
  const videoBlocks: Block[] = [];
  for (const video of session.videos.filter(({ status }) => status === "complete")) {
    videoBlocks.push(...(await createVideoBlocks(context.services, video)));
  }
  return {
    fileTitle: createFileTitle(session, subject, "posture report"),
    title: subject.name,
    subtitle: caption,
    blocks: [
      createFactsBlock(session, subject, context.units),
      ...(summary ? listSummaryBlocks(summary) : []),
      ...(skippedText ? [createTextBlock(skippedText, { spaceBefore: 10 })] : []),
      ...listMotionBlocks(motionRows),
      ...(await listChangeBlocks(context, session)),
      ...viewDocuments.flatMap(({ blocks }) => blocks),
      ...videoBlocks,
      ...listExplanationBlocks(views),
      ...listConclusionBlocks(session.conclusion),
      ...listHandoutBlocks(session.handoutExerciseIds),
    ],
  };
}
