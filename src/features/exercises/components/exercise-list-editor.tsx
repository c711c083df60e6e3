import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { ListCard } from "../../../components/card";
import { IconButton } from "../../../components/icon-button";
import { Column, Row } from "../../../components/layout";
import { ListRow } from "../../../components/list-row";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
import { SPACING } from "../../../theme/tokens";
import { describeDose, type Exercise } from "../domain/exercise";
import { listExercises } from "../domain/exercises";
import { ExercisePicker } from "./exercise-picker";
import { ExerciseThumbnail } from "./exercise-thumbnail";

interface ExerciseRowProps {
  readonly exercise: Exercise;
  readonly reason?: string;
  onRemove(): void;
}

function ExerciseRow({ exercise, reason, onRemove }: ExerciseRowProps) {
  const navigation = useNavigation();
  return (
    <Row style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate("ExerciseDetail", { exerciseId: exercise.id })}
        style={styles.link}
      >
        <ExerciseThumbnail exercise={exercise} />
        <Column fill>
          <Text variant="strong">{exercise.title}</Text>
          <Text variant="caption" tone="muted">
            {reason ? `For: ${reason}` : describeDose(exercise)}
          </Text>
        </Column>
      </Touchable>
      <IconButton icon={X} label={`Remove ${exercise.title}`} onPress={onRemove} />
    </Row>
  );
}

interface ExerciseListEditorProps {
  readonly exerciseIds: readonly string[];
  /** The finding that an exercise was suggested for, by exercise id. */
  readonly reasons?: ReadonlyMap<string, string>;
  onChange(exerciseIds: string[]): void;
}

export function ExerciseListEditor({ exerciseIds, reasons, onChange }: ExerciseListEditorProps) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function toggleExercise(exerciseId: string) {
    const otherIds = exerciseIds.filter((id) => id !== exerciseId);
    onChange(exerciseIds.includes(exerciseId) ? otherIds : [...otherIds, exerciseId]);
  }

  return (
    <>
      <ListCard>
        {listExercises(exerciseIds).map((exercise) => (
          <ExerciseRow
            key={exercise.id}
            exercise={exercise}
            reason={reasons?.get(exercise.id)}
            onRemove={() => toggleExercise(exercise.id)}
          />
        ))}
        <ListRow icon={Plus} title="Add exercises" onPress={() => setIsPickerOpen(true)} />
      </ListCard>
      {isPickerOpen && (
        <ExercisePicker
          selectedIds={exerciseIds}
          onToggle={toggleExercise}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.md },
  link: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
  },
});
