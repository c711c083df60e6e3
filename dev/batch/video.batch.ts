import { createPoseDetector } from "../../modules/pose-model/pose-detector.web";
import { videoCodec } from "../../src/core/device/video/video-codec.web";
import { findLandmark } from "../../src/core/measure/landmarks";
import { analyzeVideo } from "../../src/features/video/domain/analyze-video";
import {
  DEFAULT_ANGLE_CHOICE,
  listVideoLandmarks,
} from "../../src/features/video/domain/video-angles";
import { describeExcessLength, describeWarnings } from "../../src/features/video/domain/video-text";

const poseDetector = createPoseDetector();

export function acceptsFile(fileName: string): boolean {
  return /\.(mp4|m4v|mov|webm|mkv)$/i.test(fileName);
}

/** Tracks the default green markers at 30 fps. Positions are in the source's upright pixels. */
export async function processFile(uri: string) {
  const file = await videoCodec.open(uri);
  try {
    const lengthError = describeExcessLength(file.durationMs);
    if (lengthError) throw new Error(lengthError);
    const { track, view } = await analyzeVideo(
      file,
      { ...DEFAULT_ANGLE_CHOICE, mode: "green", fps: 30, startMs: 0, endMs: file.durationMs },
      { poseDetector },
    );
    const keys = listVideoLandmarks(DEFAULT_ANGLE_CHOICE);
    const scale = file.sourceSidePx / Math.max(file.width, file.height);
    const frames = track.frames.map(({ t, landmarks }) => ({
      t,
      landmarks: keys.map((key) => {
        const landmark = findLandmark(landmarks, key);
        return landmark
          ? { key, x: landmark.x * scale, y: landmark.y * scale }
          : { key, lost: true };
      }),
    }));
    return { view, warning: describeWarnings(track), frames };
  } finally {
    file.close();
  }
}
