import {
  createMemoryServices,
  storeSampleSession,
  storeSubject,
} from "../../../../../test/support/builders";
import { flushSession, getSession, loadSession, updateSession } from "../session-store";

let services;
let sessionId;

beforeEach(async () => {
  services = createMemoryServices();
  const subject = await storeSubject(services);
  sessionId = (await storeSampleSession(services, subject.id, { step: "knee" })).id;
  await loadSession(services.storage, sessionId);
});

const setConclusion = (text) => updateSession(sessionId, (draft) => (draft.conclusion = text));
const readStoredConclusion = async () =>
  (await services.storage.sessions.get(sessionId)).conclusion;
const fillDevice = () =>
  jest.spyOn(services.device.keyValueStore, "setMany").mockRejectedValue(new Error("SQLITE_FULL"));

test("an edit made during a save is stored too", async () => {
  setConclusion("first");
  await Promise.resolve();
  setConclusion("second");
  await flushSession(sessionId);
  expect(await readStoredConclusion()).toBe("second");
});

test("an unsaved draft survives reopening the session", async () => {
  fillDevice();
  setConclusion("unsaved");
  await flushSession(sessionId);
  await loadSession(services.storage, sessionId);
  expect(getSession(sessionId).conclusion).toBe("unsaved");
});

test("a retry stores the draft once there is space", async () => {
  const fullDevice = fillDevice();
  setConclusion("unsaved");
  expect(await flushSession(sessionId)).toBe(false);
  fullDevice.mockRestore();
  await flushSession(sessionId);
  expect(await readStoredConclusion()).toBe("unsaved");
});
