import type { Rect, Size } from "../../model/primitives";
import type { TransformOptions } from "./types";

export interface EncodeRequest extends TransformOptions {
  readonly source: Blob | ImageBitmap;
  /** In pixels of the source, after any crop. */
  readonly masks?: readonly Rect[];
  /** From 0 to 1. */
  readonly quality: number;
}

export interface EncodedPicture extends Size {
  readonly blob: Blob;
}

/** Each call has a worker of its own, so calls run in parallel and free their memory at once. */
export function encodePicture(request: EncodeRequest): Promise<EncodedPicture> {
  const worker = new Worker(new URL("./encode-picture.worker.ts", import.meta.url));
  return new Promise<EncodedPicture>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<EncodedPicture | Error>) =>
      data instanceof Error ? reject(data) : resolve(data);
    worker.onerror = reject;
    worker.postMessage(request);
  }).finally(() => worker.terminate());
}
