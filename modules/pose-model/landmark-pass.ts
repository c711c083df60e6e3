import type { Point } from "../../src/core/model/primitives";
import type {
  BodyMask,
  Crop,
  Joint,
  JointKey,
  PairedJoint,
} from "../../src/core/vision/pose-detector";
import { createBodyCrop, toImagePoint } from "./crop";
import { createTensor, readCrop } from "./input-tensor";
import { type ModelContext, applySigmoid } from "./model-runner";

export interface Pose {
  readonly landmarks: readonly Joint[];
  readonly nose: Point;
  readonly confidence: number;
  readonly bodyMask: BodyMask;
  readonly nextCrop: Crop;
}

const LANDMARK_RESOLUTION = 256;
const MIN_INPUT_VALUE = 0;

const JOINT_INDICES: Readonly<Record<PairedJoint, readonly [left: number, right: number]>> = {
  eye: [2, 5],
  eye_outer: [3, 6],
  ear: [7, 8],
  mouth: [9, 10],
  shoulder: [11, 12],
  elbow: [13, 14],
  wrist: [15, 16],
  hip: [23, 24],
  knee: [25, 26],
  ankle: [27, 28],
  heel: [29, 30],
  toe: [31, 32],
};
const NOSE_INDEX = 0;
const HIP_CENTER_INDEX = 33;
const EXTENT_INDEX = 34;

/** x, y, depth, visibility logit, presence logit. */
const VALUES_PER_POINT = 5;
const POINT_COUNT = 39;
const HEATMAP_RESOLUTION = 64;
const HEATMAP_WINDOW_RADIUS = 3;
const MIN_HEATMAP_PEAK = 0.5;

/** Moves `point`, in shares of the crop, to the centroid of its heat map where that has a peak. */
function refineOnHeatmap(heatmaps: Float32Array, pointIndex: number, point: Point): Point {
  const getRange = (share: number) => {
    const cell = Math.floor(share * HEATMAP_RESOLUTION);
    const last = Math.min(HEATMAP_RESOLUTION - 1, cell + HEATMAP_WINDOW_RADIUS);
    return { first: Math.max(0, cell - HEATMAP_WINDOW_RADIUS), last };
  };
  const [columns, rows] = [getRange(point.x), getRange(point.y)];
  let [peak, total, sumX, sumY] = [0, 0, 0, 0];
  for (let row = rows.first; row <= rows.last; row++) {
    for (let column = columns.first; column <= columns.last; column++) {
      const cell = row * HEATMAP_RESOLUTION + column;
      const weight = applySigmoid(heatmaps[cell * POINT_COUNT + pointIndex] as number);
      peak = Math.max(peak, weight);
      total += weight;
      sumX += column * weight;
      sumY += row * weight;
    }
  }
  if (peak < MIN_HEATMAP_PEAK) return point;
  return { x: sumX / total / HEATMAP_RESOLUTION, y: sumY / total / HEATMAP_RESOLUTION };
}

function mirrorRows(values: Float32Array, rowLength: number): void {
  for (let start = 0; start < values.length; start += rowLength) {
    values.subarray(start, start + rowLength).reverse();
  }
}

/** With `isMirrored`, the outputs are for the crop's mirror image, and are flipped back. */
export function decodePose(outputs: Float32Array[], crop: Crop, isMirrored = false): Pose {
  const [points, presence, logits, heatmaps] = outputs;
  if (!points || !presence || !logits || !heatmaps) {
    throw new Error("The landmark model returned fewer than 4 outputs.");
  }
  const resolution = LANDMARK_RESOLUTION;
  if (isMirrored) mirrorRows(logits, resolution);
  const getValue = (index: number, offset: number) =>
    points[index * VALUES_PER_POINT + offset] as number;
  const getPoint = (index: number) => {
    const regressed = { x: getValue(index, 0) / resolution, y: getValue(index, 1) / resolution };
    const { x, y } = refineOnHeatmap(heatmaps, index, regressed);
    return toImagePoint(crop, { x: isMirrored ? 1 - x : x, y });
  };
  const getJoint = (key: JointKey, index: number): Joint => ({
    key,
    ...getPoint(index),
    depth: (getValue(index, 2) / resolution) * crop.sidePx,
    visibility: applySigmoid(getValue(index, 3)),
    presence: applySigmoid(getValue(index, 4)),
  });
  const pairedJoints = (Object.keys(JOINT_INDICES) as PairedJoint[]).flatMap((name) => {
    const [left, right] = JOINT_INDICES[name];
    return [
      getJoint(`${name}_L`, isMirrored ? right : left),
      getJoint(`${name}_R`, isMirrored ? left : right),
    ];
  });
  const nose = getJoint("nose", NOSE_INDEX);
  return {
    landmarks: [nose, ...pairedJoints],
    nose,
    confidence: presence[0] as number,
    bodyMask: { crop, resolution, logits },
    nextCrop: createBodyCrop(getPoint(HIP_CENTER_INDEX), getPoint(EXTENT_INDEX)),
  };
}

/** Runs the landmark model once on `crop`, or on its mirror image. */
export async function readPose(
  { runModel, source }: ModelContext,
  crop: Crop,
  isMirrored = false,
): Promise<Pose> {
  const pixels = readCrop(source, crop, LANDMARK_RESOLUTION);
  const outputs = await runModel("landmarks", createTensor(pixels, MIN_INPUT_VALUE, isMirrored));
  return decodePose(outputs, crop, isMirrored);
}
