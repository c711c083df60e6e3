import { ImageFormat, Skia } from "@shopify/react-native-skia";
import { useEffect, useMemo, useRef, useState } from "react";
import { PixelRatio, View } from "react-native";
import type Svg from "react-native-svg";
import { EXPORT_JPEG_QUALITY } from "../../../core/device/pictures/encoding";
import type { Drawing } from "../../../core/drawing/drawing";
import { DrawingSvg } from "../../../core/drawing/drawing-svg";
import {
  CAPTURE_THUMBNAIL_WIDTH,
  type CaptureRequest,
  JPEG_WIDTH_PX,
} from "../domain/capture-request";

const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

/** Android emits no `onLoad` for a URI that is in its memory cache, so each capture has its own. */
function tagImageUris({ id, drawing }: CaptureRequest): Drawing {
  const elements = drawing.elements.map((element, index) =>
    element.kind === "image"
      ? { ...element, uri: element.uri.replace(";base64,", `;id=${id}-${index};base64,`) }
      : element,
  );
  return { ...drawing, elements };
}

async function captureJpeg(svg: Svg): Promise<Uint8Array> {
  // iOS emits `onLoad` before it stores the image, and neither platform captures before a draw.
  await waitForFrame();
  await waitForFrame();
  const data = Skia.Data.fromBase64(await new Promise<string>((resolve) => svg.toDataURL(resolve)));
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error("Skia could not decode the PNG from toDataURL.");
  const bytes = image.encodeToBytes(ImageFormat.JPEG, EXPORT_JPEG_QUALITY * 100);
  image.dispose();
  return bytes;
}

/**
 * Shows `request.drawing` as a thumbnail and encodes it once its images have loaded. `toDataURL`
 * needs a visible view and renders at its layout size, so only a transform makes it small.
 */
export function DrawingCapture({ request }: { readonly request: CaptureRequest }) {
  const svgRef = useRef<Svg>(null);
  const drawing = useMemo(() => tagImageUris(request), [request]);
  const [loadedIndexes, setLoadedIndexes] = useState<readonly number[]>([]);
  const isLoaded = drawing.elements.every(
    ({ kind }, index) => kind !== "image" || loadedIndexes.includes(index),
  );

  useEffect(() => {
    if (isLoaded && svgRef.current) {
      captureJpeg(svgRef.current).then(request.resolve, request.reject);
    }
  }, [isLoaded, request]);

  const width = Math.round(JPEG_WIDTH_PX / PixelRatio.get());
  const transform = [{ scale: CAPTURE_THUMBNAIL_WIDTH / width }];
  return (
    <View
      aria-hidden
      style={{ width: CAPTURE_THUMBNAIL_WIDTH, aspectRatio: drawing.width / drawing.height }}
    >
      <View style={{ position: "absolute", width, transformOrigin: "top left", transform }}>
        <DrawingSvg
          ref={svgRef}
          drawing={drawing}
          width={width}
          onImageLoad={(index) => setLoadedIndexes((indexes) => [...indexes, index])}
        />
      </View>
    </View>
  );
}
