import { splitIntoBatches } from "../../../core/batches";
import type { FileStore } from "../../../core/device/files/types";
import { createExportPath } from "../../../core/device/share/export-path";
import type { ExportFile } from "../../../core/device/share/types";
import type { StorageServices } from "../../../core/services";
import { UserFacingError } from "../../../core/text/user-facing-error";
import type { Codebook } from "./codebook";
import { formatCsvHeader, formatCsvRows } from "./csv-format";
import type { CsvTable } from "./csv-tables";
import { countSessions, type SubjectSessions } from "./export-scope";
import type { SessionSource } from "./session-columns";

/** The most sessions that are in memory at once. */
export const BATCH_SIZE = 25;

interface CsvRequest {
  readonly groups: readonly SubjectSessions[];
  readonly tables: readonly CsvTable[];
  /** Replaces names with codes, in the columns and the file names. */
  readonly codebook?: Codebook;
  /** Receives 0 to 1 after each batch. Throwing from it cancels the export. */
  onProgress?(progress: number): void;
}

/** The table's title comes first, since a long file name is cut at its end. */
function createCsvFile(tableTitle: string, person?: string): ExportFile {
  const title = [`Aplomb ${tableTitle.toLowerCase()}`, person].filter(Boolean).join(" - ");
  return { cachePath: createExportPath(title, "csv"), mimeType: "text/csv" };
}

function splitGroup(group: SubjectSessions): SubjectSessions[] {
  return splitIntoBatches(group.sessionIds, BATCH_SIZE).map((sessionIds) => ({
    ...group,
    sessionIds,
  }));
}

async function readBatch(
  { storage, device: { files } }: StorageServices,
  batch: SubjectSessions,
  codebook?: Codebook,
): Promise<SessionSource[]> {
  const subject = await storage.subjects.get(batch.subjectId);
  if (!subject) return [];
  return (await storage.sessions.getMany(batch.sessionIds)).map((session) => {
    return { session, subject, files, codebook, baselineDate: batch.baselineDate ?? session.date };
  });
}

/** The name or code of the export's subject, when it has only one. */
async function readPersonLabel({ storage }: StorageServices, { groups, codebook }: CsvRequest) {
  const [group, ...otherGroups] = groups;
  if (!group || otherGroups.length > 0) return undefined;
  const subject = await storage.subjects.get(group.subjectId);
  return subject && (codebook ? codebook.encodePerson(subject) : subject.name);
}

/** Writes one file to `Device.cache` for each table that has rows. */
export async function writeCsvFiles(
  services: StorageServices,
  request: CsvRequest,
): Promise<ExportFile[]> {
  const { groups, tables, codebook, onProgress } = request;
  const person = await readPersonLabel(services, request);
  const outputs = await Promise.all(
    tables.map(async (table) => {
      const file = createCsvFile(table.title, person);
      const writer = await services.device.cache.openTextWriter(file.cachePath);
      await writer.write(formatCsvHeader(table.columnNames));
      return { table, file, writer, hasRows: false };
    }),
  );

  const totalCount = countSessions(groups);
  let writtenCount = 0;
  try {
    for (const batch of groups.flatMap(splitGroup)) {
      const sources = await readBatch(services, batch, codebook);
      for (const output of outputs) {
        let text = "";
        for (const source of sources) text += formatCsvRows(await output.table.readRows(source));
        if (text === "") continue;
        await output.writer.write(text);
        output.hasRows = true;
      }
      writtenCount += batch.sessionIds.length;
      onProgress?.(writtenCount / totalCount);
    }
  } finally {
    await Promise.all(outputs.map(({ writer }) => writer.close()));
  }

  const files = outputs.filter(({ hasRows }) => hasRows).map(({ file }) => file);
  if (files.length > 0) return files;
  throw new UserFacingError("These assessments have no data for the chosen tables.");
}

export async function writeCodebookFile(cache: FileStore, codebook: Codebook): Promise<ExportFile> {
  const file = createCsvFile("Code key");
  await cache.write(file.cachePath, codebook.toCsv());
  return file;
}
