import { readFileSync } from "node:fs";
import { loadLiteRtRunner } from "../../modules/pose-model/litert-runner";
import { createPipeline } from "../../modules/pose-model/pipeline";
import { openNodePixels } from "./node-pixels";

const WASM_PREFIX = "@litertjs/core/wasm/litert_wasm_compat_internal";

/** Evaluates a classic script that declares `ModuleFactory`, as a worker would. */
function importScripts(scriptPath) {
  const body = `${readFileSync(scriptPath, "utf8")}; return ModuleFactory;`;
  const evaluate = new Function("require", "__dirname", "__filename", body);
  Object.assign(globalThis, { ModuleFactory: evaluate(require, __dirname, scriptPath) });
}

let runnerPromise;

/** Loads the real models, once for each global scope. LiteRT warns that Node has no WebGPU. */
export function loadNodeRunner() {
  Object.assign(globalThis, { self: globalThis, importScripts, navigator: {} });
  runnerPromise ??= loadLiteRtRunner({
    scriptUrl: require.resolve(`${WASM_PREFIX}.js`),
    wasmUrl: require.resolve(`${WASM_PREFIX}.wasm`),
    models: {
      detector: new Uint8Array(
        readFileSync(require.resolve("@mediapipe/pose/pose_solution_packed_assets.data")),
      ),
      landmarks: new Uint8Array(
        readFileSync(require.resolve("@mediapipe/pose/pose_landmark_full.tflite")),
      ),
    },
  });
  return runnerPromise;
}

/** The app's pipeline and models. It takes file paths as image URIs. */
export function createNodePoseDetector() {
  return createPipeline({ loadRunner: loadNodeRunner, openPixels: openNodePixels });
}
