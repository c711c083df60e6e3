import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { LAYOUT } from "../../../components/layout";
import { Pill } from "../../../components/pill";
import { StoredImage } from "../../../components/stored-image";
import { SvgShapes } from "../../../core/drawing/svg-shapes";
import { usePalette } from "../../../theme/palette-provider";
import { RADII, SPACING } from "../../../theme/tokens";
import { alignPhotos, applyTransform, getPhotoCenter } from "../domain/alignment";
import type { ViewComparison } from "../domain/comparison";
import { createPaneShapes } from "../domain/pane-shapes";
import { type Stage, STAGE_LABELS } from "../domain/session-pair";

/** Thinner than in the editor, so that the lines do not hide the outline of the body. */
const OVERLAY_UNIT = 0.75;

interface PhotoPaneProps {
  readonly view: ViewComparison;
  readonly stage: Stage;
  readonly width: number;
  readonly height: number;
}

/** One photo of `view`, aligned with the other. Memoised, because a wipe renders on every move. */
export const PhotoPane = memo(function PhotoPane({ view, stage, width, height }: PhotoPaneProps) {
  const palette = usePalette();
  const photo = view.photos[stage];
  const transform = alignPhotos(view.photos, view.slot, { width, height })[stage];
  const center = applyTransform(getPhotoCenter(photo), transform);
  const imageWidth = photo.widthPx * transform.scale;
  const imageHeight = photo.heightPx * transform.scale;

  return (
    <View style={[styles.pane, { width, height, backgroundColor: palette.field }]}>
      <StoredImage
        path={photo.uri}
        accessibilityLabel={`${STAGE_LABELS[stage]}: ${view.slot.title}`}
        style={{
          position: "absolute",
          left: center.x - imageWidth / 2,
          top: center.y - imageHeight / 2,
          width: imageWidth,
          height: imageHeight,
          transform: [{ rotate: `${transform.rotationDeg}deg` }],
        }}
      />
      <Svg aria-hidden width={width} height={height} style={LAYOUT.overlay}>
        <SvgShapes shapes={createPaneShapes(photo, view.results[stage], transform, OVERLAY_UNIT)} />
      </Svg>
      <View style={[styles.label, styles[stage]]}>
        <Pill label={STAGE_LABELS[stage]} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  pane: { overflow: "hidden", borderRadius: RADII.card, pointerEvents: "none" },
  label: { position: "absolute", bottom: SPACING.sm },
  before: { left: SPACING.sm },
  after: { right: SPACING.sm },
});
