import { clamp, containsPoint, getDistance } from "../../src/core/measure/geometry";
import type { Point, Rect } from "../../src/core/model/primitives";
import type { PixelBuffer } from "../../src/core/vision/pixels";
import type { Crop } from "../../src/core/vision/pose-detector";
import { createBodyCrop, toImagePoint } from "./crop";
import { createTensor, readCrop } from "./input-tensor";
import { type ModelContext, applySigmoid } from "./model-runner";

/** What the detector takes for a person. Only the landmark model can verify it. */
export interface Candidate {
  readonly score: number;
  /** The centre of the detector's face box, which lies at about the chin. */
  readonly chin: Point;
  readonly crop: Crop;
}

/** One anchor's output, in image pixels. */
interface Prediction extends Omit<Candidate, "crop"> {
  readonly hipCenter: Point;
  readonly extent: Point;
}

const DETECTOR_RESOLUTION = 224;
const MIN_INPUT_VALUE = -1;

const ANCHOR_GRIDS = [
  { cellsPerSide: 28, anchorsPerCell: 2 },
  { cellsPerSide: 14, anchorsPerCell: 2 },
  { cellsPerSide: 7, anchorsPerCell: 6 },
];

/** The face box, whose size is a constant in this model, then four points. */
const VALUES_PER_ANCHOR = 12;

const MIN_SCORE_LOGIT = 0;

/** Chins closer than this share of the body's radius, about 20 cm, belong to one person. */
const SAME_PERSON_SHARE = 0.2;

/** The detector scores furniture and foliage at up to about 0.65. */
const MIN_TRUSTED_SCORE = 0.75;

export const isTrusted = ({ score }: Candidate) => score >= MIN_TRUSTED_SCORE;

/** In shares of the input's side. */
function getAnchorCenter(anchorIndex: number): Point {
  let index = anchorIndex;
  for (const { cellsPerSide, anchorsPerCell } of ANCHOR_GRIDS) {
    const cell = Math.floor(index / anchorsPerCell);
    const row = Math.floor(cell / cellsPerSide);
    if (row < cellsPerSide) {
      return { x: ((cell % cellsPerSide) + 0.5) / cellsPerSide, y: (row + 0.5) / cellsPerSide };
    }
    index -= cellsPerSide ** 2 * anchorsPerCell;
  }
  throw new RangeError(`anchorIndex ${anchorIndex} is outside the detector's grids.`);
}

function decodePrediction(
  boxes: Float32Array,
  index: number,
  logit: number,
  region: Crop,
): Prediction {
  const anchor = getAnchorCenter(index);
  const getValue = (offset: number) =>
    (boxes[index * VALUES_PER_ANCHOR + offset] as number) / DETECTOR_RESOLUTION;
  const getPoint = (offset: number) =>
    toImagePoint(region, { x: anchor.x + getValue(offset), y: anchor.y + getValue(offset + 1) });
  return {
    score: applySigmoid(logit),
    chin: getPoint(0),
    hipCenter: getPoint(4),
    extent: getPoint(6),
  };
}

function isSamePerson(best: Prediction, other: Prediction): boolean {
  return (
    getDistance(best.chin, other.chin) <
    SAME_PERSON_SHARE * getDistance(best.hipCenter, best.extent)
  );
}

/** Averages the predictions for one person, weighted by score. */
function mergePredictions(group: readonly Prediction[]): Candidate {
  const totalScore = group.reduce((sum, { score }) => sum + score, 0);
  const averagePoint = (key: "chin" | "hipCenter" | "extent") => {
    const average = (axis: keyof Point) =>
      group.reduce((sum, prediction) => sum + prediction.score * prediction[key][axis], 0) /
      totalScore;
    return { x: average("x"), y: average("y") };
  };
  return {
    score: Math.max(...group.map(({ score }) => score)),
    chin: averagePoint("chin"),
    crop: createBodyCrop(averagePoint("hipCenter"), averagePoint("extent")),
  };
}

/** Decodes the detector's outputs for `region`. The best score comes first. */
export function decodeCandidates([boxes, logits]: Float32Array[], region: Crop): Candidate[] {
  if (!boxes || !logits) throw new Error("The detector model returned fewer than 2 outputs.");
  const predictions: Prediction[] = [];
  logits.forEach((logit, index) => {
    if (logit >= MIN_SCORE_LOGIT) predictions.push(decodePrediction(boxes, index, logit, region));
  });

  const groups: [Prediction, ...Prediction[]][] = [];
  for (const prediction of predictions.sort((a, b) => b.score - a.score)) {
    const group = groups.find(([best]) => isSamePerson(best, prediction));
    if (group) group.push(prediction);
    else groups.push([prediction]);
  }
  return groups.map(mergePredictions);
}

/** Blacks out `rect`, given in image pixels, in the `pixels` of an upright `region`. */
function eraseRect({ data, width }: PixelBuffer, region: Crop, rect: Rect): void {
  const toIndex = (position: number, axis: keyof Point) =>
    clamp(Math.round(((position - region.center[axis]) / region.sidePx + 0.5) * width), 0, width);
  const [left, right] = [toIndex(rect.x, "x"), toIndex(rect.x + rect.w, "x")];
  for (let row = toIndex(rect.y, "y"), end = toIndex(rect.y + rect.h, "y"); row < end; row++) {
    data.fill(0, (row * width + left) * 4, (row * width + right) * 4);
  }
}

/** Runs the detector once on an upright `region`, without the pixels of `erasedRects`. */
export async function findCandidates(
  { runModel, source }: ModelContext,
  region: Crop,
  erasedRects: readonly Rect[] = [],
): Promise<Candidate[]> {
  const pixels = readCrop(source, region, DETECTOR_RESOLUTION);
  for (const rect of erasedRects) eraseRect(pixels, region, rect);
  const outputs = await runModel("detector", createTensor(pixels, MIN_INPUT_VALUE));
  // The detector can take a black rectangle with a limb beside it for a person.
  return decodeCandidates(outputs, region).filter(
    ({ chin }) => !erasedRects.some((rect) => containsPoint(rect, chin)),
  );
}
