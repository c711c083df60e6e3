import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../../components/button";
import { ListCard } from "../../../components/card";
import { RecordFallback } from "../../../components/fallback-screens";
import { ChoiceRow } from "../../../components/list-row";
import { Screen } from "../../../components/screen";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import type { Mode } from "../../../core/model/primitives";
import type { Storage } from "../../../core/storage/storage";
import { useStoredData } from "../../../core/storage/use-stored-data";
import { SPACING } from "../../../theme/tokens";
import { GuideOffer } from "../../guide/components/guide-offer";
import { updateSettings } from "../../settings/store/settings-store";
import { useSubject } from "../../subjects/hooks/use-subject";
import { ProBadge } from "../../subscription/components/pro-badge";
import { useProGate } from "../../subscription/hooks/use-pro-gate";
import { ModePicker } from "../components/mode-picker";
import { MotionPicker } from "../components/motion-picker";
import { TEST_ICONS } from "../components/test-icons";
import {
  BUILT_IN_OPTIONS,
  getSelectionKey,
  type TestOption,
  toProtocolOption,
  toSurveyOption,
} from "../domain/test-options";
import { useSessionFlow } from "../hooks/use-session-flow";
import { getLastSessionChoice } from "../store/session-choice";

const MODE_DESCRIPTIONS: Record<Mode, string> = {
  manual: "You place each point on the photo, guided one by one.",
  auto: "Aplomb places the points, and you check the uncertain ones.",
  green: "Aplomb finds green stickers on the body. This is the most precise mode.",
};

async function listCustomOptions(storage: Storage): Promise<TestOption[]> {
  const [protocols, surveys] = await Promise.all([
    storage.protocols.list(),
    storage.surveys.list(),
  ]);
  return [...protocols.map(toProtocolOption), ...surveys.map(toSurveyOption)];
}

export function NewSessionScreen({ subjectId }: { readonly subjectId: string }) {
  const subject = useSubject(subjectId);
  const customOptions = useStoredData(listCustomOptions).data ?? [];
  const { runWhenUnlocked } = useProGate();
  const { startSession } = useSessionFlow();
  const [choice, setChoice] = useState(getLastSessionChoice);
  if (!subject.data) {
    return <RecordFallback isLoading={subject.status === "loading"} recordName="person" />;
  }

  const options = [...BUILT_IN_OPTIONS, ...customOptions];
  const selectedOption = options.find(
    ({ selection }) => getSelectionKey(selection) === getSelectionKey(choice),
  );
  const lacksMotions = choice.testType === "range_of_motion" && !choice.motionKeys?.length;

  function selectOption({ selection }: TestOption) {
    const { mode, motionKeys, sides } = choice;
    runWhenUnlocked(selection.testType, () => setChoice({ mode, motionKeys, sides, ...selection }));
  }

  function handleStart() {
    if (!selectedOption) return;
    void updateSettings({ lastSessionChoice: choice });
    const mode = choice.testType === "goniometer" ? "manual" : choice.mode;
    startSession(subjectId, selectedOption.createPlan(choice), mode);
  }

  const actionBar = (
    <Button
      label={selectedOption ? `Start: ${selectedOption.name}` : "Choose a test"}
      disabled={!selectedOption || lacksMotions}
      onPress={handleStart}
    />
  );
  return (
    <Screen title="New assessment" subtitle={subject.data.name} actionBar={actionBar}>
      <GuideOffer />
      <Section title="Placing the points">
        <ModePicker value={choice.mode} onChange={(mode) => setChoice({ ...choice, mode })} />
        <Text variant="caption" tone="muted">
          {MODE_DESCRIPTIONS[choice.mode]}
        </Text>
      </Section>
      <Section title="Test">
        <ListCard>
          {options.map((option) => (
            <View key={getSelectionKey(option.selection)}>
              <ChoiceRow
                role="radio"
                icon={TEST_ICONS[option.selection.testType]}
                title={option.name}
                subtitle={option.summary}
                trailing={<ProBadge tool={option.selection.testType} />}
                checked={option === selectedOption}
                onPress={() => selectOption(option)}
              />
              {option === selectedOption && choice.testType === "range_of_motion" && (
                <View style={{ padding: SPACING.lg }}>
                  <MotionPicker
                    value={choice}
                    onChange={(motions) => setChoice({ ...choice, ...motions })}
                  />
                </View>
              )}
            </View>
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
