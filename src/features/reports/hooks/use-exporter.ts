import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { showToast } from "../../../components/toast";
import type { ExportFile } from "../../../core/device/share/types";
import type { Drawing } from "../../../core/drawing/drawing";
import { createId } from "../../../core/ids";
import { useServices } from "../../../core/services";
import { formatCount } from "../../../core/text/numbers";
import { getErrorMessage } from "../../../core/text/user-facing-error";
import { rejectOnTimeout } from "../../../core/timeout";
import type { CaptureRequest } from "../domain/capture-request";
import {
  createExportContext,
  type ExportContext,
  UndecidedMaskError,
} from "../domain/export-context";
import { writeJpegFile, writePdfFile } from "../domain/export-files";
import type { ExportDocument } from "../domain/page-layout";

export type ExportDestination = "save" | "share";

type ExportState =
  | { readonly status: "idle" }
  | { readonly status: "running"; readonly progress: number; readonly capture?: CaptureRequest }
  | { readonly status: "needsMask"; readonly error: UndecidedMaskError; retry(): void }
  | { readonly status: "failed"; readonly message: string };

type ReportProgress = (progress: number, capture?: CaptureRequest) => void;
type WriteFiles = (context: ExportContext, reportProgress: ReportProgress) => Promise<ExportFile[]>;

const FAILURE_MESSAGE =
  "The export failed. The device may be full: free some space, then try again.";
const CAPTURE_TIMEOUT_MS = 30_000;

// The progress bar's position before and after the documents are built.
const STARTED_PROGRESS = 0.1;
const BUILT_PROGRESS = 0.5;

/** Runs one export at a time. The screen must keep an `ExportStatus` in view. */
export function useExporter() {
  const services = useServices();
  const [state, setState] = useState<ExportState>({ status: "idle" });
  const currentRunId = useRef(0);

  const cancel = useCallback(() => {
    currentRunId.current++;
    setState({ status: "idle" });
  }, []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  async function runExport(destination: ExportDestination, writeFiles: WriteFiles): Promise<void> {
    const runId = ++currentRunId.current;
    const reportProgress: ReportProgress = (progress, capture) => {
      if (runId !== currentRunId.current) throw new Error(`Export ${runId} was cancelled.`);
      setState({ status: "running", progress, capture });
    };
    try {
      reportProgress(STARTED_PROGRESS);
      const files = await writeFiles(await createExportContext(services), reportProgress);
      reportProgress(1);
      const { sharing } = services.device;
      const isDelivered = await (destination === "save"
        ? sharing.saveFiles(files)
        : sharing.shareFiles(files));
      if (isDelivered) showToast(`${formatCount(files.length, "file")} exported.`);
      setState({ status: "idle" });
    } catch (error) {
      if (runId !== currentRunId.current) return;
      setState(
        error instanceof UndecidedMaskError
          ? { status: "needsMask", error, retry: () => runExport(destination, writeFiles) }
          : { status: "failed", message: getErrorMessage(error, FAILURE_MESSAGE) },
      );
    }
  }

  return {
    state,
    isRunning: state.status === "running",
    cancel,

    /** Delivers files that `writeFiles` puts in `Device.cache`. */
    exportFiles: runExport,

    exportPdf: (
      destination: ExportDestination,
      buildDocument: (context: ExportContext) => Promise<ExportDocument>,
    ) =>
      runExport(destination, async (context, reportProgress) => {
        const document = await buildDocument(context);
        reportProgress(BUILT_PROGRESS);
        return [await writePdfFile(document, context)];
      }),

    /** Exports one JPEG for each document. */
    exportJpegs: (
      destination: ExportDestination,
      buildDocuments: (context: ExportContext) => Promise<ExportDocument[]>,
    ) =>
      runExport(destination, async (context, reportProgress) => {
        const documents = await buildDocuments(context);
        const files: ExportFile[] = [];
        function captureJpeg(drawing: Drawing): Promise<Uint8Array> {
          const progress =
            BUILT_PROGRESS + ((1 - BUILT_PROGRESS) * files.length) / documents.length;
          const capture = new Promise<Uint8Array>((resolve, reject) =>
            reportProgress(progress, { id: createId(), drawing, resolve, reject }),
          );
          return rejectOnTimeout(capture, CAPTURE_TIMEOUT_MS);
        }
        for (const document of documents) {
          files.push(await writeJpegFile(document, context, captureJpeg));
        }
        return files;
      }),
  };
}

export type Exporter = ReturnType<typeof useExporter>;
