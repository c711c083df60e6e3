import { clamp } from "../measure/geometry";
import type { Point, Rect, Size } from "../model/primitives";

interface LabelRequest {
  /** The points at which the label's leader line may end. There must be at least one. */
  readonly anchors: readonly Point[];
  /** Narrower than half of the frame, less `LABEL_GAP` on each side. */
  readonly size: Size;
}

interface PlacedLabel<T> {
  readonly request: T;
  readonly anchor: Point;
  /** Smaller than `request.size` when the labels of a column would not otherwise fit. */
  readonly rect: Rect;
}

type ColumnSide = "left" | "right";

export const LABEL_GAP = 5;

function getNearestAnchor({ anchors }: LabelRequest, side: ColumnSide): Point {
  return anchors.reduce((a, b) => (a.x < b.x === (side === "left") ? a : b));
}

/** From top to bottom, gives each label to the side on which its leader line is shorter. */
function assignSides<T extends LabelRequest>(requests: readonly T[], frame: Size) {
  const columns: Record<ColumnSide, T[]> = { left: [], right: [] };
  const bottoms = { left: 0, right: 0 };
  const getY = (request: T) => getNearestAnchor(request, "left").y;

  for (const request of [...requests].sort((a, b) => getY(a) - getY(b))) {
    const getOption = (side: ColumnSide) => {
      const { x, y } = getNearestAnchor(request, side);
      const centerY = Math.max(y, bottoms[side] + request.size.height / 2);
      const distanceX = side === "left" ? x : frame.width - x;
      return { side, centerY, length: Math.hypot(distanceX, centerY - y) };
    };
    const [left, right] = [getOption("left"), getOption("right")];
    const { side, centerY } = left.length <= right.length ? left : right;
    columns[side].push(request);
    bottoms[side] = centerY + request.size.height / 2 + LABEL_GAP;
  }
  return columns;
}

function layOutColumn<T extends LabelRequest>(
  requests: readonly T[],
  side: ColumnSide,
  frame: Size,
): PlacedLabel<T>[] {
  const totalHeight = requests.reduce((sum, { size }) => sum + size.height + LABEL_GAP, LABEL_GAP);
  const scale = Math.min(1, frame.height / totalHeight);
  const gap = LABEL_GAP * scale;
  const freeHeight = frame.height - totalHeight * scale;

  // A label lies at least as far below its tightly packed position as the label above it does.
  let packedY = gap;
  let offsetY = 0;
  return requests
    .map((request) => ({ request, anchor: getNearestAnchor(request, side) }))
    .sort((a, b) => a.anchor.y - b.anchor.y)
    .map(({ request, anchor }) => {
      const w = request.size.width * scale;
      const h = request.size.height * scale;
      offsetY = clamp(anchor.y - h / 2 - packedY, offsetY, freeHeight);
      const x = side === "left" ? LABEL_GAP : frame.width - LABEL_GAP - w;
      const rect = { x, y: packedY + offsetY, w, h };
      packedY += h + gap;
      return { request, anchor, rect };
    });
}

/** Places labels along the left and right edges of `frame`: inside it, and never overlapping. */
export function placeLabels<T extends LabelRequest>(
  requests: readonly T[],
  frame: Size,
): PlacedLabel<T>[] {
  const { left, right } = assignSides(requests, frame);
  return [...layOutColumn(left, "left", frame), ...layOutColumn(right, "right", frame)];
}
