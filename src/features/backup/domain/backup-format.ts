import * as z from "zod";
import { dateTimeSchema, idSchema } from "../../../core/model/primitives";
import { protocolSchema } from "../../../core/model/protocol";
import { type Session, sessionSchema } from "../../../core/model/session";
import { settingsSchema } from "../../../core/model/settings";
import { subjectSchema } from "../../../core/model/subject";
import { surveySchema } from "../../../core/model/survey";
import { listVideoFiles } from "../../../core/model/video-analysis";

// Zip does not encrypt entry names, so they consist of ids only.
export const MANIFEST_ENTRY = "aplomb-backup.json";
export const getSubjectEntry = (subjectId: string) => `records/${subjectId}.json`;
export const getFileEntry = (filePath: string) => `files/${filePath}`;

export const MIN_PASSWORD_LENGTH = 8;

/** Keyboards differ in how they compose accents, and some add a trailing space. */
export const normalizePassword = (password: string) => password.normalize("NFC").trim();

export const manifestSchema = z.object({
  format: z.int().positive(),
  createdAt: dateTimeSchema,
  subjectIds: z.array(idSchema),
  surveys: z.array(surveySchema),
  protocols: z.array(protocolSchema),
  branding: settingsSchema.pick({ logoUri: true, bannerUri: true, contactText: true }),
});
export type BackupManifest = z.infer<typeof manifestSchema>;

export const subjectRecordsSchema = z.object({
  subject: subjectSchema,
  sessions: z.array(sessionSchema),
});
export type SubjectRecords = z.infer<typeof subjectRecordsSchema>;

/** The files of `session` that a backup holds. Thumbnails are regenerated on restore. */
export function listArchivedFiles(session: Session): string[] {
  return [
    ...session.photos.flatMap((photo) => photo.uri ?? []),
    ...session.videos.flatMap(listVideoFiles),
  ];
}
