import { useCallback } from "react";
import type { Storage } from "../../../core/storage/storage";
import { useStoredData } from "../../../core/storage/use-stored-data";

export function useSubject(subjectId: string) {
  return useStoredData(
    useCallback((storage: Storage) => storage.subjects.get(subjectId), [subjectId]),
  );
}

const listSubjects = (storage: Storage) => storage.subjects.list();

export function useSubjectList() {
  return useStoredData(listSubjects);
}
