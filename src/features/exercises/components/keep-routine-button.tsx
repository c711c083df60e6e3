import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import { useState } from "react";
import { Button } from "../../../components/button";
import { Dialog } from "../../../components/dialog";
import { Notice } from "../../../components/notice";
import { Text } from "../../../components/text";
import { showToast } from "../../../components/toast";
import { useAsyncAction } from "../../../components/use-async-action";
import type { Subject } from "../../../core/model/subject";
import { useServices } from "../../../core/services";
import { listExercises } from "../domain/exercises";

interface KeepRoutineButtonProps {
  readonly subject: Subject;
  readonly exerciseIds: string[];
}

/** Stores `exerciseIds` as the routine, asking first if that would drop any of its exercises. */
export function KeepRoutineButton({ subject, exerciseIds }: KeepRoutineButtonProps) {
  const navigation = useNavigation();
  const { storage } = useServices();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [lastKeptIds, setLastKeptIds] = useState<string[]>([]);
  const saveAction = useAsyncAction(async (routineExerciseIds: string[]) => {
    setIsDialogOpen(false);
    await storage.subjects.update(subject.id, { routineExerciseIds });
    setLastKeptIds(exerciseIds);
    showToast("Routine saved");
  });
  const otherIds = subject.routineExerciseIds.filter((id) => !exerciseIds.includes(id));
  const otherTitles = listExercises(otherIds).map(({ title }) => title);
  const isKept =
    exerciseIds.every((id) => subject.routineExerciseIds.includes(id)) &&
    (otherIds.length === 0 || lastKeptIds.join() === exerciseIds.join());

  function handlePress() {
    if (isKept) navigation.navigate("Routine", { subjectId: subject.id });
    else if (otherTitles.length > 0) setIsDialogOpen(true);
    else void saveAction.run(exerciseIds);
  }

  return (
    <>
      <Notice kind="error" message={saveAction.errorMessage} />
      <Button
        variant="secondary"
        icon={isKept ? Check : Dumbbell}
        label={isKept ? "Open routine" : "Keep as routine"}
        loading={saveAction.isRunning}
        onPress={handlePress}
      />
      {isDialogOpen && (
        <Dialog
          title="There is a routine already"
          onClose={() => setIsDialogOpen(false)}
          actions={
            <>
              <Button
                label="Add to routine"
                onPress={() => saveAction.run([...otherIds, ...exerciseIds])}
              />
              <Button
                variant="secondary"
                label="Replace routine"
                onPress={() => saveAction.run(exerciseIds)}
              />
            </>
          }
        >
          <Text>Replacing it removes: {otherTitles.join(", ")}.</Text>
        </Dialog>
      )}
    </>
  );
}
