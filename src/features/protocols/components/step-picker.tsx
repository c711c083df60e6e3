import { useState } from "react";
import { Button } from "../../../components/button";
import { ListCard } from "../../../components/card";
import { Dialog } from "../../../components/dialog";
import { ChoiceRow } from "../../../components/list-row";
import { createId } from "../../../core/ids";
import { getStepTitle, TESTS } from "../../../core/measure/tests/catalog";
import { type Step, stepTypeSchema } from "../../../core/model/step";
import type { Survey } from "../../../core/model/survey";
import { formatCount } from "../../../core/text/numbers";
import { TEST_ICONS } from "../../sessions/components/test-icons";

const BUILT_IN_TYPES = stepTypeSchema.exclude(["goniometer", "survey"]).options;

/** A repeated photo test would reuse its photos and add nothing, so only a video may repeat. */
function listAddableSteps(steps: readonly Step[], surveys: readonly Survey[]): Step[] {
  const candidates = [
    ...BUILT_IN_TYPES.map((testType): Step => ({ id: createId(), testType })),
    ...surveys.map((survey): Step => ({ id: createId(), testType: "survey", survey })),
  ];
  return candidates.filter(
    ({ testType, survey }) =>
      testType === "video" ||
      !steps.some((step) => step.testType === testType && step.survey?.id === survey?.id),
  );
}

interface StepPickerProps {
  readonly steps: readonly Step[];
  readonly surveys: readonly Survey[];
  /** Receives the new steps in the order in which they were checked. */
  onAdd(steps: Step[]): void;
  onClose(): void;
}

export function StepPicker({ steps, surveys, onAdd, onClose }: StepPickerProps) {
  const [candidates] = useState(() => listAddableSteps(steps, surveys));
  const [selection, setSelection] = useState<Step[]>([]);

  function toggleStep(step: Step) {
    const otherSteps = selection.filter((selectedStep) => selectedStep !== step);
    setSelection(selection.includes(step) ? otherSteps : [...otherSteps, step]);
  }

  function addSelection() {
    onAdd(selection);
    onClose();
  }

  const addButton = (
    <Button
      label={selection.length > 0 ? `Add ${formatCount(selection.length, "test")}` : "Choose tests"}
      disabled={selection.length === 0}
      onPress={addSelection}
    />
  );
  return (
    <Dialog title="Add tests" actions={addButton} onClose={onClose}>
      <ListCard>
        {candidates.map((step) => (
          <ChoiceRow
            key={step.id}
            role="checkbox"
            icon={TEST_ICONS[step.testType]}
            title={getStepTitle(step)}
            subtitle={TESTS[step.testType].summary}
            checked={selection.includes(step)}
            onPress={() => toggleStep(step)}
          />
        ))}
      </ListCard>
    </Dialog>
  );
}
