import { useState } from "react";
import { useAsyncAction } from "../../../components/use-async-action";
import type { Subject } from "../../../core/model/subject";
import { useServices } from "../../../core/services";

/** Edits the routine of `subject`. An edit shows at once, and stays for a retry if its save fails. */
export function useRoutine(subject: Subject) {
  const { storage } = useServices();
  const [editedIds, setEditedIds] = useState<string[]>();
  const { run: saveRoutine, errorMessage } = useAsyncAction((routineExerciseIds: string[]) => {
    setEditedIds(routineExerciseIds);
    return storage.subjects.update(subject.id, { routineExerciseIds });
  });
  return { exerciseIds: editedIds ?? subject.routineExerciseIds, saveRoutine, errorMessage };
}
