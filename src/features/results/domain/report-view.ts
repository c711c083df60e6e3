import { formatLength, getMeasureTitle } from "../../../core/measure/format";
import { getLandmarkName } from "../../../core/measure/landmarks";
import { measureLine } from "../../../core/measure/ruler";
import type { SlotResults } from "../../../core/measure/session-results";
import type { PhotoSlot } from "../../../core/measure/types";
import type { Line, Photo } from "../../../core/model/photo";
import type { UnitSystem } from "../../../core/model/settings";
import { createReportMeasure, type ReportMeasure } from "./report-measure";

export interface ReportRuler {
  readonly line: Line;
  readonly name: string;
  readonly valueText: string;
}

/** One photo slot of a report. */
export interface ReportView {
  readonly slot: PhotoSlot;
  /** Absent when the view was skipped. */
  readonly photo?: Photo;
  readonly measures: readonly ReportMeasure[];
  readonly rulers: readonly ReportRuler[];
  /** Names the measures that have no value, or says why the view has none. */
  readonly note?: string;
  /** Why the landmarks of this view keep the session from being saved, if they do. */
  readonly problemText?: string;
}

export type PhotographedView = ReportView & { readonly photo: Photo };

export function hasPhoto(view: ReportView): view is PhotographedView {
  return view.photo !== undefined;
}

function describeProblem({
  slot,
  missingLandmarks,
  hasSideWarning,
}: SlotResults): string | undefined {
  if (hasSideWarning) {
    return `${slot.title}: left and right look swapped. Check its points before you save.`;
  }
  if (missingLandmarks.length === 0) return undefined;
  const names = missingLandmarks.map(getLandmarkName).join(", ");
  return `${slot.title} needs these points before you can save: ${names}.`;
}

function createNote({ slot, notAssessed }: SlotResults): string | undefined {
  if (slot.phase === "neutral") {
    return "The starting position, from which each movement is measured.";
  }
  if (notAssessed.length === 0) return undefined;
  const note = `Not assessed: ${notAssessed.map(getMeasureTitle).join(", ")}.`;
  return slot.neutralSlotId
    ? `${note} It needs the points of this photo and of the start photo.`
    : note;
}

export function createReportView(slotResults: SlotResults, units: UnitSystem): ReportView {
  const { slot, photo, results } = slotResults;
  return {
    slot,
    photo,
    measures: results.map((result) => createReportMeasure(result, units)),
    rulers: (photo?.rulers ?? []).map((line, index) => ({
      line,
      name: `Ruler ${index + 1}`,
      valueText: formatLength(measureLine(line, photo?.scalePxPerCm), units),
    })),
    note: createNote(slotResults),
    problemText: describeProblem(slotResults),
  };
}
