import { createId } from "../ids";
import type { Subject } from "../model/subject";
import { getTimestamp } from "../text/dates";
import { UserFacingError } from "../text/user-facing-error";
import type { Database } from "./database";
import { getSubjectDirectory } from "./file-paths";
import { readSubjectIndex, readTimeline, writeIndexEntry } from "./indexes";
import type { RecordReader } from "./record-reader";
import { summarizeSubject } from "./summaries";
import { SESSIONS, SUBJECTS, TIMELINES } from "./tables";
import type { Transaction } from "./transaction";

export type SubjectDetails = Pick<
  Subject,
  "name" | "sex" | "birthYear" | "heightCm" | "notes" | "consentDate"
>;
type SubjectChanges = Partial<Omit<Subject, "id" | "createdAt" | "updatedAt">>;

/**
 * An unreadable subject is rebuilt from its index entry, so that its sessions stay reachable.
 * The result is dated so that any version in a backup is newer.
 */
async function readSubject(reader: RecordReader, subjectId: string): Promise<Subject | undefined> {
  const subject = await reader.get(SUBJECTS, subjectId);
  if (subject) return subject;
  const summary = (await readSubjectIndex(reader)).find(({ id }) => id === subjectId);
  if (!summary) return undefined;
  const { id, name, archived, createdAt } = summary;
  const updatedAt = new Date(0).toISOString();
  return {
    id,
    name,
    archived,
    createdAt,
    updatedAt,
    sex: "other",
    notes: "",
    routineExerciseIds: [],
  };
}

export async function requireSubject(transaction: Transaction, subjectId: string) {
  const subject = await readSubject(transaction, subjectId);
  if (!subject) throw new UserFacingError("This person has been deleted.");
  return subject;
}

async function writeSubject(transaction: Transaction, subject: Subject): Promise<Subject> {
  const timeline = await readTimeline(transaction, subject.id);
  transaction.put(SUBJECTS, subject.id, subject);
  await writeIndexEntry(transaction, subject.id, summarizeSubject(subject, timeline));
  return subject;
}

export function createSubjectRepository(database: Database) {
  return {
    list: () => readSubjectIndex(database),

    get: (subjectId: string) => readSubject(database, subjectId),

    create: (details: SubjectDetails) =>
      database.transact((transaction) => {
        const id = createId();
        const createdAt = getTimestamp();
        transaction.put(TIMELINES, id, []);
        return writeSubject(transaction, {
          ...details,
          id,
          archived: false,
          routineExerciseIds: [],
          createdAt,
          updatedAt: createdAt,
        });
      }),

    update: (subjectId: string, changes: SubjectChanges) =>
      database.transact(async (transaction) => {
        const subject = await requireSubject(transaction, subjectId);
        return writeSubject(transaction, { ...subject, ...changes, updatedAt: getTimestamp() });
      }),

    /** Deletes the subject with all of their sessions and files. */
    remove: (subjectId: string) =>
      database.transact(async (transaction) => {
        for (const { id } of await readTimeline(transaction, subjectId)) {
          transaction.remove(SESSIONS, id);
        }
        for (const { key, text } of await transaction.listQuarantined()) {
          if (text.includes(subjectId)) transaction.removeKey(key);
        }
        transaction.remove(SUBJECTS, subjectId);
        transaction.remove(TIMELINES, subjectId);
        transaction.removeDirectory(getSubjectDirectory(subjectId));
        await writeIndexEntry(transaction, subjectId);
      }),
  };
}
