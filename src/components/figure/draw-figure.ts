import type { Point } from "../../core/model/primitives";
import type { Palette } from "../../theme/palettes";
import type { Material } from "./anatomy/types";
import type { Drawing, DrawingPath } from "./drawing";
import type { Figure, PosedPart } from "./figure";
import type { Transform } from "./skeleton";

export interface FigureStyle {
  readonly fills: Readonly<Record<Material, string>>;
  /** Replace `fills` on the limbs beyond the trunk. */
  readonly farFills?: Readonly<Partial<Record<Material, string>>>;
  readonly outlineColor: string;
  readonly lineColor: string;
  readonly outlineWidth: number;
  readonly hasShirt: boolean;
}

const LINE_TO_OUTLINE_RATIO = 0.7;

export function createFigureStyle(palette: Palette): FigureStyle {
  return {
    fills: {
      skin: "#EDC3A2",
      hair: "#54392E",
      eye: "#FFFFFF",
      shirt: palette.primary,
      shorts: palette.isDark ? "#64788F" : "#44546A",
    },
    farFills: { skin: "#D5A380", shorts: palette.isDark ? "#4C5E73" : "#313E50" },
    outlineColor: palette.isDark ? "#8A6650" : "#4A3630",
    lineColor: "#A9795B",
    outlineWidth: 0.45,
    hasShirt: false,
  };
}

/** A part's outline, contour and features share most of their point objects. */
function memoizeTransform(transform: Transform): Transform {
  const posedPoints = new Map<Point, Point>();
  return (point) => {
    const posedPoint = posedPoints.get(point) ?? transform(point);
    posedPoints.set(point, posedPoint);
    return posedPoint;
  };
}

function drawPart(posedPart: PosedPart, style: FigureStyle) {
  const { part, isFar } = posedPart;
  const transform = memoizeTransform(posedPart.transform);
  const fills = isFar ? { ...style.fills, ...style.farFills } : style.fills;
  // The fill covers the inner half of this stroke.
  const edgeStroke = { stroke: style.outlineColor, strokeWidth: 2 * style.outlineWidth };
  const lineStroke = {
    stroke: style.lineColor,
    strokeWidth: LINE_TO_OUTLINE_RATIO * style.outlineWidth,
  };
  const features = style.hasShirt ? (part.shirtFeatures ?? part.features) : part.features;
  const surface: DrawingPath[] = [
    { points: part.contour.map(transform), ...edgeStroke },
    ...features.map(({ points, material }) => ({
      points: points.map(transform),
      ...(material ? { fill: fills[material] } : lineStroke),
    })),
  ];
  return {
    edge: { points: part.outline.map(transform), fill: fills.skin, ...edgeStroke },
    surface,
  };
}

/** Paints every edge before any surface, so that the parts merge into one outlined body. */
export function drawFigure(figure: Figure, style: FigureStyle): Drawing {
  const parts = figure.map((posedPart) => drawPart(posedPart, style));
  return [...parts.map(({ edge }) => edge), ...parts.flatMap(({ surface }) => surface)].filter(
    ({ points }) => points.length > 0,
  );
}
