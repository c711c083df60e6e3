import detectorUrl from "@mediapipe/pose/pose_solution_packed_assets.data";
import landmarksUrl from "@mediapipe/pose/pose_landmark_full.tflite";
import { loadLiteRtRunner } from "./litert-runner";
import type { WorkerRequest, WorkerResponse } from "./worker-messages";

const runnerPromise = loadLiteRtRunner({
  scriptUrl: new URL("@litertjs/core/wasm/litert_wasm_compat_internal.js", import.meta.url).href,
  wasmUrl: new URL("@litertjs/core/wasm/litert_wasm_compat_internal.wasm", import.meta.url).href,
  models: { detector: detectorUrl, landmarks: landmarksUrl },
});

self.onmessage = async ({ data: request, ports: [port] }: MessageEvent<WorkerRequest>) => {
  try {
    const runModel = await runnerPromise;
    const outputs = request.type === "run" ? await runModel(request.model, request.input) : [];
    const transfer = outputs.map((output) => output.buffer);
    port?.postMessage({ outputs } satisfies WorkerResponse, { transfer });
  } catch (error) {
    port?.postMessage({ error: String(error) } satisfies WorkerResponse);
  }
};
