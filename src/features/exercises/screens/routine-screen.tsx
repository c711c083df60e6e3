import Dumbbell from "lucide-react-native/icons/dumbbell";
import { Button } from "../../../components/button";
import { EmptyState } from "../../../components/empty-state";
import { RecordFallback } from "../../../components/fallback-screens";
import { Notice } from "../../../components/notice";
import { Screen } from "../../../components/screen";
import type { Subject } from "../../../core/model/subject";
import { useSubject } from "../../subjects/hooks/use-subject";
import { ExerciseListEditor } from "../components/exercise-list-editor";
import { WarningSignsButton } from "../components/warning-signs-button";
import { useRoutine } from "../hooks/use-routine";

function SubjectRoutine({ subject }: { readonly subject: Subject }) {
  const { exerciseIds, saveRoutine, errorMessage } = useRoutine(subject);
  return (
    <Screen title="Exercise routine" subtitle={subject.name} actionBar={<WarningSignsButton />}>
      <Notice kind="error" message={errorMessage}>
        <Button compact label="Try again" onPress={() => saveRoutine(exerciseIds)} />
      </Notice>
      {exerciseIds.length === 0 && (
        <EmptyState
          icon={Dumbbell}
          title="No exercises yet"
          message="Choose a few here, or keep the ones that an assessment suggests."
        />
      )}
      <ExerciseListEditor exerciseIds={exerciseIds} onChange={saveRoutine} />
    </Screen>
  );
}

export function RoutineScreen({ subjectId }: { readonly subjectId: string }) {
  const { status, data: subject } = useSubject(subjectId);
  if (!subject) return <RecordFallback isLoading={status === "loading"} recordName="person" />;
  return <SubjectRoutine key={subject.id} subject={subject} />;
}
