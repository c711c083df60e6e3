import { listSlots } from "../../../core/measure/slots";
import type { Step } from "../../../core/model/step";
import { formatCount } from "../../../core/text/numbers";

/** Tells the user how many photos and videos `steps` take. */
export function describeWorkload(steps: readonly Step[]): string {
  const photoCount = listSlots(steps).length;
  const videoCount = steps.filter(({ testType }) => testType === "video").length;
  const total = [
    photoCount > 0 && formatCount(photoCount, "photo"),
    videoCount > 0 && formatCount(videoCount, "video"),
  ]
    .filter(Boolean)
    .join(" and ");
  return `${total && `${total} in all. `}Tests that need the same view share one photo.`;
}
