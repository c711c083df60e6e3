import { useState } from "react";
import { FlatList } from "react-native";
import { Button } from "../../../components/button";
import { Dialog } from "../../../components/dialog";
import { ChoiceRow } from "../../../components/list-row";
import { SPACING } from "../../../theme/tokens";
import { describeCategory } from "../domain/exercise";
import { type AreaChoice, filterExercises } from "../domain/exercises";
import { AreaFilter } from "./area-filter";
import { ExerciseThumbnail } from "./exercise-thumbnail";

interface ExercisePickerProps {
  readonly selectedIds: readonly string[];
  onToggle(exerciseId: string): void;
  onClose(): void;
}

export function ExercisePicker({ selectedIds, onToggle, onClose }: ExercisePickerProps) {
  const [area, setArea] = useState<AreaChoice>("all");
  return (
    <Dialog
      title="Choose exercises"
      scrollable={false}
      onClose={onClose}
      actions={<Button label="Done" onPress={onClose} />}
    >
      <AreaFilter value={area} onChange={setArea} />
      <FlatList
        key={area}
        data={filterExercises(area)}
        initialNumToRender={7}
        windowSize={3}
        style={{ marginHorizontal: -SPACING.lg }}
        renderItem={({ item }) => (
          <ChoiceRow
            role="checkbox"
            title={item.title}
            subtitle={describeCategory(item)}
            leading={<ExerciseThumbnail exercise={item} />}
            checked={selectedIds.includes(item.id)}
            onPress={() => onToggle(item.id)}
          />
        )}
      />
    </Dialog>
  );
}
