import { listSessionFiles, type Session } from "../../../core/model/session";
import { listSettingsFiles } from "../../../core/model/settings";
import type { Subject } from "../../../core/model/subject";
import { isSameJson } from "../../../core/storage/merge-changes";
import type { RecordReader } from "../../../core/storage/record-reader";
import { readSettings } from "../../../core/storage/settings-repository";
import { SESSIONS, SUBJECTS } from "../../../core/storage/tables";
import type { BackupManifest, SubjectRecords } from "./backup-format";
import { isNewer, mergeSession } from "./merge-backup";
import type { OpenBackup } from "./open-backup";

export interface SessionPlan {
  readonly local?: Session;
  /** The same object as `local` when the backup's version is not newer. */
  readonly merged: Session;
  /** The files of `merged` that the backup can supply. */
  readonly paths: readonly string[];
}

export interface SubjectPlan {
  readonly subject: Subject;
  readonly sessionPlans: readonly SessionPlan[];
}

/** The records as a restore would leave them. */
export interface RestorePlan {
  readonly subjectPlans: readonly SubjectPlan[];
  readonly branding: BackupManifest["branding"];
  /** The files of `branding` that the backup can supply. */
  readonly brandingPaths: readonly string[];
}

const intersectPaths = (a: string[], b: string[]) => a.filter((path) => b.includes(path));

function planSession(archived: Session, local: Session | undefined): SessionPlan {
  const merged = local && !isNewer(archived, local) ? local : mergeSession(local, archived);
  const paths = intersectPaths(listSessionFiles(merged), listSessionFiles(archived));
  return { local, merged, paths };
}

async function planSubject(
  reader: RecordReader,
  { subject, sessions }: SubjectRecords,
): Promise<SubjectPlan> {
  const localSubject = await reader.get(SUBJECTS, subject.id);
  const sessionIds = sessions.map(({ id }) => id);
  const localSessions = await reader.getMany(SESSIONS, sessionIds);
  const localSessionsById = new Map(localSessions.map((session) => [session.id, session]));
  return {
    subject: localSubject && !isNewer(subject, localSubject) ? localSubject : subject,
    sessionPlans: sessions.map((session) =>
      planSession(session, localSessionsById.get(session.id)),
    ),
  };
}

export async function planRestore(
  reader: RecordReader,
  { manifest, caseload }: OpenBackup,
): Promise<RestorePlan> {
  const subjectPlans: SubjectPlan[] = [];
  for (const records of caseload) subjectPlans.push(await planSubject(reader, records));

  // Branding fills only what this device has not set.
  const settings = await readSettings(reader);
  const branding = {
    logoUri: settings.logoUri ?? manifest.branding.logoUri,
    bannerUri: settings.bannerUri ?? manifest.branding.bannerUri,
    contactText: settings.contactText || manifest.branding.contactText,
  };
  const brandingPaths = intersectPaths(
    listSettingsFiles(branding),
    listSettingsFiles(manifest.branding),
  );
  return { subjectPlans, branding, brandingPaths };
}

export function listSessionPlans({ subjectPlans }: RestorePlan): SessionPlan[] {
  return subjectPlans.flatMap(({ sessionPlans }) => sessionPlans);
}

/** False when a session was added or deleted, or one of its files replaced, between two plans. */
export function needsSameFiles(first: RestorePlan, second: RestorePlan): boolean {
  const describeFiles = (plan: RestorePlan) => ({
    branding: plan.brandingPaths,
    sessions: listSessionPlans(plan).map(({ local, paths }) => ({ isNew: !local, paths })),
  });
  return isSameJson(describeFiles(first), describeFiles(second));
}
