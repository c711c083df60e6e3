import CircleAlert from "lucide-react-native/icons/circle-alert";
import Repeat from "lucide-react-native/icons/repeat";
import { Card, ListCard } from "../../../components/card";
import { RecordFallback } from "../../../components/fallback-screens";
import { ListRow } from "../../../components/list-row";
import { NumberedList } from "../../../components/numbered-list";
import { Screen } from "../../../components/screen";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import { ExercisePositions } from "../components/exercise-positions";
import { WarningSignsButton } from "../components/warning-signs-button";
import { describeCategory } from "../domain/exercise";
import { findExercise } from "../domain/exercises";

export function ExerciseDetailScreen({ exerciseId }: { readonly exerciseId: string }) {
  const exercise = findExercise(exerciseId);
  if (!exercise) return <RecordFallback isLoading={false} recordName="exercise" />;
  return (
    <Screen
      title={exercise.title}
      subtitle={describeCategory(exercise)}
      actionBar={<WarningSignsButton />}
    >
      <Card>
        <ExercisePositions exercise={exercise} />
        <Text>{exercise.purpose}</Text>
      </Card>
      <Section title="Steps">
        <NumberedList items={exercise.steps} />
      </Section>
      <ListCard>
        <ListRow icon={Repeat} title={exercise.dose}>
          <Text tone="muted">{exercise.frequency}</Text>
        </ListRow>
        <ListRow icon={CircleAlert} title="Take care">
          <Text tone="muted">{exercise.caution}</Text>
        </ListRow>
      </ListCard>
    </Screen>
  );
}
