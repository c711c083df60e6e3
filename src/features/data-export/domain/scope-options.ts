import type { SubjectSummary } from "../../../core/storage/summaries";
import { formatCount } from "../../../core/text/numbers";
import type { ExportScope } from "./export-scope";

export interface ScopeOption {
  readonly value: "session" | "subject" | "everyone";
  readonly label: string;
  readonly scope: ExportScope;
  readonly sessionCount: number;
  readonly subjectsLabel: string;
}

/** The scopes that contain `scope`, from the narrowest to the widest. */
export function listScopeOptions(
  subjects: readonly SubjectSummary[],
  scope: ExportScope,
): ScopeOption[] {
  const options: ScopeOption[] = [];
  const subject = subjects.find(({ id }) => id === scope.subjectId);
  if (subject) {
    const { id: subjectId, name: subjectsLabel, sessionCount } = subject;
    if (scope.sessionId) {
      options.push({
        value: "session",
        label: "This visit",
        scope,
        sessionCount: 1,
        subjectsLabel,
      });
    }
    options.push({
      value: "subject",
      label: "This person",
      scope: { subjectId },
      sessionCount,
      subjectsLabel,
    });
  }
  const assessedSubjects = subjects.filter(({ sessionCount }) => sessionCount > 0);
  options.push({
    value: "everyone",
    label: "Everyone",
    scope: {},
    sessionCount: subjects.reduce((count, { sessionCount }) => count + sessionCount, 0),
    subjectsLabel: formatCount(assessedSubjects.length, "person", "people"),
  });
  return options;
}
