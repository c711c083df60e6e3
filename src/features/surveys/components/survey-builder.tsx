import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { Controller, useFieldArray, useForm } from "react-hook-form";
import { Button } from "../../../components/button";
import { ChipGroup } from "../../../components/chips";
import { FormTextField } from "../../../components/form-text-field";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import { MILD_MARGIN_DEG } from "../../../core/measure/measures/survey-angles";
import { viewSchema } from "../../../core/model/primitives";
import { useServices } from "../../../core/services";
import { BuilderScreen } from "../../tools/components/builder-screen";
import type { BuilderInput } from "../../tools/domain/builder-input";
import { saveSurvey } from "../domain/save-survey";
import {
  createAngleFields,
  createSurveyFormSchema,
  type SurveyContent,
  toSurveyFormValues,
} from "../domain/survey-form";
import { SURVEY_VIEW_LABELS } from "../domain/survey-points";
import { AngleCard } from "./angle-card";

const VIEW_OPTIONS = viewSchema.options.map((view) => ({
  value: view,
  label: SURVEY_VIEW_LABELS[view],
}));

interface SurveyBuilderProps extends BuilderInput<SurveyContent> {
  /** Absent for a new survey. */
  readonly surveyId?: string;
  /** The goniometer angles that a new survey starts with. */
  readonly origin?: SurveyContent;
}

export function SurveyBuilder({
  surveyId,
  origin,
  initialContent,
  takenNames,
}: SurveyBuilderProps) {
  const navigation = useNavigation();
  const { storage } = useServices();
  const form = useForm({
    defaultValues: toSurveyFormValues(origin ?? initialContent),
    resolver: zodResolver(createSurveyFormSchema(takenNames)),
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "angles" });

  const getActions = (storedId: string) => ({
    deletionMessage: "Past results stay as they are, and protocols keep their copy of it.",
    onDelete: () => storage.surveys.remove(storedId),
    onDuplicate: () =>
      navigation.dispatch(StackActions.replace("SurveyEdit", { copyOfId: storedId })),
  });

  return (
    <BuilderScreen
      recordName="survey"
      form={form}
      actions={surveyId ? getActions(surveyId) : undefined}
      onSave={(content) => saveSurvey(storage, content, surveyId, origin)}
    >
      <FormTextField control={control} name="name" label="Survey name" />
      <Section title="Photo">
        <Controller
          control={control}
          name="view"
          render={({ field: { value, onChange } }) => (
            <ChipGroup label="View" options={VIEW_OPTIONS} value={value} onChange={onChange} />
          )}
        />
      </Section>
      <Section title="Angles">
        <Text variant="caption" tone="muted">
          Each is read at its vertex. Outside a normal range it is flagged mild, and more than{" "}
          {MILD_MARGIN_DEG}° outside, marked.
        </Text>
        {fields.map(({ id }, index) => (
          <AngleCard
            key={id}
            index={index}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
        <Button
          variant="secondary"
          icon={Plus}
          label="Add an angle"
          onPress={() => append(createAngleFields())}
        />
      </Section>
    </BuilderScreen>
  );
}
