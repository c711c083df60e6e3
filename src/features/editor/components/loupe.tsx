import { PixelRatio, StyleSheet, View } from "react-native";
import { OVERLAY_COLORS } from "../../../core/drawing/overlay-colors";
import type { Point, Size } from "../../../core/model/primitives";
import { SPACING } from "../../../theme/tokens";
import type { Drag } from "../domain/touch-tracker";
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
  /** Its `position` is the image point to magnify. Without a drag, the loupe is invisible. */
  readonly drag?: Drag;
}

function isNearTopLeft({ x, y }: Point, canvasSize: Size): boolean {
  const extent = SPACING.xs + DIAMETER + FINGER_CLEARANCE;
  return x < Math.min(extent, canvasSize.width / 2) && y < extent;
}

/**
 * A magnifier in the top left corner, or in the top right one while the finger is near. It stays
 * mounted between drags, so that its image is already decoded when one starts.
 */
export function Loupe({ imageUri, imageSize, canvasSize, scale, drag }: LoupeProps) {
  const corner =
    drag && isNearTopLeft(drag.touchPosition, canvasSize)
      ? { right: SPACING.xs }
      : { left: SPACING.xs };
  const viewport = alignViewport(
    drag?.position ?? getCenter(imageSize),
    CENTER,
    scale * MAGNIFICATION,
  );
  return (
    <View
      role="img"
      aria-label="Loupe"
      aria-hidden={!drag}
      style={[styles.loupe, corner, { opacity: drag ? 1 : 0 }]}
    >
      <TransformLayer size={SIZE} viewport={viewport}>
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
