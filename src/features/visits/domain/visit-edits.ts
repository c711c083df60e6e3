import moment from "moment";
import { collapseWhitespace, toSearchKey } from "../../../core/text/strings";

/** Drops blanks, and repeats that differ only in case, accents or spacing. */
export function listDistinctTexts(texts: readonly string[]): string[] {
  const keys = texts.map(toSearchKey);
  return texts
    .map(collapseWhitespace)
    .filter((text, index) => text !== "" && keys.indexOf(toSearchKey(text)) === index);
}

/**
 * Splits comma-separated `text` into tags. A tag among `knownTags` takes that spelling, so that
 * visits with the same tag group together.
 */
export function parseTags(text: string, knownTags: readonly string[]): string[] {
  return listDistinctTexts(text.split(/[,;，、]/)).map(
    (tag) => knownTags.find((knownTag) => toSearchKey(knownTag) === toSearchKey(tag)) ?? tag,
  );
}

export function formatTags(tags: readonly string[]): string {
  return tags.join(", ");
}

/** Moves `timestamp` to the local `day` (YYYY-MM-DD) at the same time, but never past `now`. */
export function moveToDay(timestamp: string, day: string, now = moment()): string {
  const { years, months, date } = moment(day).toObject();
  return moment.min(moment(timestamp).set({ years, months, date }), now).toISOString();
}
