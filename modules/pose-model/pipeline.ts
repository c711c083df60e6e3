import type { Size } from "../../src/core/model/primitives";
import type { PixelSource } from "../../src/core/vision/pixels";
import {
  MIN_POSE_CONFIDENCE,
  type PoseDetection,
  type PoseDetector,
  type PoseImage,
} from "../../src/core/vision/pose-detector";
import { findPeople, type Person } from "./find-people";
import { getHeadRect } from "./head-rects";
import { type Pose, readPose, readSymmetricPose } from "./landmark-pass";
import type { ModelRunner } from "./model-runner";

/** What differs between phones, the browser and Node. */
export interface PipelinePlatform {
  loadRunner(): Promise<ModelRunner>;
  openPixels(uri: string): Promise<PixelSource>;
}

type Task<T> = (runModel: ModelRunner, source: PixelSource) => Promise<T>;

const isConfident = (pose?: Pose): pose is Pose => (pose?.confidence ?? 0) >= MIN_POSE_CONFIDENCE;

/** Prefers the largest person; one at the side of the picture counts half. */
function findMainPerson(people: readonly Person[], { width }: Size): Person | undefined {
  const getProminence = ({ crop }: Person) =>
    crop.sidePx * (1 - Math.abs(crop.center.x / width - 0.5));
  return [...people].sort((a, b) => getProminence(b) - getProminence(a))[0];
}

function createDetection(
  { width, height }: Size,
  people: readonly Person[],
  pose?: Pose,
): PoseDetection {
  const faceRects = people.map(getHeadRect);
  return {
    landmarks: [],
    confidence: pose?.confidence ?? 0,
    ...(isConfident(pose) && pose),
    faceRects,
    personCount: faceRects.length,
    imageSize: { width, height },
  };
}

const detectInPhoto: Task<PoseDetection> = async (runModel, source) => {
  const people = await findPeople(runModel, source);
  const mainPerson = findMainPerson(people, source);
  let pose = mainPerson && (await readPose(runModel, source, mainPerson.crop));
  if (isConfident(pose)) pose = await readSymmetricPose(runModel, source, pose.nextCrop);
  return createDetection(source, people, pose);
};

async function detectInFrame(runModel: ModelRunner, frame: PixelSource, previous?: PoseDetection) {
  // The detector runs on every frame, because a bystander can walk in at any time.
  const people = await findPeople(runModel, frame);
  let pose = previous?.nextCrop && (await readPose(runModel, frame, previous.nextCrop));
  const mainPerson = findMainPerson(people, frame);
  if (!isConfident(pose) && mainPerson) pose = await readPose(runModel, frame, mainPerson.crop);
  return createDetection(frame, people, pose);
}

function throwIfAborted(signal?: AbortSignal): void {
  if (signal?.aborted) throw new Error("Pose detection was aborted by its signal.");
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

  async function runTask<T>(image: PoseImage, signal: AbortSignal | undefined, task: Task<T>) {
    const runModel = await getRunner();
    throwIfAborted(signal);
    const source = typeof image === "string" ? await openPixels(image) : image;
    const runUnlessAborted: ModelRunner = async (model, input) => {
      const outputs = await runModel(model, input);
      throwIfAborted(signal);
      return outputs;
    };
    try {
      return await task(runUnlessAborted, source);
    } finally {
      if (source !== image) source.close();
    }
  }

  return {
    prepare: async () => void (await getRunner()),
    detect: (image, signal) => runTask(image, signal, detectInPhoto),
    detectFaces: async (image, signal) =>
      (await runTask(image, signal, findPeople)).map(getHeadRect),
    detectFrame: (frame, previous, signal) =>
      runTask(frame, signal, (runModel) => detectInFrame(runModel, frame, previous)),
  };
}
