import { useMemo } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import Svg, { Circle, G } from "react-native-svg";
import { isSideView } from "../../core/measure/body-frame";
import { VIEW_LABELS } from "../../core/measure/format";
import { clamp, findNearest } from "../../core/measure/geometry";
import { getLandmarkName } from "../../core/measure/landmarks";
import type { Photo } from "../../core/model/photo";
import type { PhotoView, Point, Rect } from "../../core/model/primitives";
import { usePalette } from "../../theme/palette-provider";
import { RADII, SIZES, SPACING } from "../../theme/tokens";
import { LAYOUT, Row } from "../layout";
import { Text } from "../text";
import { createFigureStyle, drawFigure } from "./draw-figure";
import { STICKER_COLOR } from "./draw-stickers";
import { toViewBox } from "./drawing";
import { DrawingPaths } from "./drawing-paths";
import { locateLandmarks } from "./figure";
import { poseLandmarkFigure } from "./slot-figure";

const STANDING_FRAME: Rect = { x: -48, y: -8, w: 96, h: 192 };
const BENT_FRAME: Rect = { x: -34, y: -8, w: 68, h: 136 };
const CHIN_HEIGHT_CM = 153;
const CLOSE_UP_MAX_Y = 181;
const HEAD_CLOSE_UP_CM = 36;
const BODY_CLOSE_UP_CM = 60;
const MARKER_COLORS = { active: "#E11D48", inactive: "#FFFFFF", outline: "#0A2029" };

/** A square around `point` that keeps enough of the body in view to show which side it is on. */
function getCloseUpFrame(point: Point): Rect {
  const size = point.y > CHIN_HEIGHT_CM ? HEAD_CLOSE_UP_CM : BODY_CLOSE_UP_CM;
  const y = clamp(point.y - size / 2, STANDING_FRAME.y, CLOSE_UP_MAX_Y - size);
  return { x: point.x / 3 - size / 2, y, w: size, h: size };
}

interface LandmarkFigureProps {
  readonly view: PhotoView;
  readonly landmarkKeys: readonly string[];
  /** Highlighted and, unless the figure is pressable, shown in a square close-up. */
  readonly activeKey?: string;
  readonly height: number;
  /** Bend view only. Defaults to `behind`. */
  readonly cameraEnd?: Photo["cameraEnd"];
  /** Draws the landmarks as green stickers. */
  readonly showsStickers?: boolean;
  /** Receives the landmark nearest to a tap. Offer a list too, for keyboards and screen readers. */
  onPressLandmark?(key: string): void;
}

/** Shows where landmarks lie on the body, with the subject's own left and right labelled. */
export function LandmarkFigure(props: LandmarkFigureProps) {
  const { view, landmarkKeys, activeKey, height, cameraEnd, showsStickers, onPressLandmark } =
    props;
  const palette = usePalette();
  const { drawing, positions } = useMemo(() => {
    const figure = poseLandmarkFigure(view, cameraEnd);
    const drawing = drawFigure(figure, createFigureStyle(palette));
    return { drawing, positions: locateLandmarks(figure) };
  }, [view, cameraEnd, palette]);

  const markers = [...positions]
    .filter(([key]) => landmarkKeys.includes(key))
    .map(([key, point]) => ({ key, ...point }));
  const activePoint = activeKey ? positions.get(activeKey) : undefined;
  const wholeFrame = view === "bend" ? BENT_FRAME : STANDING_FRAME;
  const frame = activePoint && !onPressLandmark ? getCloseUpFrame(activePoint) : wholeFrame;
  const cmPerPx = frame.h / height;
  const markerRadius = clamp(height / 110, 2.5, 5) * cmPerPx;
  const ringRadius = markerRadius + 8 * cmPerPx;
  const facesViewer = view === "bend" ? cameraEnd === "head" : view !== "back";

  function handleRelease({ nativeEvent }: GestureResponderEvent) {
    const tap = {
      x: frame.x + nativeEvent.locationX * cmPerPx,
      y: frame.y + frame.h - nativeEvent.locationY * cmPerPx,
    };
    const nearest = findNearest(markers, tap, SIZES.touchTarget * cmPerPx);
    if (nearest) onPressLandmark?.(nearest.key);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${VIEW_LABELS[view]} figure${activeKey ? `: ${getLandmarkName(activeKey)}` : ""}`}
      onStartShouldSetResponder={() => onPressLandmark !== undefined}
      onResponderRelease={handleRelease}
      style={[styles.frame, { width: frame.w / cmPerPx, height, backgroundColor: palette.field }]}
    >
      <View style={LAYOUT.overlay}>
        <Svg width="100%" height="100%" viewBox={toViewBox(frame)}>
          <DrawingPaths drawing={drawing} />
          <G
            fill={showsStickers ? STICKER_COLOR : MARKER_COLORS.inactive}
            stroke={MARKER_COLORS.outline}
            strokeWidth={markerRadius / 3}
          >
            {markers.map(({ key, x, y }) => (
              <Circle key={key} cx={x} cy={-y} r={markerRadius} />
            ))}
          </G>
          {activePoint && (
            <G transform={`translate(${activePoint.x} ${-activePoint.y})`} fill="none">
              <Circle r={ringRadius} stroke={MARKER_COLORS.inactive} strokeWidth={4 * cmPerPx} />
              <Circle r={ringRadius} stroke={MARKER_COLORS.active} strokeWidth={2 * cmPerPx} />
              <Circle
                r={1.2 * markerRadius}
                fill={showsStickers ? STICKER_COLOR : MARKER_COLORS.active}
                stroke={MARKER_COLORS.inactive}
                strokeWidth={cmPerPx}
              />
            </G>
          )}
        </Svg>
      </View>
      {!isSideView(view) && (
        <Row align="flex-start" justify="space-between" style={LAYOUT.overlay}>
          {(facesViewer ? ["R", "L"] : ["L", "R"]).map((label) => (
            <Text
              key={label}
              variant="label"
              allowFontScaling={false}
              style={[styles.sideLabel, { backgroundColor: palette.field }]}
            >
              {label}
            </Text>
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: RADII.field },
  sideLabel: { paddingHorizontal: SPACING.xs + 1, paddingTop: 2, borderRadius: SPACING.sm },
});
