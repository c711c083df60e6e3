import type { Size } from "../../model/primitives";

export interface PrintJob {
  /** A document from `renderPagedHtml`. */
  readonly html: string;
  /** In points. */
  readonly pageSize: Size;
  /** The path in `Device.cache` to write. It must not exist. */
  readonly cachePath: string;
}

export interface PdfPrinter {
  printToFile(job: PrintJob): Promise<void>;
}
