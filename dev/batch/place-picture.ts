import { createPoseDetector } from "../../modules/pose-model/pose-detector.web";
import { discardTemporaryFile } from "../../src/core/device/files/files.web";
import { importPicture } from "../../src/core/device/pictures/import-picture";
import { pictures } from "../../src/core/device/pictures/pictures.web";
import { VIEW_LANDMARKS, VIEW_STICKERS } from "../../src/core/measure/landmark-catalog";
import type { Size } from "../../src/core/model/primitives";
import {
  type AutomaticMode,
  computePlacement,
} from "../../src/features/placement/domain/compute-placement";
import { detectCameraEnd } from "../../src/features/placement/domain/view-correction";
import { MAX_PHOTO_SIDE_PX } from "../../src/features/sessions/domain/create-photo";

const PICTURE_EXTENSION = /\.(jpe?g|png|webp|gif|bmp|tiff?|hei[cf]|avif)$/i;
const VIEWS = ["front", "back", "left", "right", "bend"] as const;

const poseDetector = createPoseDetector();

export function isPictureFile(fileName: string): boolean {
  return PICTURE_EXTENSION.test(fileName);
}

function parseView(fileName: string) {
  const view = VIEWS.find((candidate) => fileName.includes(`-${candidate}-`));
  if (view) return view;
  throw new Error(`The file name has none of ${VIEWS.map((name) => `-${name}-`).join(", ")}.`);
}

async function readUprightSize(uri: string): Promise<Size> {
  const { width, height, close } = await pictures.openPixels(uri);
  close();
  return { width, height };
}

/** Imports and places a picture as the app does. Coordinates are the source's upright pixels. */
export async function placePicture(mode: AutomaticMode, uri: string, fileName: string) {
  const picture = await importPicture(pictures, uri, { maxSidePx: MAX_PHOTO_SIDE_PX });
  const pixels = await pictures.openPixels(picture.uri);
  try {
    const view = parseView(fileName);
    const detection = await poseDetector.detect(pixels);
    const cameraEnd = view === "bend" ? (detectCameraEnd(detection) ?? "head") : undefined;
    const { landmarks, markers } = computePlacement(pixels, detection, {
      mode,
      view,
      cameraEnd,
      landmarkKeys: VIEW_LANDMARKS[view],
      stickerKeys: VIEW_STICKERS[view],
    });
    const { width, height } = await readUprightSize(uri);
    return {
      view,
      cameraEnd,
      widthPx: width,
      heightPx: height,
      personCount: detection.personCount,
      markerCount: markers.length,
      landmarks: landmarks.map((landmark) => ({
        ...landmark,
        x: (landmark.x * width) / picture.width,
        y: (landmark.y * height) / picture.height,
      })),
    };
  } finally {
    pixels.close();
    await discardTemporaryFile(picture.uri);
  }
}
