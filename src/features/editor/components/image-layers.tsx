import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PrivateImage } from "../../../components/stored-image";
import type { Size } from "../../../core/model/primitives";
import { usePalette } from "../../../theme/palette-provider";
import type { Viewport } from "../domain/viewport";

// Phones allocate a bitmap as large as a view, so every layer is laid out at the size of its
// container and reaches image coordinates only through transforms.

interface TransformLayerProps {
  readonly size: Size;
  readonly viewport: Viewport;
  readonly children: ReactNode;
}

/** Scales and then translates `children` by `viewport`. */
export function TransformLayer({ size, viewport, children }: TransformLayerProps) {
  const { x, y, scale } = viewport;
  const transform = [{ translateX: x }, { translateY: y }, { scale }];
  return <View style={[styles.layer, size, { transform }]}>{children}</View>;
}

interface PhotoLayerProps {
  readonly uri?: string;
  readonly label: string;
  readonly size: Size;
  readonly imageWidth: number;
  readonly imageHeight: number;
}

/** The photo at one unit per image pixel, for use inside a `TransformLayer`. */
export const PhotoLayer = memo(function PhotoLayer(props: PhotoLayerProps) {
  const { uri, label, size, imageWidth, imageHeight } = props;
  const { field } = usePalette();
  const transform = [{ scaleX: imageWidth / size.width }, { scaleY: imageHeight / size.height }];
  return (
    <View style={[styles.layer, size, { transform, backgroundColor: field }]}>
      <PrivateImage
        uri={uri}
        accessibilityLabel={label}
        contentFit="fill"
        allowDownscaling={false}
        style={size}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    left: 0,
    top: 0,
    transformOrigin: "left top",
    pointerEvents: "none",
  },
});
