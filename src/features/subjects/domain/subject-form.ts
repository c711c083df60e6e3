import * as z from "zod";
import { roundTo } from "../../../core/measure/geometry";
import { CM_PER_INCH, INCHES_PER_FOOT, toFeetAndInches } from "../../../core/measure/units";
import type { UnitSystem } from "../../../core/model/settings";
import { type Subject, subjectSchema } from "../../../core/model/subject";
import type { SubjectDetails } from "../../../core/storage/subject-repository";
import { parseDecimal } from "../../../core/text/numbers";
import { collapseWhitespace } from "../../../core/text/strings";

const MAX_NAME_LENGTH = 80;
const MAX_NOTES_LENGTH = 5000;
const MIN_BIRTH_YEAR = 1900;
const MIN_HEIGHT_CM = 50;
const MAX_HEIGHT_CM = 250;

const isBlank = (text: string) => text.trim() === "";

function isValidBirthYear(text: string): boolean {
  const year = parseDecimal(text);
  return Number.isInteger(year) && year >= MIN_BIRTH_YEAR && year <= new Date().getFullYear();
}

const fieldsSchema = subjectSchema.pick({ sex: true }).extend({
  name: z
    .string()
    .overwrite(collapseWhitespace)
    .min(1, "Enter a name or an alias.")
    .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`),
  birthYear: z
    .string()
    .refine(
      (text) => isBlank(text) || isValidBirthYear(text),
      `Enter a four-digit year, from ${MIN_BIRTH_YEAR} to this year.`,
    ),
  heightCm: z.string(),
  heightFeet: z.string(),
  heightInches: z.string(),
  consentDate: z.string(),
  notes: z.string().trim().max(MAX_NOTES_LENGTH, `Use at most ${MAX_NOTES_LENGTH} characters.`),
});
export type SubjectFormValues = z.input<typeof fieldsSchema>;

/** Returns undefined for blank fields and NaN for invalid ones. A typed unit is accepted. */
function parseHeightCm(values: SubjectFormValues, units: UnitSystem): number | undefined {
  const { heightCm, heightFeet, heightInches } = values;
  if (units === "metric") {
    return isBlank(heightCm) ? undefined : parseDecimal(heightCm.replace(/cm\s*$/i, ""));
  }
  if (isBlank(heightFeet + heightInches)) return undefined;
  const feet = isBlank(heightFeet) ? 0 : parseDecimal(heightFeet.replace(/(ft|['’])\s*$/i, ""));
  const inches = isBlank(heightInches)
    ? 0
    : parseDecimal(heightInches.replace(/(in|["”])\s*$/i, ""));
  // "5.7" feet could mean 5 ft 7 in or 5 ft 8.4 in.
  if (!Number.isInteger(feet) || inches < 0 || (feet > 0 && inches >= INCHES_PER_FOOT)) return NaN;
  return roundTo((feet * INCHES_PER_FOOT + inches) * CM_PER_INCH, 2);
}

export function toSubjectFormValues(subject?: Subject): SubjectFormValues {
  const imperialHeight = subject?.heightCm ? toFeetAndInches(subject.heightCm, 1) : undefined;
  return {
    name: subject?.name ?? "",
    sex: subject?.sex ?? "other",
    birthYear: String(subject?.birthYear ?? ""),
    heightCm: String(subject?.heightCm ?? ""),
    heightFeet: String(imperialHeight?.feet ?? ""),
    heightInches: String(imperialHeight?.inches ?? ""),
    notes: subject?.notes ?? "",
    consentDate: subject?.consentDate ?? "",
  };
}

const HEIGHT_ISSUES = {
  metric: {
    path: ["heightCm"],
    message: `Enter centimetres, from ${MIN_HEIGHT_CM} to ${MAX_HEIGHT_CM}.`,
  },
  imperial: {
    path: ["heightFeet"],
    message: "Enter whole feet and under 12 inches, from 1 ft 8 in to 8 ft 2 in.",
  },
};

/** Validates the form and converts it to stored values. `subject` is the record being edited. */
export function createSubjectFormSchema(units: UnitSystem, subject?: Subject) {
  const initialHeightCm = parseHeightCm(toSubjectFormValues(subject), units);
  return fieldsSchema
    .refine((values) => {
      const heightCm = parseHeightCm(values, units);
      return heightCm === undefined || (heightCm >= MIN_HEIGHT_CM && heightCm <= MAX_HEIGHT_CM);
    }, HEIGHT_ISSUES[units])
    .transform((values): SubjectDetails => {
      const heightCm = parseHeightCm(values, units);
      return {
        name: values.name,
        sex: values.sex,
        birthYear: isBlank(values.birthYear) ? undefined : parseDecimal(values.birthYear),
        // An untouched height keeps its stored value instead of drifting through the conversion.
        heightCm: heightCm === initialHeightCm ? subject?.heightCm : heightCm,
        notes: values.notes,
        consentDate: values.consentDate || undefined,
      };
    });
}

/** Returns only the edited fields, so that saving cannot undo a change made in another tab. */
export function pickChangedDetails(
  original: Subject,
  details: SubjectDetails,
): Partial<SubjectDetails> {
  return Object.fromEntries(
    Object.entries(details).filter(
      ([key, value]) => value !== original[key as keyof SubjectDetails],
    ),
  );
}
