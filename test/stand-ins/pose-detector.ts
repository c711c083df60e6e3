export const EMPTY_DETECTION = {
  landmarks: [],
  confidence: 0,
  faceRects: [],
  personCount: 0,
  imageSize: { width: 1512, height: 2016 },
};

/** A `PoseDetector` that finds `detection` in every picture. */
export function createPoseDetectorStandIn(detection = EMPTY_DETECTION) {
  async function getDetection(signal) {
    if (signal?.aborted) throw new Error("Pose detection was aborted by its signal.");
    return detection;
  }
  return {
    prepare: async () => {},
    detect: (_image, signal) => getDetection(signal),
    detectFaces: async (_image, signal) => (await getDetection(signal)).faceRects,
    detectFrame: (_frame, _previous, signal) => getDetection(signal),
  };
}
