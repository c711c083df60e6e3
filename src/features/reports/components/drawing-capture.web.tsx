import { useEffect, useRef } from "react";
import { fetchBase64 } from "../../../core/device/files/fetch-base64.web";
import { createCanvasContext } from "../../../core/device/pictures/canvas.web";
import { encodePicture } from "../../../core/device/pictures/encode-picture.web";
import { EXPORT_JPEG_QUALITY } from "../../../core/device/pictures/encoding";
import { DrawingSvg } from "../../../core/drawing/drawing-svg";
import { readFontFiles, renderFontStyle } from "../../../core/drawing/font-files";
import type { Size } from "../../../core/model/primitives";
import {
  CAPTURE_THUMBNAIL_WIDTH,
  type CaptureRequest,
  JPEG_WIDTH_PX,
} from "../domain/capture-request";

/** About 1 MB of base64, encoded on first use. */
let fontStyleBlob: Blob | undefined;

// The library's `toDataURL` would lose the fonts: an SVG image cannot use those of the page.
async function captureJpeg(svg: SVGElement, size: Size): Promise<Uint8Array> {
  fontStyleBlob ??= new Blob([renderFontStyle(await readFontFiles(fetchBase64))]);
  const markup = new XMLSerializer().serializeToString(svg);
  const contentIndex = markup.indexOf(">") + 1;
  const parts = [markup.slice(0, contentIndex), fontStyleBlob, markup.slice(contentIndex)];
  const image = new Image();
  image.src = URL.createObjectURL(new Blob(parts, { type: "image/svg+xml" }));
  await image.decode().finally(() => URL.revokeObjectURL(image.src));

  const height = Math.round((JPEG_WIDTH_PX * size.height) / size.width);
  const context = createCanvasContext({ width: JPEG_WIDTH_PX, height });
  context.drawImage(image, 0, 0, JPEG_WIDTH_PX, height);
  const { blob } = await encodePicture({
    source: context.canvas.transferToImageBitmap(),
    maxSidePx: Infinity,
    quality: EXPORT_JPEG_QUALITY,
  });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Shows `request.drawing` as a thumbnail and encodes it. */
export function DrawingCapture({ request }: { readonly request: CaptureRequest }) {
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const svg = containerRef.current?.querySelector("svg");
    if (svg) captureJpeg(svg, request.drawing).then(request.resolve, request.reject);
  }, [request]);

  return (
    <div ref={containerRef} aria-hidden>
      <DrawingSvg drawing={request.drawing} width={CAPTURE_THUMBNAIL_WIDTH} />
    </div>
  );
}
