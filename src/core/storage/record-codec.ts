import * as z from "zod";

/** The version of every stored record and backup. Raise it only together with a migration. */
export const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ format: z.literal(FORMAT_VERSION), data: z.unknown() });

export function encodeRecord(data: unknown): string {
  return JSON.stringify({ format: FORMAT_VERSION, data });
}

/** Returns undefined when `text` is not a valid record of `schema` in a known format. */
export function decodeRecord<T>(text: string, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return undefined;
  }
}
