import moment from "moment";
import { type Control, Controller } from "react-hook-form";
import { ListCard } from "../../../components/card";
import { ChipGroup } from "../../../components/chips";
import { DateField } from "../../../components/date-field";
import { FormTextField } from "../../../components/form-text-field";
import { Column, Row } from "../../../components/layout";
import { ChoiceRow } from "../../../components/list-row";
import { Text } from "../../../components/text";
import type { UnitSystem } from "../../../core/model/settings";
import type { SubjectDetails } from "../../../core/storage/subject-repository";
import type { SubjectFormValues } from "../domain/subject-form";

const SEX_OPTIONS = [
  { value: "f", label: "Female" },
  { value: "m", label: "Male" },
  { value: "other", label: "Other or not given" },
] as const;

interface ConsentFieldProps {
  /** Empty without consent. */
  readonly date: string;
  onChange(date: string): void;
}

function ConsentField({ date, onChange }: ConsentFieldProps) {
  return (
    <>
      <ListCard>
        <ChoiceRow
          role="switch"
          title="Consent given"
          subtitle="They agree to be photographed and assessed"
          checked={date !== ""}
          onPress={() => onChange(date ? "" : moment().format(moment.HTML5_FMT.DATE))}
        />
      </ListCard>
      {date ? <DateField label="Consent date" value={date} onChange={onChange} /> : null}
    </>
  );
}

interface SubjectFieldsProps {
  readonly control: Control<SubjectFormValues, unknown, SubjectDetails>;
  readonly units: UnitSystem;
  readonly isNew: boolean;
}

export function SubjectFields({ control, units, isNew }: SubjectFieldsProps) {
  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="name"
        label="Name or alias"
        autoFocus={isNew}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <Column gap="xs">
        <Text variant="label">Sex</Text>
        <Controller
          control={control}
          name="sex"
          render={({ field }) => (
            <ChipGroup
              label="Sex"
              layout="segmented"
              options={SEX_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Column>
      <Row gap="md" align="flex-start">
        <FormTextField
          fill
          control={control}
          name="birthYear"
          label="Birth year"
          inputMode="numeric"
        />
        {units === "metric" ? (
          <FormTextField
            fill
            control={control}
            name="heightCm"
            label="Height (cm)"
            inputMode="decimal"
          />
        ) : (
          <>
            <FormTextField
              fill
              control={control}
              name="heightFeet"
              label="Height (ft)"
              inputMode="numeric"
            />
            <FormTextField
              fill
              control={control}
              name="heightInches"
              label="Height (in)"
              inputMode="decimal"
            />
          </>
        )}
      </Row>
      <FormTextField control={control} name="notes" label="Notes" multiline />
      <Controller
        control={control}
        name="consentDate"
        render={({ field }) => <ConsentField date={field.value} onChange={field.onChange} />}
      />
    </Column>
  );
}
