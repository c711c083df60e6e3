/** Returns the validation messages of `values`, keyed by field path, such as `angles.0.label`. */
export function getFieldMessages(schema, values) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join("."), message]));
}
