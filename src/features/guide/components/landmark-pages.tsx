import { NumberedList } from "../../../components/numbered-list";
import { VIEW_LANDMARKS, VIEW_STICKERS } from "../../../core/measure/landmark-catalog";
import { LandmarkBrowser } from "./landmark-browser";

const LANDMARK_INSTRUCTIONS = [
  "Tap a point on the figure to see how to find it. A test asks only for the points that it needs.",
  "Left and right are always the person's own.",
  "Bony points are easier to feel than to see. Dot them with a skin pencil before the photo.",
];

const STICKER_INSTRUCTIONS = [
  "Stickers are only for the Green markers mode. Use matt, bright green dots about 2 cm wide.",
  "Put each one on the skin while the person stands. For an arm movement, add the elbow and wrist.",
  "From the side, a flat dot on the spine cannot be seen: use a small green ball there.",
  "Keep green clothes and plants out of the picture.",
];

export function LandmarksPage() {
  return (
    <>
      <LandmarkBrowser keysByView={VIEW_LANDMARKS} />
      <NumberedList items={LANDMARK_INSTRUCTIONS} />
    </>
  );
}

export function StickersPage() {
  return (
    <>
      <LandmarkBrowser keysByView={VIEW_STICKERS} showsStickers />
      <NumberedList items={STICKER_INSTRUCTIONS} />
    </>
  );
}
