import { loadAndCompile, loadLiteRt, Tensor } from "@litertjs/core";
import type { ModelName, ModelRunner } from "./model-runner";

export interface LiteRtFiles {
  /** LiteRT loads this Emscripten script with `importScripts`. */
  readonly scriptUrl: string;
  readonly wasmUrl: string;
  readonly models: Readonly<Record<ModelName, string | Uint8Array>>;
}

/** Starts LiteRT in the current global scope, which can be done only once. */
export async function loadLiteRtRunner(files: LiteRtFiles): Promise<ModelRunner> {
  // Emscripten takes its settings from `Module`, and would log LiteRT's INFO lines as errors.
  Object.assign(self, { Module: { locateFile: () => files.wasmUrl, printErr: () => undefined } });
  await loadLiteRt(files.scriptUrl);
  const compile = (name: ModelName) => loadAndCompile(files.models[name], { accelerator: "wasm" });
  const [detector, landmarks] = await Promise.all([compile("detector"), compile("landmarks")]);
  const models = { detector, landmarks };

  return async (name, input) => {
    const model = models[name];
    const inputTensor = new Tensor(input, model.getInputDetails()[0]?.shape);
    const outputTensors = await model.run([inputTensor]).finally(() => inputTensor.delete());
    return outputTensors.map((tensor) => {
      const values = tensor.toTypedArray() as Float32Array;
      tensor.delete();
      return values;
    });
  };
}
