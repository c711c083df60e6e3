import { readFileSync } from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY = path.join(__dirname, "../..");

/** `variant` is "plain" or "stickers". */
export function getSamplePath(view, variant = "plain") {
  return path.join(ROOT_DIRECTORY, `dev/samples/sample-${view}-${variant}.jpg`);
}

/** Returns the exact landmark and sticker positions of a rendered sample photo. */
export function readSampleTruth(view, variant = "plain") {
  const truthPath = path.join(ROOT_DIRECTORY, `test/fixtures/truth/sample-${view}-${variant}.json`);
  return JSON.parse(readFileSync(truthPath, "utf8"));
}
