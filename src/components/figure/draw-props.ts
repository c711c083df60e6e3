import type { Point, Rect } from "../../core/model/primitives";
import type { Palette } from "../../theme/palettes";
import { type Coordinates, toPoint, traceEllipse } from "./curves";
import type { Drawing, DrawingPath } from "./drawing";
import { poseLimbs } from "./figure";
import type { Pose } from "./pose";
import type { BodyAnchor, SceneProp } from "./scene";

const ROOM_COLORS = {
  light: { wall: "#D3DCE2", floor: "#C2CDD5" },
  dark: { wall: "#2E5260", floor: "#3A606E" },
};
const WOOD_COLOR = "#B08757";
const EQUIPMENT_COLOR = "#F2A71B";
const MAT_COLOR = "#7C8FD0";
const BALL_RADIUS_CM = 3.3;

/** The limb that carries each anchor, and the anchor's position on it. */
const BODY_ANCHORS = {
  hand: ["arm", [0, 78]],
  otherHand: ["otherArm", [0, 78]],
  thigh: ["leg", [5, 58]],
  otherThigh: ["otherLeg", [5, 58]],
  ankle: ["leg", [-2.6, 12]],
  sole: ["leg", [11, 0]],
} as const satisfies Record<BodyAnchor, unknown>;

function locateAnchor(anchor: BodyAnchor | Coordinates, pose: Pose): Point {
  if (typeof anchor !== "string") return toPoint(anchor);
  const [limbName, coordinates] = BODY_ANCHORS[anchor];
  return poseLimbs(pose)[limbName].transform(toPoint(coordinates));
}

function drawLine(stroke: string, strokeWidth: number, ...points: Coordinates[]): DrawingPath {
  return { stroke, strokeWidth, points: points.map(toPoint) };
}

function drawBox(fill: string, [x1, y1]: Coordinates, [x2, y2]: Coordinates): DrawingPath {
  return {
    fill,
    points: [toPoint([x1, y1]), toPoint([x2, y1]), toPoint([x2, y2]), toPoint([x1, y2])],
  };
}

const getRoomColors = (palette: Palette) => ROOM_COLORS[palette.isDark ? "dark" : "light"];

/** Fills `frame` with the background and the floor. */
export function drawRoom({ x, y, w, h }: Rect, palette: Palette): Drawing {
  return [
    drawBox(palette.field, [x, y], [x + w, y + h]),
    drawBox(getRoomColors(palette).floor, [x, Math.min(y, 0)], [x + w, 0]),
  ];
}

/** Walls and the mat extend to the edges of `frame`. */
export function drawProp(prop: SceneProp, pose: Pose, frame: Rect, palette: Palette): Drawing {
  const { wall } = getRoomColors(palette);
  const [left, right, top] = [frame.x, frame.x + frame.w, frame.y + frame.h];
  switch (prop.kind) {
    case "wall":
      return [drawBox(wall, [prop.x, 0], [prop.x < 0 ? left : right, top])];
    case "panel":
      return [drawBox(wall, [prop.fromX, 0], [prop.toX, top])];
    case "chair":
      return [
        drawLine(WOOD_COLOR, 3.4, [prop.x - 17, 1.7], [prop.x - 14, 42], [prop.x - 14.5, 84]),
        drawLine(WOOD_COLOR, 3.4, [prop.x + 23, 42], [prop.x + 24, 1.7]),
        drawLine(WOOD_COLOR, 2, [prop.x - 15, 20], [prop.x + 23, 20]),
        drawLine(WOOD_COLOR, 4.4, [prop.x - 14, 42], [prop.x + 25, 42]),
      ];
    case "mat":
      return [drawLine(MAT_COLOR, 3, [left, -1.5], [right, -1.5])];
    case "strip":
      return [drawLine(EQUIPMENT_COLOR, 1.4, [prop.fromX, -0.3], [prop.toX, -0.3])];
    case "ball":
      return [
        { fill: EQUIPMENT_COLOR, points: traceEllipse([prop.x, BALL_RADIUS_CM], BALL_RADIUS_CM) },
      ];
    case "band": {
      const points = [locateAnchor(prop.from, pose), locateAnchor(prop.to, pose)];
      return [{ stroke: EQUIPMENT_COLOR, strokeWidth: 2.2, points }];
    }
    case "camera": {
      const { x, height } = prop;
      return [
        drawLine(palette.primary, 0.5, [18, 186], [x, height], [24, 0]),
        drawLine(palette.primary, 1.2, [x, height], [18, height]),
        drawLine(palette.muted, 2.4, [x - 20, 1], [x, 52], [x + 20, 1]),
        drawLine(palette.muted, 2.4, [x, 1], [x, height]),
        drawLine(palette.text, 5, [x, height - 12], [x, height + 3]),
      ];
    }
  }
}
