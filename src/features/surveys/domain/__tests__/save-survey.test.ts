import {
  createMemoryServices,
  storeSampleSession,
  storeSubject,
} from "../../../../../test/support/builders";
import { saveSurvey } from "../save-survey";

const ANGLE = { id: "draft", label: "Leg", p1: "trochanter", vertex: "knee", p2: "malleolus" };

let services;
let survey;

beforeEach(async () => {
  services = createMemoryServices();
  survey = await saveSurvey(services.storage, { name: "Legs", view: "left", angles: [ANGLE] });
});

function editSurvey(angleChanges, changes = {}) {
  const angles = [{ ...survey.angles[0], ...angleChanges }];
  return saveSurvey(services.storage, { ...survey, angles, ...changes }, survey.id);
}

test.each([
  { label: "Knee" },
  { normalRange: { min: 170, max: 180 } },
  { p1: "malleolus", p2: "trochanter" },
])("an angle keeps its id after the change %j", async (angleChanges) => {
  expect((await editSurvey(angleChanges)).angles[0].id).toBe(survey.angles[0].id);
});

test("an angle gets a new id when a point changes", async () => {
  expect((await editSurvey({ p2: "heel" })).angles[0].id).not.toBe(survey.angles[0].id);
});

test("an angle gets a new id when the view changes", async () => {
  expect((await editSurvey({}, { view: "right" })).angles[0].id).not.toBe(survey.angles[0].id);
});

test("a copy shares no id with its original", async () => {
  const copy = await saveSurvey(services.storage, { ...survey, name: "Legs copy" });
  expect(copy.id).not.toBe(survey.id);
  expect(copy.angles[0].id).not.toBe(survey.angles[0].id);
});

describe("a survey kept from the goniometer", () => {
  const origin = { name: "Kept", view: "custom", angles: [{ ...ANGLE, id: "measured" }] };
  const keepAsSurvey = () => saveSurvey(services.storage, origin, undefined, origin);

  test("keeps the angle id, so that its chart starts with the first reading", async () => {
    expect((await keepAsSurvey()).angles[0].id).toBe("measured");
  });

  test("gets a new angle id the second time", async () => {
    await keepAsSurvey();
    expect((await keepAsSurvey()).angles[0].id).not.toBe("measured");
  });
});

test("a protocol's step and rules follow an edited survey", async () => {
  await services.storage.protocols.save({
    id: "protocol",
    name: "Protocol",
    steps: [{ id: "step", testType: "survey", survey }],
    conclusionRules: [{ metricKey: `angle_${survey.angles[0].id}`, flag: "mild", text: "Text" }],
    updatedAt: survey.updatedAt,
  });
  const edited = await editSurvey({ p2: "heel" });
  expect(await services.storage.protocols.get("protocol")).toMatchObject({
    steps: [{ survey: edited }],
    conclusionRules: [{ metricKey: `angle_${edited.angles[0].id}` }],
  });
});

test("editing and deleting a survey leaves a past result as it was", async () => {
  const { storage } = services;
  const subject = await storeSubject(services);
  const step = { testType: "survey", survey };
  const { id, metrics } = await storeSampleSession(services, subject.id, { step });
  await editSurvey({ p2: "@plumb" });
  await storage.surveys.remove(survey.id);

  const recalculated = await storage.sessions.save(await storage.sessions.get(id));
  expect(metrics).toHaveLength(1);
  expect(recalculated.metrics).toEqual(metrics);
});
