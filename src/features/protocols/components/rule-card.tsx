import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { Button } from "../../../components/button";
import { Card, ListCard } from "../../../components/card";
import { ChipGroup } from "../../../components/chips";
import { Dialog } from "../../../components/dialog";
import { FormTextField } from "../../../components/form-text-field";
import { IconButton } from "../../../components/icon-button";
import { Column, Row } from "../../../components/layout";
import { ChoiceRow } from "../../../components/list-row";
import { PickerField } from "../../../components/picker-field";
import { Text } from "../../../components/text";
import { SIDE_PLACEHOLDER, VALUE_PLACEHOLDER } from "../../../core/measure/conclusion-rules";
import { FLAG_LABELS } from "../../../core/measure/format";
import { flagSchema } from "../../../core/model/primitives";
import { ORPHANED_RULE_MESSAGE, type ProtocolContent } from "../domain/protocol-form";
import type { RuleMeasure } from "../domain/rule-measures";

const FLAG_OPTIONS = flagSchema.options.map((flag) => ({ value: flag, label: FLAG_LABELS[flag] }));

interface MeasurePickerProps {
  readonly measures: readonly RuleMeasure[];
  readonly selectedKey: string;
  onPick(key: string): void;
  onClose(): void;
}

function MeasurePicker({ measures, selectedKey, onPick, onClose }: MeasurePickerProps) {
  return (
    <Dialog title="Choose a measure" onClose={onClose}>
      {measures.length === 0 ? (
        <Text tone="muted">
          Add a photo test first. A survey angle appears here once it has a normal range.
        </Text>
      ) : (
        <ListCard>
          {measures.map(({ key, name, stepTitle }) => (
            <ChoiceRow
              key={key}
              role="radio"
              title={name}
              subtitle={stepTitle}
              checked={key === selectedKey}
              onPress={() => {
                onPick(key);
                onClose();
              }}
            />
          ))}
        </ListCard>
      )}
    </Dialog>
  );
}

interface RuleCardProps {
  readonly index: number;
  readonly measures: readonly RuleMeasure[];
  onRemove(): void;
}

export function RuleCard({ index, measures, onRemove }: RuleCardProps) {
  const { control, getValues, setFocus, setValue } = useFormContext<ProtocolContent>();
  const metricKey = useController({ control, name: `conclusionRules.${index}.metricKey` });
  const flag = useController({ control, name: `conclusionRules.${index}.flag` });
  const textPath = `conclusionRules.${index}.text` as const;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const measure = measures.find(({ key }) => key === metricKey.field.value);
  const isOrphaned = metricKey.field.value !== "" && !measure;

  function appendPlaceholder(placeholder: string) {
    const text = `${getValues(textPath).trimEnd()} ${placeholder}`.trimStart();
    setValue(textPath, text, { shouldDirty: true });
    setFocus(textPath);
  }

  return (
    <Card role="group" aria-label={`Rule ${index + 1}`}>
      <PickerField
        label="When this measure"
        value={measure?.name}
        error={isOrphaned ? ORPHANED_RULE_MESSAGE : metricKey.fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <Column gap="xs">
        <Text variant="label">Is flagged</Text>
        <ChipGroup
          label="Flag"
          layout="segmented"
          options={FLAG_OPTIONS}
          value={flag.field.value}
          onChange={flag.field.onChange}
        />
      </Column>
      <FormTextField multiline control={control} name={textPath} label="Add to the conclusion" />
      <Row gap="sm">
        <Row fill gap="sm" wrap>
          <Button
            compact
            variant="secondary"
            icon={Plus}
            label="Value"
            accessibleName="Insert the value"
            onPress={() => appendPlaceholder(VALUE_PLACEHOLDER)}
          />
          <Button
            compact
            variant="secondary"
            icon={Plus}
            label="Side"
            accessibleName="Insert the side"
            disabled={!measure?.hasSide}
            onPress={() => appendPlaceholder(SIDE_PLACEHOLDER)}
          />
        </Row>
        <IconButton icon={Trash} label={`Remove rule ${index + 1}`} onPress={onRemove} />
      </Row>
      {isPickerOpen && (
        <MeasurePicker
          measures={measures}
          selectedKey={metricKey.field.value}
          onPick={metricKey.field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
