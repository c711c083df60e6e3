import {
  type Transform,
  transformPoint,
  transformRect,
  transformShape,
} from "../../../core/drawing/drawing";
import { createLabelShapes, type PhotoLabel } from "../../../core/drawing/label-shapes";
import {
  createLandmarkShapes,
  createLineShapes,
  createMeasureShapes,
  getResultColor,
} from "../../../core/drawing/measure-shapes";
import { OVERLAY_COLORS } from "../../../core/drawing/overlay-colors";
import type { Shape } from "../../../core/drawing/shapes";
import { describeDirection } from "../../../core/measure/format";
import { getMidpoint } from "../../../core/measure/geometry";
import { createPointLookup } from "../../../core/measure/landmarks";
import type { MeasureOverlay } from "../../../core/measure/types";
import type { Photo } from "../../../core/model/photo";
import type { Point, Rect, Size } from "../../../core/model/primitives";
import { getPlumbPointAt } from "../../../core/measure/plumb-line";
import { framePhoto } from "./photo-framing";
import type { ReportMeasure } from "./report-measure";
import type { PhotographedView, ReportRuler } from "./report-view";

/** A photo's position in its frame, and what is drawn over it, in the frame's coordinates. */
interface PhotoAnnotation {
  /** May extend beyond the frame. */
  readonly imageRect: Rect;
  /** The frame, in the photo's pixels. */
  readonly visibleRect: Rect;
  readonly shapes: readonly Shape[];
}

/** The plumb line rises from the first of these that is placed, unless the user moved it. */
const PLUMB_BASE_KEYS = [
  "malleolus",
  "mid_ankle",
  "mid_heel",
  "floor",
  "mid_psis",
  "mid_acromion",
  "acromion",
];

/** Leaves out a line that is not in the frame, such as one that was aligned with a door. */
function createPlumbShapes(photo: Photo, frame: Size, transform: Transform): Shape[] {
  const topY = Math.max(0, -transform.y / transform.scale);
  const bottomY = Math.min(photo.heightPx, (frame.height - transform.y) / transform.scale);
  const ends = [photo.plumbPoint, ...PLUMB_BASE_KEYS.map(createPointLookup(photo.landmarks))]
    .filter((plumbPoint) => plumbPoint !== undefined)
    .map((plumbPoint) =>
      [topY, bottomY].map((y) =>
        transformPoint(getPlumbPointAt({ ...photo, plumbPoint }, y), transform),
      ),
    )
    .find((points) => points.every(({ x }) => x >= 0 && x <= frame.width));
  return ends ? createLineShapes(ends, OVERLAY_COLORS.unflagged, 0.7, "thin") : [];
}

/** The vertices of a polyline, the middle of a leaning segment, or else either end of a segment. */
function listLabelAnchors({ path, reference }: MeasureOverlay, photo: Photo): Point[] {
  const points = path.map(createPointLookup(photo.landmarks));
  const [first, second] = points;
  if (points.length > 2) return points.slice(1, -1);
  if (first && second && reference === "vertical") {
    return [getMidpoint(first, second)];
  }
  return points;
}

function createMeasureLabel(
  { result, title, valueText, status }: ReportMeasure,
  photo: Photo,
): PhotoLabel {
  return {
    title: status.estimated ? `${title} (estimated)` : title,
    value: valueText,
    direction: describeDirection(result),
    color: getResultColor(status),
    anchors: listLabelAnchors(result.measure.overlay, photo),
  };
}

function createRulerLabel({ line, name, valueText }: ReportRuler): PhotoLabel {
  return {
    title: name,
    value: valueText,
    color: OVERLAY_COLORS.ruler,
    anchors: [getMidpoint(line.a, line.b)],
  };
}

/** Crops the photo of `view` to the body and draws its measures, rulers and labels. */
export function annotatePhoto(
  { slot, photo, measures, rulers }: PhotographedView,
  frame: Size,
): PhotoAnnotation {
  const transform = framePhoto(photo, frame);
  const unitPx = 1 / transform.scale;
  const imageShapes = [
    ...measures.flatMap(({ result, status }) =>
      createMeasureShapes({ ...result, flag: status.flag }, photo, unitPx),
    ),
    ...rulers.flatMap(({ line }) =>
      createLineShapes([line.a, line.b], OVERLAY_COLORS.ruler, unitPx),
    ),
    ...photo.landmarks.flatMap((landmark) => createLandmarkShapes(landmark, unitPx)),
  ];
  const labels = [
    ...measures.map((measure) => createMeasureLabel(measure, photo)),
    ...rulers.map(createRulerLabel),
  ].map((label) => ({
    ...label,
    anchors: label.anchors.map((anchor) => transformPoint(anchor, transform)),
  }));
  return {
    imageRect: transformRect({ x: 0, y: 0, w: photo.widthPx, h: photo.heightPx }, transform),
    visibleRect: {
      x: -transform.x * unitPx,
      y: -transform.y * unitPx,
      w: frame.width * unitPx,
      h: frame.height * unitPx,
    },
    shapes: [
      ...(slot.movement ? [] : createPlumbShapes(photo, frame, transform)),
      ...imageShapes.map((shape) => transformShape(shape, transform)),
      ...createLabelShapes(labels, frame),
    ],
  };
}
