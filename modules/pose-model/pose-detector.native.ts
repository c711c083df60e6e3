import type { PoseDetector } from "../../src/core/vision/pose-detector";

export function createPoseDetector(): PoseDetector {
  return {
    prepare: async () => {},
    detect: async () => ({ landmarks: [], confidence: 0, faceRects: [] }),
  };
}
