import { hasSide } from "../../../core/measure/conclusion-rules";
import { listSlots } from "../../../core/measure/slots";
import { getStepTitle } from "../../../core/measure/tests/catalog";
import type { Protocol } from "../../../core/model/protocol";
import type { Step } from "../../../core/model/step";

/** A measure to which a conclusion rule can refer. */
export interface RuleMeasure {
  readonly key: string;
  readonly name: string;
  /** The title of the first step that gives the measure. */
  readonly stepTitle: string;
  readonly hasSide: boolean;
}

/** Lists the measures of `steps` that get a flag, each once, in step order. */
export function listRuleMeasures(steps: readonly Step[]): RuleMeasure[] {
  const measures = steps.flatMap((step) =>
    listSlots([step]).flatMap((slot) =>
      slot.measures
        .filter((measure) => measure.bands ?? measure.gradedBy)
        .map((measure) => ({
          key: measure.key,
          name: measure.name,
          stepTitle: getStepTitle(step),
          hasSide: hasSide(measure, slot),
        })),
    ),
  );
  return measures.filter(
    (measure, index) => measures.findIndex(({ key }) => key === measure.key) === index,
  );
}

/** True when no step gives a rule's measure, as after an angle is removed from a survey. */
export function hasOrphanedRule({ steps, conclusionRules }: Protocol): boolean {
  const measureKeys = listRuleMeasures(steps).map(({ key }) => key);
  return conclusionRules.some(({ metricKey }) => !measureKeys.includes(metricKey));
}
