import { readFileSync } from "node:fs";
import path from "node:path";
import { getSamplePath, readSampleTruth } from "./samples";

const FIXTURE_DIRECTORY = path.join(__dirname, "../fixtures");

function readFixture(name) {
  const truthPath = path.join(FIXTURE_DIRECTORY, `truth/${name}-stickers.json`);
  return {
    name,
    filePath: path.join(FIXTURE_DIRECTORY, `markers/${name}-stickers.jpg`),
    truth: JSON.parse(readFileSync(truthPath, "utf8")),
  };
}

/** Rendered people who wear green markers, with the exact positions. */
export const MARKER_PICTURES = [
  ...["front", "back", "left", "right", "bend"].map((view) => ({
    name: view,
    filePath: getSamplePath(view, "stickers"),
    truth: readSampleTruth(view, "stickers"),
  })),
  ...["plant-left", "mat-back", "dim-front", "recompressed-left"].map(readFixture),
];

export function getMarkerPicture(name) {
  return MARKER_PICTURES.find((picture) => picture.name === name);
}
