import { MODE_LABELS, VIEW_LABELS } from "../../../core/measure/format";
import { findLandmark, getLandmarkName, isCustomKey } from "../../../core/measure/landmarks";
import { listMissingLandmarks, listSlotStickers } from "../../../core/measure/slots";
import type { PhotoSlot } from "../../../core/measure/types";
import type { Mode } from "../../../core/model/primitives";
import { formatCount } from "../../../core/text/numbers";
import type { PoseDetection } from "../../../core/vision/pose-detector";
import type { AutomaticMode, PlacedPoints } from "./compute-placement";
import type { Viewpoint } from "./view-correction";

/** A longer list of missing markers is given as a count only. */
const MAX_NAMED_COUNT = 2;

export interface PlacementNotice {
  readonly kind: "info" | "warning";
  readonly message: string;
  readonly action?: "retake" | "retry";
  /** What the photo shows instead of the expected viewpoint. No points were placed. */
  readonly otherViewpoint?: Viewpoint;
}

export const FAILED_NOTICE: PlacementNotice = {
  kind: "warning",
  message: "The points could not be placed automatically. Place them by hand.",
  action: "retry",
};

export const MANUAL_NOTICE: PlacementNotice = {
  kind: "info",
  message: "This photo is in manual mode.",
  action: "retry",
};

export function createLockedNotice(mode: Mode): PlacementNotice {
  return {
    kind: "info",
    message: `${MODE_LABELS[mode]} mode needs Pro. Place the points by hand.`,
  };
}

export function describeViewpoint({ view, cameraEnd }: Viewpoint): string {
  if (view !== "bend") return VIEW_LABELS[view].toLowerCase();
  return cameraEnd === "head" ? "head-end view" : "view from behind";
}

export function createViewNotice(expected: Viewpoint, otherViewpoint: Viewpoint): PlacementNotice {
  return {
    kind: "warning",
    message: `This looks like the ${describeViewpoint(otherViewpoint)}, not the ${describeViewpoint(expected)}.`,
    otherViewpoint,
  };
}

function describeMarkers(slot: PhotoSlot, { landmarks, markers }: PlacedPoints): string[] {
  const expectedKeys = listSlotStickers(slot);
  const missingKeys = expectedKeys.filter(
    (key) => findLandmark(landmarks, key)?.source !== "green",
  );
  if (markers.length === 0) return missingKeys.length > 0 ? ["No green markers were found."] : [];

  const sentences: string[] = [];
  if (missingKeys.length > 0) {
    const matchedCount = expectedKeys.length - missingKeys.length;
    sentences.push(`Matched ${matchedCount} of ${formatCount(expectedKeys.length, "marker")}.`);
  }
  if (missingKeys.length > 0 && missingKeys.length <= MAX_NAMED_COUNT) {
    sentences.push(`Missing: ${missingKeys.map(getLandmarkName).join(", ")}.`);
  }
  const unmatchedCount =
    markers.length - landmarks.filter(({ source }) => source === "green").length;
  if (unmatchedCount > 0) {
    sentences.push(`${formatCount(unmatchedCount, "marker is", "markers are")} unassigned.`);
  }
  return sentences;
}

function describeCutOff(slot: PhotoSlot, { landmarks }: PlacedPoints): string[] {
  const count = listMissingLandmarks(slot, landmarks).filter((key) => !isCustomKey(key)).length;
  return count > 0 ? [`${formatCount(count, "point is", "points are")} outside the photo.`] : [];
}

/** Returns undefined when everything was placed as expected. */
export function createResultNotice(
  slot: PhotoSlot,
  mode: AutomaticMode,
  detection: Pick<PoseDetection, "landmarks" | "personCount">,
  placed: PlacedPoints,
): PlacementNotice | undefined {
  const markerSentences = mode === "green" ? describeMarkers(slot, placed) : [];
  if (slot.view === "custom") {
    const sentences = ["The points of your own pose are placed by hand.", ...markerSentences];
    return { kind: "info", message: sentences.join(" ") };
  }
  if (detection.landmarks.length === 0) {
    const opening =
      placed.landmarks.length > 0
        ? "No person was found, so the markers were labelled by their layout. Check them."
        : "No person was found, so this photo is in manual mode.";
    return { kind: "warning", message: [opening, ...markerSentences].join(" "), action: "retake" };
  }

  const cutOffSentences = describeCutOff(slot, placed);
  const sentences = [...markerSentences, ...cutOffSentences];
  if (detection.personCount > 1) {
    sentences.unshift(
      `${detection.personCount} people are in this photo. The points are on the main one.`,
    );
  }
  if (sentences.length === 0) return undefined;
  return {
    kind: "warning",
    message: sentences.join(" "),
    action: cutOffSentences.length > 0 ? "retake" : undefined,
  };
}
