import { memo } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { LAYOUT } from "../../../components/layout";
import { PrivateImage } from "../../../components/stored-image";
import { useLayoutSize } from "../../../components/use-layout-size";
import { SvgShapes } from "../../../core/drawing/svg-shapes";
import { createFrameShapes } from "../domain/frame-shapes";
import { type FrameProps, FrameStatus } from "./frame-status";

/** Where the frame is shown smaller than this, the overlay shrinks with it. */
const FULL_OVERLAY_SIDE = 440;

/** One frame with its overlay, fitted into its parent. */
export const FrameView = memo(function FrameView({
  frame,
  video,
  stillUri,
}: FrameProps & { readonly stillUri?: string }) {
  const [size, handleLayout] = useLayoutSize();
  const { widthPx, heightPx } = video;
  const unitPx = size && Math.max(widthPx / size.width, heightPx / Math.max(1, size.height));
  const maxUnitPx = Math.max(widthPx, heightPx) / FULL_OVERLAY_SIDE;
  return (
    <View style={LAYOUT.fill} onLayout={handleLayout}>
      <PrivateImage
        accessibilityLabel="Video frame"
        uri={stillUri}
        contentFit="contain"
        style={LAYOUT.fill}
      />
      {unitPx !== undefined && (
        <Svg aria-hidden {...size} viewBox={`0 0 ${widthPx} ${heightPx}`} style={LAYOUT.overlay}>
          <SvgShapes shapes={createFrameShapes(frame, video, Math.min(unitPx, maxUnitPx))} />
        </Svg>
      )}
      <FrameStatus frame={frame} video={video} />
    </View>
  );
});
