import { openPixels } from "../../src/core/device/pictures/skia-images.native";
import type { PoseDetector } from "../../src/core/vision/pose-detector";
import { createPipeline } from "./pipeline";
import { loadTfliteRunner } from "./tflite-runner.native";

export function createPoseDetector(): PoseDetector {
  return createPipeline({ loadRunner: loadTfliteRunner, openPixels });
}
