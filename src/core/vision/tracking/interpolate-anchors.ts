import type { Landmark } from "../../model/photo";
import type { TrackedFrame } from "../../model/video-track";

/**
 * Derives the landmarks of every frame from the anchors alone. Between two anchors of a key the
 * point moves in a straight line and is unconfirmed; before the first and after the last it is absent.
 */
export function interpolateAnchors(frames: readonly TrackedFrame[]): TrackedFrame[] {
  const filledFrames = frames.map((frame) => ({ ...frame, landmarks: [...(frame.anchors ?? [])] }));
  const previousByKey = new Map<string, { anchor: Landmark; index: number; timeMs: number }>();

  frames.forEach(({ t: timeMs, anchors = [] }, index) => {
    for (const anchor of anchors) {
      const previous = previousByKey.get(anchor.key);
      previousByKey.set(anchor.key, { anchor, index, timeMs });
      if (!previous) continue;
      for (const frame of filledFrames.slice(previous.index + 1, index)) {
        const fraction = (frame.t - previous.timeMs) / (timeMs - previous.timeMs);
        frame.landmarks.push({
          ...anchor,
          x: previous.anchor.x + fraction * (anchor.x - previous.anchor.x),
          y: previous.anchor.y + fraction * (anchor.y - previous.anchor.y),
          confirmed: false,
        });
      }
    }
  });
  return filledFrames;
}
