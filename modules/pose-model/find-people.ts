import type { Point } from "../../src/core/model/primitives";
import type { PixelSource } from "../../src/core/vision/pixels";
import type { Crop } from "../../src/core/vision/pose-detector";
import { createBodyCrop, toImagePoint } from "./crop";
import { readTensor, type TensorFormat } from "./input-tensor";
import { type ModelRunner, sigmoid } from "./model-runner";

export interface Person {
  readonly score: number;
  readonly faceCenter: Point;
  readonly faceSidePx: number;
  readonly crop: Crop;
}

/** One anchor's prediction, in image pixels. */
interface Candidate extends Omit<Person, "crop"> {
  readonly hipCenter: Point;
  readonly extent: Point;
}

export const DETECTOR_FORMAT: TensorFormat = { resolution: 224, minValue: -1 };

const ANCHOR_GRIDS = [
  { cellsPerSide: 28, anchorsPerCell: 2 },
  { cellsPerSide: 14, anchorsPerCell: 2 },
  { cellsPerSide: 7, anchorsPerCell: 6 },
];

/** The face box (centre, width, height), then four points. */
const VALUES_PER_ANCHOR = 12;

const MIN_SCORE_LOGIT = 0;
const SAME_FACE_OVERLAP = 0.3;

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

function decodeCandidate(
  boxes: Float32Array,
  index: number,
  logit: number,
  region: Crop,
): Candidate {
  const anchor = getAnchorCenter(index);
  const getValue = (offset: number) =>
    (boxes[index * VALUES_PER_ANCHOR + offset] as number) / DETECTOR_FORMAT.resolution;
  const getPoint = (offset: number) =>
    toImagePoint(region, { x: anchor.x + getValue(offset), y: anchor.y + getValue(offset + 1) });
  return {
    score: sigmoid(logit),
    faceCenter: getPoint(0),
    faceSidePx: getValue(2) * region.sidePx,
    hipCenter: getPoint(4),
    extent: getPoint(6),
  };
}

/** The intersection over union of two face boxes. */
function getFaceOverlap(a: Candidate, b: Candidate): number {
  const getSharedLength = (axis: keyof Point) => {
    const gap = Math.abs(a.faceCenter[axis] - b.faceCenter[axis]);
    const length = Math.min(a.faceSidePx, b.faceSidePx, (a.faceSidePx + b.faceSidePx) / 2 - gap);
    return Math.max(0, length);
  };
  const sharedArea = getSharedLength("x") * getSharedLength("y");
  return sharedArea / (a.faceSidePx ** 2 + b.faceSidePx ** 2 - sharedArea);
}

/** Averages the candidates for one face, weighted by score. */
function mergeCandidates(group: readonly Candidate[]): Person {
  const totalScore = group.reduce((sum, { score }) => sum + score, 0);
  const average = (getValue: (candidate: Candidate) => number) =>
    group.reduce((sum, candidate) => sum + candidate.score * getValue(candidate), 0) / totalScore;
  const averagePoint = (key: "faceCenter" | "hipCenter" | "extent") => ({
    x: average((candidate) => candidate[key].x),
    y: average((candidate) => candidate[key].y),
  });
  return {
    score: Math.max(...group.map(({ score }) => score)),
    faceCenter: averagePoint("faceCenter"),
    faceSidePx: average(({ faceSidePx }) => faceSidePx),
    crop: createBodyCrop(averagePoint("hipCenter"), averagePoint("extent")),
  };
}

/** Decodes the detector's outputs for `region` into one entry for each face. */
export function decodePeople(boxes: Float32Array, logits: Float32Array, region: Crop): Person[] {
  const candidates: Candidate[] = [];
  logits.forEach((logit, index) => {
    if (logit >= MIN_SCORE_LOGIT) candidates.push(decodeCandidate(boxes, index, logit, region));
  });

  const groups: [Candidate, ...Candidate[]][] = [];
  for (const candidate of candidates.sort((a, b) => b.score - a.score)) {
    const group = groups.find(([best]) => getFaceOverlap(best, candidate) > SAME_FACE_OVERLAP);
    if (group) group.push(candidate);
    else groups.push([candidate]);
  }
  return groups.map(mergeCandidates);
}

export async function findPeople(runModel: ModelRunner, source: PixelSource): Promise<Person[]> {
  const region = {
    center: { x: source.width / 2, y: source.height / 2 },
    sidePx: Math.max(source.width, source.height),
    rotationDeg: 0,
  };
  const [boxes, logits] = await runModel("detector", readTensor(source, region, DETECTOR_FORMAT));
  if (!boxes || !logits) throw new Error("The detector model returned fewer than 2 outputs.");
  return decodePeople(boxes, logits, region);
}
