import type { SubjectSummary } from "../../../core/storage/summaries";
import { toSearchKey } from "../../../core/text/strings";

const getActivityDate = (subject: SubjectSummary) => subject.lastAssessedAt ?? subject.createdAt;

/** Returns the subjects whose name has every word of `query`, most recently active first. */
export function searchSubjects(
  subjects: readonly SubjectSummary[],
  query: string,
): SubjectSummary[] {
  const words = toSearchKey(query).split(" ").filter(Boolean);
  return subjects
    .filter((subject) => words.every((word) => toSearchKey(subject.name).includes(word)))
    .sort((a, b) => (getActivityDate(a) < getActivityDate(b) ? 1 : -1));
}

export function getInitials(name: string): string {
  const firstCharacters = name.split(" ").map(([firstCharacter]) => firstCharacter);
  return firstCharacters.slice(0, 2).join("").toUpperCase();
}
