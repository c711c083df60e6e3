import type { Landmark, Photo } from "../model/photo";
import type { Step } from "../model/step";
import { MOTION_STICKERS, VIEW_STICKERS } from "./landmark-catalog";
import { findLandmark } from "./landmarks";
import { TESTS } from "./tests/catalog";
import type { Measure, PhotoSlot } from "./types";

const isSameMeasure = (a: Measure, b: Measure) => a.key === b.key && a.side === b.side;

function mergeSlots(first: PhotoSlot, second: PhotoSlot): PhotoSlot {
  const requiredLandmarks = [...new Set([...first.requiredLandmarks, ...second.requiredLandmarks])];
  const addedMeasures = second.measures.filter(
    (measure) => !first.measures.some((other) => isSameMeasure(measure, other)),
  );
  const optionalGroups = [...new Set([...first.optionalGroups, ...second.optionalGroups])];
  return {
    ...first,
    measures: [...first.measures, ...addedMeasures],
    requiredLandmarks,
    optionalGroups: optionalGroups.filter((group) =>
      group.landmarks.some((key) => !requiredLandmarks.includes(key)),
    ),
  };
}

/** Lists the photos that `steps` need, in capture order. Steps that need the same view share it. */
export function listSlots(steps: readonly Step[]): PhotoSlot[] {
  const slotsById = new Map<string, PhotoSlot>();
  const activeSteps = steps.filter((step) => !step.skipped);
  for (const slot of activeSteps.flatMap((step) => TESTS[step.testType].listSlots(step))) {
    const existingSlot = slotsById.get(slot.id);
    slotsById.set(slot.id, existingSlot ? mergeSlots(existingSlot, slot) : slot);
  }
  return [...slotsById.values()];
}

export function findSlot(steps: readonly Step[], slotId: string): PhotoSlot | undefined {
  return listSlots(steps).find((slot) => slot.id === slotId);
}

/** The required landmarks of `slot`, followed by its optional ones. */
export function listSlotLandmarks(slot: PhotoSlot): string[] {
  const optionalKeys = slot.optionalGroups.flatMap((group) => group.landmarks);
  return [...new Set([...slot.requiredLandmarks, ...optionalKeys])];
}

/** The placed landmarks that `slot` uses. A photo may hold others, from automatic placement. */
export function listVisibleLandmarks(photo: Photo, slot: PhotoSlot): Landmark[] {
  return listSlotLandmarks(slot).flatMap((key) => findLandmark(photo.landmarks, key) ?? []);
}

/** The landmarks of `slot` on which green markers are expected. */
export function listSlotStickers(slot: PhotoSlot): string[] {
  return listSlotLandmarks(slot).filter(
    (key) => VIEW_STICKERS[slot.view].includes(key) || MOTION_STICKERS.includes(key),
  );
}

export function listMissingLandmarks(slot: PhotoSlot, landmarks: readonly Landmark[]): string[] {
  return slot.requiredLandmarks.filter((key) => !findLandmark(landmarks, key));
}
