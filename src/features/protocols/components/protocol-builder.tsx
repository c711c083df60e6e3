import { zodResolver } from "@hookform/resolvers/zod";
import { StackActions, useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { useFieldArray, useForm, useWatch } from "react-hook-form";
import { Button } from "../../../components/button";
import { FormTextField } from "../../../components/form-text-field";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import { createId } from "../../../core/ids";
import type { Survey } from "../../../core/model/survey";
import { useServices } from "../../../core/services";
import { getTimestamp } from "../../../core/text/dates";
import { BuilderScreen } from "../../tools/components/builder-screen";
import type { BuilderInput } from "../../tools/domain/builder-input";
import { createProtocolFormSchema, type ProtocolContent } from "../domain/protocol-form";
import { listRuleMeasures } from "../domain/rule-measures";
import { RuleCard } from "./rule-card";
import { StepList } from "./step-list";

interface ProtocolBuilderProps extends BuilderInput<ProtocolContent> {
  /** Absent for a new protocol. */
  readonly protocolId?: string;
  /** The surveys that can become steps. */
  readonly surveys: readonly Survey[];
}

export function ProtocolBuilder(props: ProtocolBuilderProps) {
  const { protocolId, initialContent, takenNames, surveys } = props;
  const navigation = useNavigation();
  const { storage } = useServices();
  const form = useForm({
    defaultValues: initialContent ?? { name: "", steps: [], conclusionRules: [] },
    resolver: zodResolver(createProtocolFormSchema(takenNames)),
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "conclusionRules" });
  const measures = listRuleMeasures(useWatch({ control, name: "steps" }));

  const saveProtocol = (content: ProtocolContent) =>
    storage.protocols.save({ ...content, id: protocolId ?? createId(), updatedAt: getTimestamp() });

  const getActions = (storedId: string) => ({
    deletionMessage: "Past results and unfinished visits stay as they are.",
    onDelete: () => storage.protocols.remove(storedId),
    onDuplicate: () =>
      navigation.dispatch(StackActions.replace("ProtocolEdit", { copyOfId: storedId })),
  });

  return (
    <BuilderScreen
      recordName="protocol"
      form={form}
      actions={protocolId ? getActions(protocolId) : undefined}
      onSave={saveProtocol}
    >
      <FormTextField control={control} name="name" label="Protocol name" />
      <StepList surveys={surveys} />
      <Section title="Conclusion rules">
        <Text variant="caption" tone="muted">
          Optional. A matching rule adds its text to the conclusion, after anything you typed.
        </Text>
        {fields.map(({ id }, index) => (
          <RuleCard key={id} index={index} measures={measures} onRemove={() => remove(index)} />
        ))}
        <Button
          variant="secondary"
          icon={Plus}
          label="Add a rule"
          onPress={() =>
            append({ metricKey: "", flag: "marked", text: "" }, { shouldFocus: false })
          }
        />
      </Section>
    </BuilderScreen>
  );
}
