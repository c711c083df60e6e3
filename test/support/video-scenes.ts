import { createVideoAnalysis } from "../../src/features/video/domain/create-video";
import { buildLandmarks } from "./builders";

export const FRAME_SIZE = { width: 1280, height: 1000 };
export const PX_PER_CM = 5;

const SKIN_RGB = [196, 140, 104];
const MARKER_RGB = [50, 190, 60];
const MARKER_RADIUS_PX = 4.75;

/** Places the default markers of a figure that faces right. Leans are degrees forward of vertical. */
export function poseFigure({ x = 400, shank = 0, thigh = 0, trunk = 0, neck = 15 } = {}) {
  const extend = (from, lengthCm, leanDeg) => ({
    x: from.x + lengthCm * PX_PER_CM * Math.sin((leanDeg * Math.PI) / 180),
    y: from.y - lengthCm * PX_PER_CM * Math.cos((leanDeg * Math.PI) / 180),
  });
  const malleolus = { x, y: 930 };
  const knee = extend(malleolus, 41, shank);
  const trochanter = extend(knee, 42, thigh);
  const acromion = extend(trochanter, 53, trunk);
  return { tragus: extend(acromion, 18, neck), acromion, trochanter, knee, malleolus };
}

/** At `depth` 1 the knee is flexed by 110° and the hip by 120°. */
export function poseSquat(depth, x = 400) {
  return poseFigure({
    x,
    shank: 30 * depth,
    thigh: -80 * depth,
    trunk: 40 * depth,
    neck: 15 + 30 * depth,
  });
}

export function buildVideo(overrides = {}) {
  return {
    ...createVideoAnalysis("step", { ...FRAME_SIZE, durationMs: 60_000 }, "green"),
    ...overrides,
  };
}

/** `getPoints` receives each frame's index and time in seconds. */
export function buildFrames(frameCount, fps, getPoints) {
  return Array.from({ length: frameCount }, (_, index) => ({
    t: (index * 1000) / fps,
    landmarks: buildLandmarks(getPoints(index, index / fps)),
  }));
}

/** Draws markers on skin, each smeared horizontally over `blurPx`. */
export function renderMarkers(points, { blurPx = 0, radiusPx = MARKER_RADIUS_PX } = {}) {
  const { width, height } = FRAME_SIZE;
  const data = Buffer.alloc(width * height * 4, Buffer.from([...SKIN_RGB, 255]));
  const offsets = Array.from({ length: 21 }, (_, index) => blurPx * (index / 20 - 0.5));
  const reach = radiusPx + blurPx / 2 + 1;
  for (const point of points) {
    for (let y = Math.floor(point.y - radiusPx - 1); y < point.y + radiusPx + 1; y++) {
      for (let x = Math.floor(point.x - reach); x < point.x + reach; x++) {
        const coverage = offsets.reduce((sum, offset) => {
          const distance = Math.hypot(x + 0.5 - point.x - offset, y + 0.5 - point.y);
          return sum + Math.min(1, Math.max(0, radiusPx + 0.5 - distance)) / offsets.length;
        }, 0);
        const color = SKIN_RGB.map(
          (skin, channel) => skin + coverage * (MARKER_RGB[channel] - skin),
        );
        data.set(color.map(Math.round), (y * width + x) * 4);
      }
    }
  }
  return { width, height, data };
}
