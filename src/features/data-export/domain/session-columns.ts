import moment from "moment";
import type { FileStore } from "../../../core/device/files/types";
import { getSessionTitle } from "../../../core/measure/tests/catalog";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import { formatTags } from "../../visits/domain/visit-edits";
import { type Codebook, getPersonCode, type TextKind } from "./codebook";
import type { CsvValue } from "./csv-format";

/** Maps each column's name to the function that reads its value. */
export type Columns<Row> = Readonly<Record<string, (row: Row, source: SessionSource) => CsvValue>>;

/** Everything from which the rows of one session are made. */
export interface SessionSource {
  readonly session: Session;
  readonly subject: Subject;
  /** The timestamp of the subject's first saved session. */
  readonly baselineDate: string;
  readonly files: FileStore;
  /** Present when names are replaced with codes. */
  readonly codebook?: Codebook;
}

/** All user-entered text must pass through here, so that a coded export contains none of it. */
export function exportUserText({ codebook }: SessionSource, kind: TextKind, text: string): string {
  return codebook ? codebook.encodeText(kind, text) : text;
}

function getTestName(source: SessionSource): string {
  const { session } = source;
  const isUserDefined = session.testType === "protocol" || session.testType === "survey";
  const title = getSessionTitle(session);
  return isUserDefined ? exportUserText(source, "test", title) : title;
}

/** The first columns of every table. */
export const IDENTITY_COLUMNS: Columns<SessionSource> = {
  person: ({ subject, codebook }) => (codebook ? codebook.encodePerson(subject) : subject.name),
  person_code: ({ subject }) => getPersonCode(subject),
  session_id: ({ session }) => session.id,
  date: ({ session, codebook }) =>
    codebook ? undefined : moment(session.date).format(moment.HTML5_FMT.DATE),
  day: ({ session, baselineDate }) =>
    moment(session.date).startOf("day").diff(moment(baselineDate).startOf("day"), "days"),
};

export const VISIT_COLUMNS: Columns<SessionSource> = {
  test: getTestName,
  test_type: ({ session }) => session.testType,
  examiner: (source) => exportUserText(source, "examiner", source.session.visit.examiner),
  pain_score: ({ session }) => session.visit.painScore,
  pain_area: (source) => exportUserText(source, "area", source.session.visit.painArea),
  tags: (source) =>
    formatTags(source.session.visit.tags.map((tag) => exportUserText(source, "tag", tag))),
  sex: ({ subject }) => subject.sex,
  age_years: ({ session, subject: { birthYear } }) =>
    birthYear && moment(session.date).year() - birthYear,
  height_cm: ({ subject }) => subject.heightCm,
};
