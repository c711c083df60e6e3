import type { VideoAnalysis } from "../../../core/model/video-analysis";
import type { TrackedFrame } from "../../../core/model/video-track";
import type { Services } from "../../../core/services";
import { toDataUri } from "../../reports/domain/embedded-picture";
import type { AngleSeries } from "./angle-series";
import { findExportMasks } from "./export-masks";

export interface KeyFrame {
  readonly frameIndex: number;
  readonly frame: TrackedFrame;
  /** Why the frame was chosen, such as "Knee flexion: maximum". */
  readonly title: string;
  /** The masked picture as a `data:` URI. Absent without the source video. */
  readonly pictureUri?: string;
}

const MAX_KEY_FRAME_COUNT = 4;
/** Frames that are closer together show the same position. */
const MIN_SPACING_MS = 400;
const PICTURE_SIDE_PX = 800;

/** Picks the moments at which the angles peak, the widest-ranging angle first, in time order. */
export function selectKeyFrames(
  seriesList: readonly AngleSeries[],
  frames: readonly TrackedFrame[],
): KeyFrame[] {
  const extremes = seriesList
    .flatMap(({ measure, statistics }) => (statistics ? { name: measure.name, statistics } : []))
    .sort((a, b) => b.statistics.range - a.statistics.range)
    .flatMap(({ name, statistics }) =>
      (["maximum", "minimum"] as const).map((extreme) => ({
        frameIndex: statistics[extreme].frameIndex,
        title: `${name}: ${extreme}`,
      })),
    );

  const keyFrames: KeyFrame[] = [];
  for (const extreme of extremes) {
    const frame = frames[extreme.frameIndex];
    if (frame && keyFrames.every((other) => Math.abs(other.frame.t - frame.t) >= MIN_SPACING_MS)) {
      keyFrames.push({ ...extreme, frame });
    }
  }
  return keyFrames.slice(0, MAX_KEY_FRAME_COUNT).sort((a, b) => a.frameIndex - b.frameIndex);
}

/** Gives each of `keyFrames` its masked picture, if the source video is there. */
export async function addKeyFramePictures(
  { device, poseDetector }: Services,
  video: VideoAnalysis,
  frames: readonly TrackedFrame[],
  keyFrames: readonly KeyFrame[],
): Promise<readonly KeyFrame[]> {
  if (!video.uri) return keyFrames;
  const file = await device.videoCodec.open(await device.files.getUri(video.uri));
  try {
    const masksByFrame = await findExportMasks(
      { video, file, frames, poseDetector },
      { frameIndexes: keyFrames.map(({ frameIndex }) => frameIndex) },
    );
    const picturedFrames: KeyFrame[] = [];
    for (const keyFrame of keyFrames) {
      const masks = masksByFrame[keyFrame.frameIndex];
      if (!masks) throw new RangeError(`Frame index ${keyFrame.frameIndex} is out of range.`);
      const stillUri = await file.extractStill(keyFrame.frame.t);
      const { bytes } = await device.pictures
        .paintMasks(stillUri, masks, PICTURE_SIDE_PX)
        .finally(() => device.discardTemporaryFile(stillUri));
      picturedFrames.push({ ...keyFrame, pictureUri: toDataUri(bytes) });
    }
    return picturedFrames;
  } finally {
    file.close();
  }
}
