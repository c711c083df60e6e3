import { throwIfAborted } from "../../src/core/cancellation";
import { toRect } from "../../src/core/drawing/sizes";
import { containsPoint } from "../../src/core/measure/geometry";
import type { Size } from "../../src/core/model/primitives";
import type { PixelSource } from "../../src/core/vision/pixels";
import type { PoseDetection, PoseDetector, PoseImage } from "../../src/core/vision/pose-detector";
import type { ModelContext, ModelRunner } from "./model-runner";
import { type People, searchPeople, trackPeople } from "./people-search";

/** What differs between phones, the browser and Node. */
export interface PipelinePlatform {
  loadRunner(): Promise<ModelRunner>;
  openPixels(uri: string): Promise<PixelSource>;
}

function createDetection({ poses, faceRects }: People, { width, height }: Size): PoseDetection {
  const imageSize = { width, height };
  const nextCrops = poses.map((pose) => pose.nextCrop);
  const detection = {
    landmarks: [],
    confidence: 0,
    nextCrops,
    faceRects,
    personCount: poses.length,
    imageSize,
  };
  const [mainPose] = poses;
  if (!mainPose) return detection;

  // A face alone passes both models, but has no posture to measure.
  const { landmarks, confidence, bodyMask } = mainPose;
  const hasBody = landmarks.some(
    (joint) => joint.key.startsWith("shoulder") && containsPoint(toRect(imageSize), joint),
  );
  return hasBody ? { ...detection, landmarks, confidence, bodyMask } : detection;
}

export function createPipeline({ loadRunner, openPixels }: PipelinePlatform): PoseDetector {
  let runnerPromise: Promise<ModelRunner> | undefined;

  function getRunner(): Promise<ModelRunner> {
    runnerPromise ??= loadRunner().catch((error: unknown) => {
      runnerPromise = undefined;
      throw error;
    });
    return runnerPromise;
  }

  async function runSearch(
    image: PoseImage,
    signal: AbortSignal | undefined,
    search: (context: ModelContext) => Promise<People>,
  ): Promise<PoseDetection> {
    const runner = await getRunner();
    throwIfAborted(signal);
    const runModel: ModelRunner = async (model, input) => {
      const outputs = await runner(model, input);
      throwIfAborted(signal);
      return outputs;
    };
    const source = typeof image === "string" ? await openPixels(image) : image;
    try {
      return createDetection(await search({ runModel, source }), source);
    } finally {
      if (source !== image) source.close();
    }
  }

  return {
    prepare: async () => void (await getRunner()),
    detect: (image, signal) => runSearch(image, signal, searchPeople),
    detectFaces: async (image, signal) =>
      (await runSearch(image, signal, (context) => searchPeople(context, { usesSinglePass: true })))
        .faceRects,
    detectFrame: (frame, previous, signal) =>
      runSearch(frame, signal, (context) => trackPeople(context, previous?.nextCrops ?? [])),
  };
}
