import type { Session } from "../model/session";

export const BRANDING_DIRECTORY = "branding";
export const SUBJECTS_DIRECTORY = "subjects";

export function getSubjectDirectory(subjectId: string): string {
  return `${SUBJECTS_DIRECTORY}/${subjectId}`;
}

export function getSessionDirectory(session: Pick<Session, "id" | "subjectId">): string {
  return `${getSubjectDirectory(session.subjectId)}/${session.id}`;
}
