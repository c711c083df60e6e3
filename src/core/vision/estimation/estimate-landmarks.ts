import { toRect } from "../../drawing/sizes";
import { isSideView } from "../../measure/body-frame";
import { containsPoint } from "../../measure/geometry";
import { VIEW_LANDMARKS } from "../../measure/landmark-catalog";
import type { Landmark, Photo } from "../../model/photo";
import type { PixelSource } from "../pixels";
import type { PoseDetection } from "../pose-detector";
import { estimateBendView } from "./bend-view";
import type { Estimates } from "./body";
import { createFrontalBody, type FrontalBody } from "./frontal-body";
import { estimateBackOfHead, estimateFace } from "./frontal-head";
import { estimateFrontalLimbs } from "./frontal-limbs";
import { estimatePelvis } from "./frontal-pelvis";
import { estimateShoulderGirdle } from "./frontal-shoulders";
import { createEdgeFinder, type OutlineSource } from "./outline";
import { createSideBody, type SideBody } from "./side-body";
import { estimateSideOfHead } from "./side-head";
import { estimateSideLimbs } from "./side-limbs";
import { estimateSideOfTrunk } from "./side-trunk";
import { createSkeleton, type Skeleton } from "./skeleton";
import { estimateFloor } from "./stature";

type Viewpoint = Pick<Photo, "view" | "cameraEnd">;

function estimateFrontalView(body: FrontalBody): Estimates {
  return {
    ...(body.view === "front" ? estimateFace(body) : estimateBackOfHead(body)),
    ...estimateShoulderGirdle(body),
    ...estimatePelvis(body),
    ...estimateFrontalLimbs(body),
  };
}

function estimateSideView(body: SideBody): Estimates {
  return { ...estimateSideOfHead(body), ...estimateSideOfTrunk(body), ...estimateSideLimbs(body) };
}

function estimateView(
  skeleton: Skeleton,
  source: OutlineSource,
  { view, cameraEnd }: Viewpoint,
): Estimates {
  if (view === "custom") return {};
  if (view === "bend") return estimateBendView(skeleton, source, cameraEnd);
  const body = {
    ...skeleton,
    pixels: source.pixels,
    findEdge: createEdgeFinder(source, skeleton.pxPerCm),
  };
  return {
    ...(isSideView(view)
      ? estimateSideView(createSideBody(body))
      : estimateFrontalView(createFrontalBody(body, view))),
    floor: estimateFloor(body),
  };
}

/**
 * Estimates every landmark of a view that lies inside the picture. Only points that the picture
 * shows are `confirmed`. With `pixels`, the outline and the eyes are refined at full resolution.
 */
export function estimateLandmarks(
  detection: PoseDetection,
  viewpoint: Viewpoint,
  pixels?: PixelSource,
): Landmark[] {
  const { bodyMask, imageSize } = detection;
  if (!bodyMask) return [];
  const estimates = estimateView(
    createSkeleton(detection),
    { bodyMask, imageSize, pixels },
    viewpoint,
  );
  return VIEW_LANDMARKS[viewpoint.view].flatMap((key): Landmark[] => {
    const estimate = estimates[key];
    if (!estimate || !containsPoint(toRect(imageSize), estimate)) return [];
    const { x, y, isObserved = false } = estimate;
    return [{ key, x, y, source: "auto", confirmed: isObserved }];
  });
}
