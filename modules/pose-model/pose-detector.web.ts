import { pictures } from "../../src/core/device/pictures/pictures.web";
import type { PoseDetector } from "../../src/core/vision/pose-detector";
import type { ModelRunner } from "./model-runner";
import { createPipeline } from "./pipeline";
import type { WorkerRequest, WorkerResponse } from "./worker-messages";

function sendRequest(worker: Worker, request: WorkerRequest): Promise<Float32Array[]> {
  return new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data: response }: MessageEvent<WorkerResponse>) => {
      port1.close();
      if ("error" in response) reject(new Error(`The pose worker failed: ${response.error}`));
      else resolve(response.outputs);
    };
    worker.onerror = () => reject(new Error("The pose worker's script failed to load."));
    worker.postMessage(request, request.type === "run" ? [port2, request.input.buffer] : [port2]);
  });
}

export async function loadWorkerRunner(): Promise<ModelRunner> {
  // LiteRT calls importScripts, which exists only in a classic worker.
  const worker = new Worker(new URL("./litert.worker.ts", import.meta.url));
  try {
    await sendRequest(worker, { type: "load" });
  } catch (error) {
    worker.terminate();
    throw error;
  }
  return (model, input) => sendRequest(worker, { type: "run", model, input });
}

export function createPoseDetector(): PoseDetector {
  return createPipeline({ loadRunner: loadWorkerRunner, openPixels: pictures.openPixels });
}
