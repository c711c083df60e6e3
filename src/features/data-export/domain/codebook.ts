import type { Subject } from "../../../core/model/subject";
import { formatCsvHeader, formatCsvRows } from "./csv-format";

/** The kinds of user-entered text in an export, any of which could contain a name. */
export type TextKind = "test" | "examiner" | "area" | "tag" | "angle" | "point";

/** The last group of a UUID, which holds 48 random bits. */
const PERSON_CODE_LENGTH = 12;

/** Derived from the subject's random id, so it is the same in every export. */
export function getPersonCode({ id }: Pick<Subject, "id">): string {
  return `P-${id.slice(-PERSON_CODE_LENGTH).toUpperCase()}`;
}

/** Replaces user-entered text with codes, such as `tag-1`, and records what each stands for. */
export class Codebook {
  private readonly codesByKind = new Map<TextKind, Map<string, string>>();
  private readonly textsByCode = new Map<string, string>();

  encodeText(kind: TextKind, text: string): string {
    if (text === "") return "";
    const codesByText = this.codesByKind.get(kind) ?? new Map<string, string>();
    const code = codesByText.get(text) ?? `${kind}-${codesByText.size + 1}`;
    this.codesByKind.set(kind, codesByText.set(text, code));
    this.textsByCode.set(code, text);
    return code;
  }

  encodePerson(subject: Subject): string {
    const code = getPersonCode(subject);
    this.textsByCode.set(code, subject.name);
    return code;
  }

  toCsv(): string {
    return formatCsvHeader(["code", "text"]) + formatCsvRows([...this.textsByCode].sort());
  }
}
