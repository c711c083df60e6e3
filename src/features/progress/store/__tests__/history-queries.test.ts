import {
  buildPhoto,
  createMemoryServices,
  storeSubject,
} from "../../../../../test/support/builders";
import { storeMeasuredSession } from "../../../../../test/support/history";
import { findPreviousMeasurements, loadMeasurements } from "../history-queries";

let services;
let subject;

beforeEach(async () => {
  services = createMemoryServices();
  subject = await storeSubject(services);
});

const storeSession = (dayIndex, options) =>
  storeMeasuredSession(services, subject.id, dayIndex, options);

async function storeDailySessions(firstDayIndex, lastDayIndex, options) {
  for (let dayIndex = firstDayIndex; dayIndex <= lastDayIndex; dayIndex++) {
    await storeSession(dayIndex, options);
  }
}

const listAngles = (measurements) =>
  measurements
    .filter(({ measure }) => measure.key === "craniovertebral")
    .map(({ view, value }) => [view, value]);

/** Returns the previous craniovertebral angles by view, and the number of sessions that were read. */
async function searchHistory(session) {
  const getMany = jest.spyOn(services.device.keyValueStore, "getMany");
  const measurements = await findPreviousMeasurements(services.storage, session);
  const readCount = getMany.mock.calls.flat(2).filter((key) => key.startsWith("session/")).length;
  return { angles: Object.fromEntries(listAngles(measurements)), readCount };
}

describe("findPreviousMeasurements", () => {
  test("reads only the last session when it has every series", async () => {
    await storeDailySessions(0, 28, { angles: { right: 40 } });
    await storeSession(29, { angles: { right: 43 } });
    const session = await storeSession(30, { angles: { right: 50 } });
    expect(await searchHistory(session)).toEqual({ angles: { right: 43 }, readCount: 1 });
  });

  test("looks further back for a view that the last session skipped", async () => {
    await storeSession(0, { angles: { right: 40, left: 41 } });
    await storeSession(1, { step: "head_neck_shoulders", angles: { right: 43 } });
    const session = await storeSession(2, { angles: { right: 50, left: 51 } });
    expect((await searchHistory(session)).angles).toEqual({ right: 43, left: 41 });
  });

  test.each([
    ["a draft", 1, { status: "draft" }],
    ["another mode", 1, { mode: "green" }],
    ["a later session", 3, {}],
  ])("ignores %s", async (_, dayIndex, overrides) => {
    await storeSession(0, { angles: { right: 40 } });
    await storeSession(dayIndex, { angles: { right: 45 }, ...overrides });
    const session = await storeSession(2, { angles: { right: 50 } });
    expect((await searchHistory(session)).angles).toEqual({ right: 40 });
  });

  test("compares by the mode of each photo", async () => {
    const editSession = ({ photos }) => (photos[1].mode = "auto");
    await storeSession(0, { angles: { right: 40, left: 41 }, editSession });
    const session = await storeSession(1, { angles: { right: 50, left: 51 } });
    expect((await searchHistory(session)).angles).toEqual({ right: 40 });
  });

  test("does not read sessions of an unrelated test", async () => {
    await storeSession(0, { angles: { right: 40 } });
    await storeDailySessions(1, 29, { step: "knee", views: ["front"] });
    const session = await storeSession(30, { angles: { right: 50 } });
    expect(await searchHistory(session)).toEqual({ angles: { right: 40 }, readCount: 1 });
  });

  test("stops after 20 sessions that lack a series", async () => {
    await storeDailySessions(0, 29, { angles: { right: 40 } });
    const session = await storeSession(30, { angles: { left: 50 } });
    expect(await searchHistory(session)).toEqual({ angles: {}, readCount: 20 });
  });
});

describe("loadMeasurements", () => {
  test("returns saved sessions from oldest to newest, across batches", async () => {
    const values = Array.from({ length: 30 }, (_, index) => 30 + index);
    for (const value of values) await storeSession(value, { angles: { right: value } });
    await storeSession(0, { angles: { right: 70 }, status: "draft" });
    const measurements = await loadMeasurements(services.storage, subject.id);
    expect(listAngles(measurements)).toEqual(values.map((value) => ["right", value]));
  });

  const rightAngleLeg = { trochanter: [500, 1000], knee: [500, 1400], malleolus: [100, 1400] };
  const survey = {
    id: "legs",
    name: "Legs",
    view: "right",
    angles: [{ id: "a", label: "My knee", p1: "trochanter", vertex: "knee", p2: "malleolus" }],
    updatedAt: "2026-01-01T00:00:00Z",
  };

  test.each([
    ["My knee", { testType: "survey", survey }, "right"],
    [
      "Knee flexion",
      { testType: "range_of_motion", motionKeys: ["knee_sagittal"] },
      "knee_flexion-right",
    ],
  ])("includes %s", async (name, step, slotId) => {
    await storeSession(0, { step, photos: [buildPhoto("right", rightAngleLeg, { slotId })] });
    const measurements = await loadMeasurements(services.storage, subject.id);
    expect(measurements).toMatchObject([{ measure: { name }, value: 90 }]);
  });
});
