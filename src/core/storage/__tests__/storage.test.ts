import { produce } from "immer";
import { storeVideoSession } from "../../../../test/support/backups";
import {
  createMemoryServices,
  storeSampleSession,
  storeSubject,
} from "../../../../test/support/builders";

let device, storage, subject, session;

beforeEach(async () => {
  ({ device, storage } = createMemoryServices());
  subject = await storeSubject({ storage });
  session = await storeSampleSession({ device, storage }, subject.id, { step: "symmetry" });
});

const corruptRecord = (key) =>
  device.keyValueStore.entries.set(key, device.keyValueStore.entries.get(key).slice(0, -9));

test("the list of subjects comes from one record", async () => {
  const getMany = jest.spyOn(device.keyValueStore, "getMany");
  expect(await storage.subjects.list()).toMatchObject([
    { name: "Test A", lastAssessedAt: session.date },
  ]);
  expect(getMany.mock.calls).toEqual([[["subject-index/main"]]]);
});

test("removing a photo deletes its files", async () => {
  const [keptPhoto] = session.photos;
  await storage.sessions.save({ ...session, photos: [keptPhoto] }, session);
  expect([...device.files.entries.keys()]).toEqual([keptPhoto.uri, keptPhoto.thumbnailUri]);
});

test("deleting a subject leaves no record, file or export of theirs", async () => {
  await device.cache.write("exports/1/Test A.pdf", "report");
  corruptRecord(`session/${session.id}`);
  await storage.sessions.get(session.id);
  await storage.subjects.remove(subject.id);
  expect(JSON.stringify([...device.keyValueStore.entries])).not.toContain(subject.id);
  expect(device.files.entries.size + device.cache.entries.size).toBe(0);
});

test("erasing everything leaves only an empty journal", async () => {
  await storage.eraseAll();
  expect([...device.keyValueStore.entries.keys(), ...device.files.entries.keys()]).toEqual([
    "journal",
  ]);
});

test("an invalid record is refused instead of being stored", async () => {
  await expect(storage.subjects.update(subject.id, { heightCm: NaN })).rejects.toThrow();
  expect((await storage.subjects.get(subject.id)).heightCm).toBe(170);
});

describe("an unreadable record", () => {
  test("does not block the others", async () => {
    const otherSession = await storeSampleSession({ device, storage }, subject.id, {
      step: "knee",
    });
    corruptRecord(`session/${session.id}`);
    expect((await storage.sessions.listComplete(subject.id)).map(({ id }) => id)).toEqual([
      otherSession.id,
    ]);
  });

  test("of a subject leaves their sessions reachable", async () => {
    corruptRecord(`subject/${subject.id}`);
    expect((await storage.subjects.get(subject.id)).name).toBe("Test A");
    await expect(storage.sessions.save(session, session)).resolves.toMatchObject({
      id: session.id,
    });
  });

  test("of the settings leaves the app locked", async () => {
    device.keyValueStore.entries.set("settings/main", "{");
    expect((await storage.settings.get()).appLockEnabled).toBe(true);
  });

  test("is reported", async () => {
    corruptRecord(`session/${session.id}`);
    await storage.sessions.get(session.id);
    expect(await storage.database.listQuarantined()).toMatchObject([
      { key: `session/${session.id}`, isReplaced: false },
    ]);
  });

  test("is kept when its key is written again", async () => {
    device.keyValueStore.entries.set("settings/main", '{"format":99}');
    await storage.settings.update({ theme: 2 });
    expect(await storage.database.listQuarantined()).toMatchObject([
      { text: '{"format":99}', isReplaced: true },
    ]);
  });

  test("is repaired by saving the copy that is open", async () => {
    corruptRecord(`session/${session.id}`);
    await storage.sessions.save({ ...session, conclusion: "Reviewed" }, session);
    expect((await storage.sessions.get(session.id)).conclusion).toBe("Reviewed");
  });

  test("is rebuilt when it is an index", async () => {
    const expectedList = await storage.subjects.list();
    corruptRecord("subject-index/main");
    corruptRecord(`timeline/${subject.id}`);
    expect(await storage.subjects.list()).toEqual(expectedList);
  });
});

describe("with two tabs open", () => {
  const saveEdit = (recipe) =>
    storage.sessions.save(
      produce(session, (draft) => void recipe(draft)),
      session,
    );

  test("edits to different landmarks of one photo are both kept", async () => {
    await saveEdit((draft) => (draft.photos[0].landmarks[0].x = 111));
    const saved = await saveEdit((draft) => (draft.photos[0].landmarks[1].x = 222));
    expect(saved.photos[0].landmarks.slice(0, 2).map(({ x }) => x)).toEqual([111, 222]);
  });

  test("a stale tab does not bring back a deleted photo", async () => {
    await saveEdit((draft) => draft.photos.pop());
    const saved = await saveEdit((draft) => (draft.conclusion = "Reviewed"));
    expect(saved).toMatchObject({ conclusion: "Reviewed", photos: [{ view: "front" }] });
  });

  test("a stale tab does not bring back a deleted photo by editing it", async () => {
    await saveEdit((draft) => draft.photos.pop());
    const saved = await saveEdit((draft) => (draft.photos[1].landmarks[0].x = 222));
    expect(saved.photos).toHaveLength(1);
  });

  test("a stale tab does not move points on a photo that was cropped", async () => {
    const cropped = await saveEdit((draft) => (draft.photos[0].uri = "subjects/cropped.jpg"));
    const saved = await saveEdit((draft) => (draft.photos[0].landmarks[0].x = 222));
    expect(saved.photos[0]).toEqual(cropped.photos[0]);
  });

  test("a view that both tabs photographed keeps the later photo", async () => {
    const retakePhoto = (id) => saveEdit((draft) => (draft.photos[0].id = id));
    await retakePhoto("earlier");
    const { photos } = await retakePhoto("later");
    expect(photos.filter(({ view }) => view === "front")).toMatchObject([{ id: "later" }]);
  });

  test("an unmasked result video is dropped once the other tab has turned the mask on", async () => {
    const base = await storeVideoSession({ device, storage }, subject.id, {
      maskEnabled: false,
      resultMasked: false,
      resultUri: undefined,
    });
    const saveVideo = (changes) =>
      storage.sessions.save({ ...base, videos: [{ ...base.videos[0], ...changes }] }, base);
    await saveVideo({ maskEnabled: true, resultMasked: true, resultUri: "subjects/masked.mp4" });
    const saved = await saveVideo({ resultUri: "subjects/unmasked.mp4" });
    expect(saved.videos[0].resultUri).toBeUndefined();
  });

  test("a stale tab does not bring back a deleted session", async () => {
    await storage.sessions.remove(session);
    await expect(saveEdit((draft) => (draft.conclusion = "Late"))).rejects.toThrow(
      "has been deleted",
    );
  });

  test("a launch keeps the file that the other tab is importing", async () => {
    const path = await storage.database.reserveFile("branding", "png");
    await device.files.write(path, "logo");
    device.locks.isOnlyInstance = async () => false;
    await storage.database.sweep();
    expect(await device.files.exists(path)).toBe(true);
  });
});
