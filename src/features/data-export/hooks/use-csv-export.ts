import { useState } from "react";
import { useServices } from "../../../core/services";
import { UserFacingError, WRITE_FAILURE_MESSAGE } from "../../../core/text/user-facing-error";
import { type ExportDestination, useExporter } from "../../reports/hooks/use-exporter";
import { flushAllSessions } from "../../sessions/store/session-store";
import { Codebook } from "../domain/codebook";
import type { CsvTable } from "../domain/csv-tables";
import { type ExportScope, listScopeSessions } from "../domain/export-scope";
import { writeCodebookFile, writeCsvFiles } from "../domain/write-csv-files";

interface CsvChoice {
  readonly scope: ExportScope;
  readonly tables: readonly CsvTable[];
  readonly usesCodes: boolean;
}

export function useCsvExport() {
  const services = useServices();
  const exporter = useExporter();
  const [lastCodebook, setLastCodebook] = useState<Codebook>();

  function exportTables(destination: ExportDestination, { scope, tables, usesCodes }: CsvChoice) {
    return exporter.exportFiles(destination, async (_context, onProgress) => {
      // The export reads storage, so it would miss changes that exist only in memory.
      if (!(await flushAllSessions())) throw new UserFacingError(WRITE_FAILURE_MESSAGE);
      const groups = await listScopeSessions(services.storage, scope);
      const codebook = usesCodes ? new Codebook() : undefined;
      const files = await writeCsvFiles(services, { groups, tables, codebook, onProgress });
      setLastCodebook(codebook);
      return files;
    });
  }

  const saveCodebook = (codebook: Codebook) =>
    exporter.exportFiles("save", async () => [
      await writeCodebookFile(services.device.cache, codebook),
    ]);

  return {
    exporter,
    exportTables,
    /** Present after an export with codes. The key never travels with the tables. */
    saveCodeKey: lastCodebook && (() => saveCodebook(lastCodebook)),
  };
}
