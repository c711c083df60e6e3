import { type ReactNode, type Ref, useDeferredValue, useImperativeHandle } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { LAYOUT } from "../../../components/layout";
import { useLayoutSize } from "../../../components/use-layout-size";
import type { Shape } from "../../../core/drawing/shapes";
import type { Size } from "../../../core/model/primitives";
import type { UndoHistory } from "../domain/canvas-input";
import { toCanvasPoint } from "../domain/viewport";
import { type CanvasInputProps, useCanvasInput } from "../hooks/use-canvas-input";
import { useViewport, type ViewportControl } from "../hooks/use-viewport";
import { CanvasButtons } from "./canvas-buttons";
import { CanvasOverlay } from "./canvas-overlay";
import { CanvasSurface } from "./canvas-surface";
import { PhotoLayer, TransformLayer } from "./image-layers";
import { Loupe } from "./loupe";
import { PointSymbol } from "./point-symbol";

export type CanvasHandle = Pick<ViewportControl, "zoomToPoint" | "zoomToFit">;

export interface PointCanvasProps extends CanvasInputProps {
  readonly ref?: Ref<CanvasHandle>;
  readonly imageUri?: string;
  /** Drawn beneath the points. `unitPx` is the size of one display point in image pixels. */
  createShapes?(unitPx: number): readonly Shape[];
  /** Adds the undo and redo buttons and their shortcuts. */
  readonly history?: UndoHistory;
  /** Absolutely positioned views over the photo. */
  readonly children?: ReactNode;
}

function SizedCanvas({ ref, size, ...props }: PointCanvasProps & { readonly size: Size }) {
  const { imageUri, imageSize, points, history } = props;
  const control = useViewport(size, imageSize);
  const { viewport, zoom } = control;
  const overlayViewport = useDeferredValue(viewport);
  const { gesture, commands, drag, cursor, canNudge } = useCanvasInput(props, size, control);
  useImperativeHandle(ref, () => control);
  // The owner may constrain the dragged point, so the loupe follows where it is drawn.
  const draggedPoint = points.find(({ key }) => key === drag?.key);

  return (
    <>
      <CanvasSurface label="Photo editor" commands={commands} history={history}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.clip}>
            <TransformLayer size={size} viewport={viewport}>
              <PhotoLayer
                uri={imageUri}
                label="Photo being marked"
                size={size}
                imageWidth={imageSize.width}
                imageHeight={imageSize.height}
              />
              <CanvasOverlay
                size={size}
                viewport={overlayViewport}
                points={points}
                selectedKey={drag ? drag.key : props.selectedKey}
                createShapes={props.createShapes}
              />
            </TransformLayer>
            {cursor && (
              <PointSymbol {...toCanvasPoint(cursor, viewport)} kind="crosshair" label="Cursor" />
            )}
          </View>
        </GestureDetector>
      </CanvasSurface>
      <CanvasButtons commands={commands} history={history} zoom={zoom} canNudge={canNudge} />
      {props.children}
      <Loupe
        imageUri={imageUri}
        imageSize={imageSize}
        canvasSize={size}
        scale={viewport.scale}
        drag={drag && { ...drag, position: draggedPoint ?? drag.position }}
      />
    </>
  );
}

/** An image with draggable points: zoom, pan, loupe, nudge and keyboard. Fills its parent. */
export function PointCanvas(props: PointCanvasProps) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <GestureHandlerRootView style={LAYOUT.fill} onLayout={handleLayout}>
      {size && size.height > 0 && <SizedCanvas {...props} size={size} />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  clip: { flex: 1, overflow: "hidden" },
});
