import { useState } from "react";
import { ModePicker } from "../../sessions/components/mode-picker";
import type { TestOption } from "../../sessions/domain/test-options";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";
import { getLastSessionChoice } from "../../sessions/store/session-choice";
import { updateSettings } from "../../settings/store/settings-store";
import { SubjectPicker } from "../../subjects/components/subject-picker";

interface ToolLauncherProps {
  readonly option: TestOption;
  onClose(): void;
}

/** Asks for the subject and the mode, then starts the test of `option`. */
export function ToolLauncher({ option, onClose }: ToolLauncherProps) {
  const { startSession } = useSessionFlow();
  const [mode, setMode] = useState(getLastSessionChoice().mode);
  const isManualOnly = option.selection.testType === "goniometer";
  const choice = { ...option.selection, mode };

  // A new subject's first assessment opens on the last choice.
  const saveChoice = () => void updateSettings({ lastSessionChoice: choice });

  function handlePick(subjectId: string) {
    saveChoice();
    startSession(subjectId, option.createPlan(choice), isManualOnly ? "manual" : mode);
  }

  return (
    <SubjectPicker onPick={handlePick} onAddSubject={saveChoice} onClose={onClose}>
      {!isManualOnly && <ModePicker value={mode} onChange={setMode} />}
    </SubjectPicker>
  );
}
