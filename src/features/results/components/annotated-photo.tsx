import { StyleSheet, View } from "react-native";
import { LAYOUT } from "../../../components/layout";
import { StoredImage } from "../../../components/stored-image";
import { useLayoutSize } from "../../../components/use-layout-size";
import { DrawingSvg } from "../../../core/drawing/drawing-svg";
import type { Size } from "../../../core/model/primitives";
import { STUDIO_PALETTE } from "../../../theme/palettes";
import { RADII } from "../../../theme/tokens";
import { annotatePhoto } from "../domain/photo-annotation";
import type { PhotographedView } from "../domain/report-view";

interface AnnotatedPhotoProps {
  readonly view: PhotographedView;
}

function PhotoLayers({ view, frame }: AnnotatedPhotoProps & { readonly frame: Size }) {
  const { imageRect, shapes } = annotatePhoto(view, frame);
  const { x: left, y: top, w: width, h: height } = imageRect;
  return (
    <>
      <StoredImage
        path={view.photo.uri}
        style={{ position: "absolute", left, top, width, height }}
      />
      <View aria-hidden style={LAYOUT.overlay}>
        <DrawingSvg drawing={{ ...frame, elements: shapes }} width={frame.width} />
      </View>
    </>
  );
}

/** The unmasked photo with its measures. It is for the screen only. */
export function AnnotatedPhoto({ view }: AnnotatedPhotoProps) {
  const [frame, handleLayout] = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label={`${view.slot.title}, annotated photo`}
      style={styles.frame}
      onLayout={handleLayout}
    >
      {frame && <PhotoLayers view={view} frame={frame} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 0.72,
    overflow: "hidden",
    borderRadius: RADII.card,
    backgroundColor: STUDIO_PALETTE.border,
  },
});
