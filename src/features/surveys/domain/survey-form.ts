import * as z from "zod";
import { createId } from "../../../core/ids";
import { getMaxAngleDeg, isReferenceKey } from "../../../core/measure/measures/survey-angles";
import type { PhotoView } from "../../../core/model/primitives";
import { type Survey, surveyAngleSchema, surveySchema } from "../../../core/model/survey";
import { parseDecimal } from "../../../core/text/numbers";
import { createUniqueNameSchema, includesName, nameSchema } from "../../tools/domain/names";
import { listPointKeys, POINT_ROLES } from "./survey-points";

export type SurveyContent = Pick<Survey, "name" | "view" | "angles">;

const angleFieldsSchema = surveyAngleSchema.omit({ normalRange: true }).extend({
  label: nameSchema,
  min: z.string().trim(),
  max: z.string().trim(),
});
type AngleFields = z.input<typeof angleFieldsSchema>;

const fieldsSchema = surveySchema.pick({ name: true, view: true }).extend({
  angles: z.array(angleFieldsSchema).min(1, "Add at least one angle."),
});
export type SurveyFormValues = z.input<typeof fieldsSchema>;

interface AngleIssue {
  readonly field: keyof AngleFields;
  readonly message: string;
}

const parseDegrees = (text: string) => parseDecimal(text.replace(/([°º˚]|deg(rees?)?)$/i, ""));

function listPointIssues(angle: AngleFields, view: PhotoView): AngleIssue[] {
  const availableKeys = listPointKeys(view, [angle]);
  return POINT_ROLES.flatMap((field, index) => {
    const key = angle[field];
    if (key === "") return { field, message: "Choose a point." };
    if (POINT_ROLES.slice(0, index).some((earlierField) => angle[earlierField] === key)) {
      return { field, message: "This angle already uses this point. Choose another." };
    }
    if (availableKeys.includes(key) || (field === "p2" && isReferenceKey(key))) return [];
    return { field, message: "This view does not show this point. Choose another." };
  });
}

function listRangeIssues(angle: AngleFields): AngleIssue[] {
  const maxAngleDeg = getMaxAngleDeg(angle);
  const range = parseNormalRange(angle);
  if (!range) return [];
  const limitIssues = (["min", "max"] as const)
    .filter((field) => !(range[field] >= 0 && range[field] <= maxAngleDeg))
    .map((field) => ({ field, message: `Enter degrees, from 0 to ${maxAngleDeg}.` }));
  if (limitIssues.length > 0 || range.min < range.max) return limitIssues;
  return [{ field: "max", message: `Enter more than ${range.min}.` }];
}

/** A blank limit leaves that end open; an invalid one is NaN. */
function parseNormalRange(angle: AngleFields) {
  if (angle.min === "" && angle.max === "") return undefined;
  return {
    min: angle.min === "" ? 0 : parseDegrees(angle.min),
    max: angle.max === "" ? getMaxAngleDeg(angle) : parseDegrees(angle.max),
  };
}

/** Validates the form and converts it to stored values. `takenNames` are the other surveys' names. */
export function createSurveyFormSchema(takenNames: readonly string[]) {
  return fieldsSchema
    .extend({ name: createUniqueNameSchema("survey", takenNames) })
    .superRefine(({ view, angles }, context) => {
      angles.forEach((angle, index) => {
        const issues = [...listPointIssues(angle, view), ...listRangeIssues(angle)];
        const earlierLabels = angles.slice(0, index).map(({ label }) => label);
        if (angle.label !== "" && includesName(earlierLabels, angle.label)) {
          issues.push({ field: "label", message: "Another angle has this name." });
        }
        for (const { field, message } of issues) {
          context.addIssue({ code: "custom", path: ["angles", index, field], message });
        }
      });
    })
    .transform(({ name, view, angles }): SurveyContent => ({
      name,
      view,
      angles: angles.map((angle) => {
        const { id, label, p1, vertex, p2 } = angle;
        return { id, label, p1, vertex, p2, normalRange: parseNormalRange(angle) };
      }),
    }));
}

export function createAngleFields(): AngleFields {
  return { id: createId(), label: "", p1: "", vertex: "", p2: "", min: "", max: "" };
}

export function toSurveyFormValues(survey?: SurveyContent): SurveyFormValues {
  if (!survey) return { name: "", view: "front", angles: [createAngleFields()] };
  return {
    name: survey.name,
    view: survey.view,
    angles: survey.angles.map(({ normalRange, ...angle }) => ({
      ...angle,
      min: String(normalRange?.min ?? ""),
      max: String(normalRange?.max ?? ""),
    })),
  };
}
