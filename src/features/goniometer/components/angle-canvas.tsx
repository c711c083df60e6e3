import { StyleSheet } from "react-native";
import { Column } from "../../../components/layout";
import { Text } from "../../../components/text";
import { useFileUri } from "../../../components/use-file-uri";
import { createMeasureShapes } from "../../../core/drawing/measure-shapes";
import type { Shape } from "../../../core/drawing/shapes";
import { formatResultValue } from "../../../core/measure/format";
import { decideMasks } from "../../../core/measure/masks";
import type { Landmark, Photo } from "../../../core/model/photo";
import type { SurveyAngle } from "../../../core/model/survey";
import { SPACING } from "../../../theme/tokens";
import { CanvasLabel } from "../../editor/components/canvas-label";
import { LandmarkCanvas } from "../../editor/components/landmark-canvas";
import { createOutlineShapes, createPlumbShapes } from "../../editor/domain/editor-shapes";
import { evaluateAngle } from "../domain/angle-edits";
import type { GoniometerControl } from "../hooks/use-goniometer";

const INACTIVE_OPACITY = 0.45;

function LiveValue({ angle, photo }: { readonly angle: SurveyAngle; readonly photo: Photo }) {
  const result = evaluateAngle(angle, photo);
  if (!result) return null;
  return (
    <Column align="center" style={styles.liveValue}>
      <CanvasLabel role="status" aria-label={angle.label}>
        <Text variant="value">{formatResultValue(result)}</Text>
      </CanvasLabel>
    </Column>
  );
}

interface AngleCanvasProps {
  readonly photo: Photo;
  readonly control: GoniometerControl;
}

export function AngleCanvas({ photo, control }: AngleCanvasProps) {
  const { angles, activeAngle } = control;
  const imageUri = useFileUri(photo.uri);
  const masks = photo.maskEnabled ? (decideMasks(photo) ?? []) : [];

  function createShapes(landmarks: Landmark[], unitPx: number): Shape[] {
    const livePhoto = { ...photo, landmarks };
    const angleShapes = angles.flatMap((angle) => {
      const result = evaluateAngle(angle, livePhoto);
      const shapes = result ? createMeasureShapes(result, livePhoto, unitPx) : [];
      if (angle === activeAngle) return shapes;
      return shapes.map((shape) => ({ ...shape, opacity: INACTIVE_OPACITY }));
    });
    return [
      ...createPlumbShapes(photo, unitPx, "dashed"),
      ...masks.flatMap((mask) => createOutlineShapes(mask, unitPx, "dashed")),
      ...angleShapes,
    ];
  }

  return (
    <LandmarkCanvas
      imageUri={imageUri}
      imageSize={{ width: photo.widthPx, height: photo.heightPx }}
      landmarks={photo.landmarks}
      selectedKey={control.selectedPointKey}
      history={control.history}
      createShapes={createShapes}
      onPlace={control.placeNextPoint}
      onSelect={control.selectPoint}
      onMove={control.movePoint}
      onRemove={control.removePoint}
    >
      {(landmarks) => <LiveValue angle={activeAngle} photo={{ ...photo, landmarks }} />}
    </LandmarkCanvas>
  );
}

const styles = StyleSheet.create({
  // The loupe takes a top corner during a drag, and the buttons take the bottom corners.
  liveValue: { position: "absolute", left: 0, right: 0, bottom: SPACING.xs, pointerEvents: "none" },
});
