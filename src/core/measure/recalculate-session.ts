import type { Photo } from "../model/photo";
import type { Metric, Session } from "../model/session";
import { applyRuleTexts, matchConclusionRules } from "./conclusion-rules";
import { computeScale, measureLine } from "./ruler";
import { canCompleteSession, evaluateSession, type SlotResults } from "./session-results";
import { roundForUnit } from "./units";

function applyScale(photo: Photo): Photo {
  const scalePxPerCm = computeScale(photo.calibration);
  return scalePxPerCm === photo.scalePxPerCm ? photo : { ...photo, scalePxPerCm };
}

function listRulerMetrics({ id: photoId, view, rulers, scalePxPerCm }: Photo): Metric[] {
  return rulers.flatMap((ruler, index) => {
    const lengthCm = measureLine(ruler, scalePxPerCm);
    if (lengthCm === undefined) return [];
    const value = roundForUnit(lengthCm, "cm");
    return { key: `ruler_${index + 1}`, photoId, view, value, unit: "cm", estimated: false };
  });
}

function listSlotMetrics({ photo, results }: SlotResults): Metric[] {
  if (!photo) return [];
  const measureMetrics = results.map(({ measure, value, flag, estimated }) => ({
    key: measure.key,
    photoId: photo.id,
    view: photo.view,
    side: measure.side,
    value,
    unit: measure.unit,
    flag,
    estimated,
  }));
  return [...measureMetrics, ...listRulerMetrics(photo)];
}

/** Rewrites every derived field of `input`: scales, metrics, rule texts and status. */
export function recalculateSession(input: Session): Session {
  const session = { ...input, photos: input.photos.map(applyScale) };
  const slotResults = evaluateSession(session);
  const ruleTexts = matchConclusionRules(session.protocol?.conclusionRules ?? [], slotResults);
  return {
    ...session,
    metrics: slotResults.flatMap(listSlotMetrics),
    conclusion: applyRuleTexts(session.conclusion, session.ruleTexts, ruleTexts),
    ruleTexts,
    status: session.status === "complete" && canCompleteSession(session) ? "complete" : "draft",
  };
}
