import type { Photo } from "../model/photo";
import type { Mode } from "../model/primitives";
import type { Metric, Session } from "../model/session";
import { applyRuleTexts, matchConclusionRules } from "./conclusion-rules";
import { computeScale, measureLine } from "./ruler";
import { canCompleteSession, evaluateSession, type SlotResults } from "./session-results";
import { roundForUnit } from "./units";

function applyScale(photo: Photo): Photo {
  const scalePxPerCm = computeScale(photo.calibration);
  return scalePxPerCm === photo.scalePxPerCm ? photo : { ...photo, scalePxPerCm };
}

function listRulerValues({ rulers, scalePxPerCm }: Photo) {
  return rulers.flatMap((ruler, index) => {
    const lengthCm = measureLine(ruler, scalePxPerCm);
    if (lengthCm === undefined) return [];
    const value = roundForUnit(lengthCm, "cm");
    return { key: `ruler_${index + 1}`, value, unit: "cm", estimated: false } as const;
  });
}

function listSlotMetrics({ photo, results }: SlotResults, sessionMode: Mode): Metric[] {
  if (!photo) return [];
  const measureValues = results.map(({ measure: { key, side, unit }, value, flag, estimated }) => ({
    key,
    side,
    value,
    unit,
    flag,
    estimated,
  }));
  return [...measureValues, ...listRulerValues(photo)].map((values) => ({
    ...values,
    photoId: photo.id,
    view: photo.view,
    mode: photo.mode ?? sessionMode,
  }));
}

/** Rewrites every derived field of `input`: scales, metrics, rule texts and status. */
export function recalculateSession(input: Session): Session {
  const session = { ...input, photos: input.photos.map(applyScale) };
  const slotResults = evaluateSession(session);
  const ruleTexts = matchConclusionRules(session.protocol?.conclusionRules ?? [], slotResults);
  return {
    ...session,
    metrics: slotResults.flatMap((results) => listSlotMetrics(results, session.mode)),
    conclusion: applyRuleTexts(session.conclusion, session.ruleTexts, ruleTexts),
    ruleTexts,
    status: session.status === "complete" && canCompleteSession(session) ? "complete" : "draft",
  };
}
