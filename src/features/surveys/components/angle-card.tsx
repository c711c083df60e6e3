import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";
import { Card } from "../../../components/card";
import { FormTextField } from "../../../components/form-text-field";
import { IconButton } from "../../../components/icon-button";
import { LAYOUT, Row } from "../../../components/layout";
import { PickerField } from "../../../components/picker-field";
import { Text } from "../../../components/text";
import type { SurveyFormValues } from "../domain/survey-form";
import {
  getPointName,
  listPointKeys,
  POINT_ROLE_LABELS,
  POINT_ROLES,
  type PointRole,
} from "../domain/survey-points";
import { PointPicker } from "./point-picker";

const LIMIT_FIELDS = [
  { field: "min", label: "Normal from (°)" },
  { field: "max", label: "Normal to (°)" },
] as const;

interface AngleCardProps {
  readonly index: number;
  /** Absent for the only angle. */
  onRemove?(): void;
}

export function AngleCard({ index, onRemove }: AngleCardProps) {
  const { control, setValue } = useFormContext<SurveyFormValues>();
  const { errors } = useFormState({ control });
  const [view, angles] = useWatch({ control, name: ["view", "angles"] });
  const [activeRole, setActiveRole] = useState<PointRole>();
  const angle = angles[index];
  if (!angle) return null;

  const pickPoint = (role: PointRole, key: string) => {
    setActiveRole(POINT_ROLES.find((nextRole) => nextRole !== role && angle[nextRole] === ""));
    setValue(`angles.${index}.${role}`, key, { shouldDirty: true });
  };

  return (
    <Card role="group" aria-label={`Angle ${index + 1}`}>
      <Row>
        <Text variant="heading" style={LAYOUT.fill}>
          Angle {index + 1}
        </Text>
        {onRemove && (
          <IconButton icon={Trash} label={`Remove angle ${index + 1}`} onPress={onRemove} />
        )}
      </Row>
      <FormTextField control={control} name={`angles.${index}.label`} label="Angle name" />
      {POINT_ROLES.map((role) => (
        <PickerField
          key={role}
          label={POINT_ROLE_LABELS[role]}
          value={getPointName(angle[role])}
          error={errors.angles?.[index]?.[role]?.message}
          onPress={() => setActiveRole(role)}
        />
      ))}
      <Row gap="md" align="flex-start">
        {LIMIT_FIELDS.map(({ field, label }) => (
          <FormTextField
            key={field}
            fill
            control={control}
            name={`angles.${index}.${field}`}
            label={label}
            placeholder="Optional"
            inputMode="decimal"
          />
        ))}
      </Row>
      {activeRole && (
        <PointPicker
          view={view}
          pointKeys={listPointKeys(view, angles)}
          angle={angle}
          role={activeRole}
          onPick={(key) => pickPoint(activeRole, key)}
          onClose={() => setActiveRole(undefined)}
        />
      )}
    </Card>
  );
}
