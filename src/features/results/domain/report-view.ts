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
  /** Names the measures that have no value. Absent when there are none. */
  readonly notAssessedText?: string;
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
  if (hasSideWarning)
    return `${slot.title}: left and right look swapped. Check its points before you save.`;
  if (missingLandmarks.length === 0) return undefined;
  const names = missingLandmarks.map(getLandmarkName).join(", ");
  return `${slot.title} needs these points before you can save: ${names}.`;
}

export function createReportView(slotResults: SlotResults, units: UnitSystem): ReportView {
  const { slot, photo, results, notAssessed } = slotResults;
  return {
    slot,
    photo,
    measures: results.map((result) => createReportMeasure(result, units)),
    rulers: (photo?.rulers ?? []).map((line, index) => ({
      line,
      name: `Ruler ${index + 1}`,
      valueText: formatLength(measureLine(line, photo?.scalePxPerCm), units),
    })),
    notAssessedText:
      notAssessed.length > 0
        ? `Not assessed: ${notAssessed.map(getMeasureTitle).join(", ")}.`
        : undefined,
    problemText: describeProblem(slotResults),
  };
}
