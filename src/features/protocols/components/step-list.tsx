import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useFieldArray, useFormState } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/button";
import { Card } from "../../../components/card";
import { IconButton } from "../../../components/icon-button";
import { LAYOUT, Row } from "../../../components/layout";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import { FieldError } from "../../../components/text-field";
import { getStepTitle } from "../../../core/measure/tests/catalog";
import type { Survey } from "../../../core/model/survey";
import { SPACING } from "../../../theme/tokens";
import type { ProtocolContent } from "../domain/protocol-form";
import { describeWorkload } from "../domain/workload";
import { MotionField } from "./motion-field";
import { StepPicker } from "./step-picker";

export function StepList({ surveys }: { readonly surveys: readonly Survey[] }) {
  const stepErrors = useFormState<ProtocolContent>().errors.steps;
  // The default `keyName` would overwrite each step's own id.
  const { fields, append, move, remove, update } = useFieldArray<ProtocolContent, "steps", "key">({
    name: "steps",
    keyName: "key",
  });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Section title="Steps">
      <Text variant="caption" tone="muted">
        {describeWorkload(fields)}
      </Text>
      {fields.map(({ key, ...step }, index) => {
        const title = getStepTitle(step);
        return (
          <Card key={step.id} role="group" aria-label={`Step ${index + 1}`} style={styles.card}>
            <Row gap="xs">
              <Text variant="strong" style={LAYOUT.fill}>
                {index + 1}. {title}
              </Text>
              <IconButton
                icon={ArrowUp}
                label={`Move ${title} up`}
                disabled={index === 0}
                onPress={() => move(index, index - 1)}
              />
              <IconButton
                icon={ArrowDown}
                label={`Move ${title} down`}
                disabled={index === fields.length - 1}
                onPress={() => move(index, index + 1)}
              />
              <IconButton icon={Trash} label={`Remove ${title}`} onPress={() => remove(index)} />
            </Row>
            {step.testType === "range_of_motion" && (
              <MotionField
                error={stepErrors?.[index]?.motionKeys?.message}
                value={step}
                onChange={(motions) => update(index, { ...step, ...motions })}
              />
            )}
          </Card>
        );
      })}
      <Button
        variant="secondary"
        icon={Plus}
        label="Add tests"
        onPress={() => setIsPickerOpen(true)}
      />
      <FieldError message={(stepErrors?.root ?? stepErrors)?.message} />
      {isPickerOpen && (
        <StepPicker
          steps={fields}
          surveys={surveys}
          onAdd={append}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
});
