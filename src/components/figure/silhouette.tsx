import { useMemo } from "react";
import { View } from "react-native";
import Svg, { G } from "react-native-svg";
import { OVERLAY_COLORS } from "../../core/drawing/overlay-colors";
import type { Photo } from "../../core/model/photo";
import { LAYOUT } from "../layout";
import { drawFigure, type FigureStyle } from "./draw-figure";
import { drawStickers } from "./draw-stickers";
import { getDrawingBounds, growToAspectRatio, toViewBox } from "./drawing";
import { DrawingPaths } from "./drawing-paths";
import { type FigureSlot, poseSlotFigure } from "./slot-figure";

const MARGIN_CM = 12;
/** Keeps the silhouette inside a portrait photo that is letterboxed in a taller viewfinder. */
const PHOTO_ASPECT_RATIO = 3 / 4;
const { outline: SHADE, reference: EDGE } = OVERLAY_COLORS;

/** A light edge around a dark body is visible against both pale and dark walls. */
const SILHOUETTE_STYLE: FigureStyle = {
  fills: { skin: SHADE, hair: "none", eye: "none", shirt: "none", shorts: SHADE },
  outlineColor: EDGE,
  lineColor: "none",
  outlineWidth: 0.9,
  hasShirt: false,
};

interface SilhouetteProps {
  readonly slot: FigureSlot;
  /** The landmarks on which to show a green sticker. */
  readonly stickerKeys?: readonly string[];
  readonly cameraEnd?: Photo["cameraEnd"];
}

/** The pose to take for `slot`, covering its parent. A custom view has no set pose. */
export function Silhouette({ slot, stickerKeys = [], cameraEnd }: SilhouetteProps) {
  const { view, movement, side, phase } = slot;
  const { figure, drawing, viewBox } = useMemo(() => {
    const figure = poseSlotFigure({ view, movement, side, phase }, cameraEnd);
    const drawing = drawFigure(figure, SILHOUETTE_STYLE);
    const frame = growToAspectRatio(getDrawingBounds(drawing, MARGIN_CM), PHOTO_ASPECT_RATIO);
    return { figure, drawing, viewBox: toViewBox(frame) };
  }, [view, movement, side, phase, cameraEnd]);
  if (view === "custom") return null;
  return (
    <View accessible role="img" aria-label="Outline of the pose" style={LAYOUT.overlay}>
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <G opacity={0.45}>
          <DrawingPaths drawing={drawing} />
        </G>
        <DrawingPaths drawing={drawStickers(figure, stickerKeys)} />
      </Svg>
    </View>
  );
}
