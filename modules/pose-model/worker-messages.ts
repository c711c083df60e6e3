import type { ModelName } from "./model-runner";

/** Each request carries a `MessagePort`, on which the worker posts its one response. */
export type WorkerRequest =
  | { readonly type: "load" }
  | { readonly type: "run"; readonly model: ModelName; readonly input: Float32Array<ArrayBuffer> };

export type WorkerResponse = { readonly outputs: Float32Array[] } | { readonly error: string };
