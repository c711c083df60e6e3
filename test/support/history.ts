import { buildPhoto, buildSession } from "./builders";
import { readSampleTruth } from "./samples";

const NECK_LENGTH_PX = 130;

/** Noon UTC, `dayIndex` days after 1 January 2026. */
export function getSessionDate(dayIndex) {
  return new Date(Date.UTC(2026, 0, 1 + dayIndex, 12)).toISOString();
}

/** Moves the tragus of a side photo so that its craniovertebral angle is `angleDeg`. */
export function setCraniovertebralAngle(photo, angleDeg) {
  const findPoint = (key) => photo.landmarks.find((landmark) => landmark.key === key);
  const radians = (angleDeg * Math.PI) / 180;
  const forwardSign = photo.view === "right" ? 1 : -1;
  findPoint("tragus").x = findPoint("C7").x + forwardSign * NECK_LENGTH_PX * Math.cos(radians);
  findPoint("tragus").y = findPoint("C7").y - NECK_LENGTH_PX * Math.sin(radians);
}

/**
 * Stores a complete session with the sample landmarks and no files.
 * `angles` maps each side view to its craniovertebral angle; `views` adds other views.
 */
export function storeMeasuredSession({ storage }, subjectId, dayIndex, options = {}) {
  const { step = "view_analysis", angles = {}, views = [], editSession, ...overrides } = options;
  const photos = [...Object.keys(angles), ...views].map((view) => {
    const photo = buildPhoto(view, readSampleTruth(view).landmarks);
    if (view in angles) setCraniovertebralAngle(photo, angles[view]);
    return photo;
  });
  const date = getSessionDate(dayIndex);
  const session = buildSession(step, { subjectId, status: "complete", date, photos, ...overrides });
  editSession?.(session);
  return storage.sessions.save(session);
}
