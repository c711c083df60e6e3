import { PixelRatio, StyleSheet, View } from "react-native";
import { OVERLAY_COLORS } from "../../../core/drawing/overlay-colors";
import type { Point, Size } from "../../../core/model/primitives";
import { SPACING } from "../../../theme/tokens";
import { alignViewport, getCenter } from "../domain/viewport";
import { PhotoLayer, TransformLayer } from "./image-layers";
import { PointSymbol } from "./point-symbol";

// A whole number of device pixels: layout rounding would be magnified along with the photo.
const DIAMETER = PixelRatio.roundToNearestPixel(112);
const SIZE = { width: DIAMETER, height: DIAMETER };
const CENTER = getCenter(SIZE);
const MAGNIFICATION = 3;
const FINGER_CLEARANCE = 40;

interface LoupeProps {
  readonly imageUri?: string;
  readonly imageSize: Size;
  readonly canvasSize: Size;
  /** The scale of the canvas. */
  readonly scale: number;
  /** The image point to magnify. */
  readonly target: Point;
  /** In canvas points. */
  readonly touchPosition: Point;
}

/** A magnifier in the top left corner, or in the top right one while the finger is near. */
export function Loupe({
  imageUri,
  imageSize,
  canvasSize,
  scale,
  target,
  touchPosition,
}: LoupeProps) {
  const extent = SPACING.xs + DIAMETER + FINGER_CLEARANCE;
  const isFingerNear =
    touchPosition.x < Math.min(extent, canvasSize.width / 2) && touchPosition.y < extent;
  const left = isFingerNear ? canvasSize.width - DIAMETER - SPACING.xs : SPACING.xs;
  return (
    <View role="img" aria-label="Loupe" style={[styles.loupe, { left }]}>
      <TransformLayer size={SIZE} viewport={alignViewport(target, CENTER, scale * MAGNIFICATION)}>
        <PhotoLayer
          uri={imageUri}
          label=""
          size={SIZE}
          imageWidth={imageSize.width}
          imageHeight={imageSize.height}
        />
      </TransformLayer>
      <PointSymbol {...CENTER} kind="crosshair" label="Centre" />
      <View style={styles.rim} />
    </View>
  );
}

const styles = StyleSheet.create({
  loupe: {
    ...SIZE,
    position: "absolute",
    top: SPACING.xs,
    borderRadius: DIAMETER / 2,
    overflow: "hidden",
    backgroundColor: OVERLAY_COLORS.outline,
    pointerEvents: "none",
  },
  rim: {
    ...SIZE,
    borderRadius: DIAMETER / 2,
    borderWidth: 2,
    borderColor: OVERLAY_COLORS.reference,
  },
});
