import { createCanvasContext } from "../../src/core/device/pictures/canvas.web";
import type { TemporaryPicture } from "../../src/core/device/pictures/types";
import { clamp } from "../../src/core/measure/geometry";
import type { Point } from "../../src/core/model/primitives";

const OUTPUT_SIZE = { width: 900, height: 1200 };
const JPEG_QUALITY = 0.85;

/** A rendered photo with the exact position of each landmark. */
export interface SourcePhoto {
  readonly url: string;
  readonly landmarks: Readonly<Record<string, Point>>;
}

/** Moves the rows above `upperY` sideways by `offsetPx`, and fades the move out down to `lowerY`. */
export interface Shear {
  readonly lowerY: number;
  readonly upperY: number;
  readonly offsetPx: number;
}

export interface Framing {
  readonly zoom: number;
  readonly rollDeg: number;
}

export interface PhotoRecipe {
  readonly source: SourcePhoto;
  readonly shear?: Shear;
}

function getShearOffset(y: number, shear: Shear | undefined): number {
  if (!shear) return 0;
  const share = clamp((shear.lowerY - y) / (shear.lowerY - shear.upperY), 0, 1);
  return Math.round(shear.offsetPx * share);
}

async function drawShearedPhoto({ source, shear }: PhotoRecipe): Promise<OffscreenCanvas> {
  const bitmap = await createImageBitmap(await (await fetch(source.url)).blob());
  const context = createCanvasContext(bitmap);
  context.drawImage(bitmap, 0, 0);
  for (let y = 0; y < (shear?.lowerY ?? 0); y++) {
    context.drawImage(bitmap, 0, y, bitmap.width, 1, getShearOffset(y, shear), y, bitmap.width, 1);
  }
  bitmap.close();
  return context.canvas;
}

/**
 * Derives the photo of one visit from a source photo: another posture, seen from another camera
 * position. The pixels and the landmarks go through the same mapping, so they still agree.
 */
export async function renderDemoPhoto(recipe: PhotoRecipe, { zoom, rollDeg }: Framing) {
  const shearedPhoto = await drawShearedPhoto(recipe);
  const matrix = new DOMMatrix()
    .translate(OUTPUT_SIZE.width / 2, OUTPUT_SIZE.height / 2)
    .rotate(rollDeg)
    .scale((zoom * OUTPUT_SIZE.width) / shearedPhoto.width)
    .translate(-shearedPhoto.width / 2, -shearedPhoto.height / 2);
  const context = createCanvasContext(OUTPUT_SIZE);
  context.setTransform(matrix);
  context.drawImage(shearedPhoto, 0, 0);
  const blob = await context.canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });

  const picture: TemporaryPicture = { ...OUTPUT_SIZE, uri: URL.createObjectURL(blob) };
  const points = Object.entries(recipe.source.landmarks).map(([key, { x, y }]) => {
    const point = matrix.transformPoint({ x: x + getShearOffset(y, recipe.shear), y });
    return { key, x: point.x, y: point.y };
  });
  return { picture, points };
}
