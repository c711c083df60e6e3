import { rotatePoint, toDegrees } from "../../core/measure/geometry";
import type { Rect } from "../../core/model/primitives";
import { type Palette, PALETTES } from "../../theme/palettes";
import { addPoints, traceArc } from "./curves";
import { createFigureStyle, drawFigure } from "./draw-figure";
import { drawProp, drawRoom } from "./draw-props";
import { type Drawing, getDrawingBounds } from "./drawing";
import { poseFigure } from "./figure";
import type { Scene, SceneProp } from "./scene";

const MARGIN_CM = 11;
const ARROW_COLORS = { light: "#DC3D2A", dark: "#FF8A73" };
/** An arrow's line width as a share of the frame's longer side. */
const ARROW_WIDTH_RATIO = 0.011;

function drawArrow(pointList: string, width: number, color: string): Drawing {
  const points = traceArc(pointList);
  const [previous, end] = points.slice(-2);
  if (!previous || !end) return [];
  const direction = toDegrees(Math.atan2(end.y - previous.y, end.x - previous.x));
  const head = [
    { x: 2 * width, y: 0 },
    { x: -1.6 * width, y: 2 * width },
    { x: -1.6 * width, y: -2 * width },
  ].map((corner) => addPoints(end, rotatePoint(corner, direction)));
  return [
    { points, stroke: color, strokeWidth: width },
    { points: head, fill: color },
  ];
}

/** Returns one region that holds all of `scenes`, so that they can be drawn to the same scale. */
export function getSceneBounds(...scenes: Scene[]): Rect {
  const focus = scenes.find((scene) => scene.focus)?.focus;
  if (focus) return focus;
  const outlines = scenes.flatMap(({ pose, arrows = [] }) => [
    ...poseFigure(pose).map(({ part, transform }) => ({ points: part.outline.map(transform) })),
    ...arrows.map((arrow) => ({ points: traceArc(arrow) })),
  ]);
  const figureBounds = getDrawingBounds(outlines);
  const propPaths = scenes.flatMap(({ pose, props = [] }) =>
    props.flatMap((prop) => drawProp(prop, pose, figureBounds, PALETTES[1])),
  );
  return getDrawingBounds([...outlines, ...propPaths], MARGIN_CM);
}

export function drawScene(scene: Scene, frame: Rect, palette: Palette): Drawing {
  const { pose, props = [], arrows = [], hasShirt = true } = scene;
  const drawProps = (selectedProps: readonly SceneProp[]) =>
    selectedProps.flatMap((prop) => drawProp(prop, pose, frame, palette));
  const arrowWidth = ARROW_WIDTH_RATIO * Math.max(frame.w, frame.h);
  const arrowColor = ARROW_COLORS[palette.isDark ? "dark" : "light"];
  return [
    ...drawRoom(frame, palette),
    ...drawProps(props.filter(({ kind }) => kind !== "band")),
    ...drawFigure(poseFigure(pose), { ...createFigureStyle(palette), hasShirt }),
    ...drawProps(props.filter(({ kind }) => kind === "band")),
    ...arrows.flatMap((arrow) => drawArrow(arrow, arrowWidth, arrowColor)),
  ];
}
