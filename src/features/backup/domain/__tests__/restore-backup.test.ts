import { createBackupDevice, MASKED_CONTENT } from "../../../../../test/stand-ins/backup-device";
import {
  createArchive,
  editStoredSession,
  restoreArchive,
  storeLogo,
  storeVideoSession,
} from "../../../../../test/support/backups";
import {
  createMemoryServices,
  storeSampleSession,
  storeSubject,
} from "../../../../../test/support/builders";

let source, target, subject, session;

beforeEach(async () => {
  source = createMemoryServices(createBackupDevice());
  target = createMemoryServices(createBackupDevice());
  subject = await storeSubject(source);
  session = await storeSampleSession(source, subject.id, { slotIds: ["front"] });
});

const editSession = (services, recipe) => editStoredSession(services, session.id, recipe);

test("brings back landmarks and metrics, with the mask fixed", async () => {
  await restoreArchive(target, await createArchive(source));
  expect(await target.storage.sessions.listComplete(subject.id)).toEqual([
    { ...session, photos: [{ ...session.photos[0], maskFixed: true }] },
  ]);
});

test("keeps the measures of a picture that was left out", async () => {
  const kneeSession = await storeSampleSession(source, subject.id, { step: "knee" });
  await restoreArchive(target, await createArchive(source));
  expect((await target.storage.sessions.get(kneeSession.id)).metrics).toEqual(kneeSession.metrics);
});

test("adds no duplicates when it is repeated", async () => {
  const archive = await createArchive(source);
  await restoreArchive(target, archive);
  await restoreArchive(target, archive);
  expect(await target.storage.subjects.list()).toMatchObject([{ sessionCount: 1 }]);
});

test("keeps a newer local edit", async () => {
  const archive = await createArchive(source);
  await editSession(source, (draft) => (draft.conclusion = "Newer"));
  await restoreArchive(source, archive);
  expect((await source.storage.sessions.get(session.id)).conclusion).toBe("Newer");
});

test("takes a newer edit without replacing the original photo", async () => {
  const originalBytes = await source.device.files.readBytes(session.photos[0].uri);
  await restoreArchive(target, await createArchive(source));
  await editSession(target, (draft) => (draft.conclusion = "Edited elsewhere"));
  await restoreArchive(source, await createArchive(target));
  expect(await source.storage.sessions.get(session.id)).toMatchObject({
    conclusion: "Edited elsewhere",
    photos: [{ maskFixed: false }],
  });
  expect(await source.device.files.readBytes(session.photos[0].uri)).toBe(originalBytes);
});

test("repairs an unreadable session, whose original still needs its mask", async () => {
  const archive = await createArchive(source);
  source.device.keyValueStore.entries.set(`session/${session.id}`, "unreadable");
  await restoreArchive(source, archive);
  expect((await source.storage.sessions.get(session.id)).photos).toEqual(session.photos);
  expect(await source.device.files.readText(session.photos[0].uri)).not.toBe(MASKED_CONTENT);
});

test("replaces a half-written file when it is retried", async () => {
  const archive = await createArchive(source);
  const { files } = target.device;
  jest.spyOn(files, "moveFrom").mockImplementationOnce(async (_uri, path) => {
    await files.write(path, "partial");
    throw new Error("ENOSPC");
  });
  await expect(restoreArchive(target, archive)).rejects.toThrow("ENOSPC");
  await restoreArchive(target, archive);
  expect(await files.readText(session.photos[0].uri)).toBe(MASKED_CONTENT);
});

test("brings back branding but never Pro", async () => {
  await source.storage.settings.update({ proActive: true, contactText: "Example Clinic" });
  await restoreArchive(target, await createArchive(source));
  expect(await target.storage.settings.get()).toMatchObject({
    proActive: false,
    contactText: "Example Clinic",
  });
});

test("never takes an original for masked after its copy has changed view", async () => {
  await restoreArchive(target, await createArchive(source));
  await editSession(target, (draft) =>
    Object.assign(draft.photos[0], { slotId: "back", view: "back" }),
  );
  await restoreArchive(source, await createArchive(target));
  expect((await source.storage.sessions.get(session.id)).photos).toEqual(session.photos);
});

test("brings back a photo whose file is missing, with the mask fixed", async () => {
  const archive = await createArchive(source);
  await source.device.files.remove(session.photos[0].uri);
  await restoreArchive(source, archive);
  expect(await source.device.files.readText(session.photos[0].uri)).toBe(MASKED_CONTENT);
  expect((await source.storage.sessions.get(session.id)).photos[0].maskFixed).toBe(true);
});

test("brings back a logo whose file is missing", async () => {
  const logoPath = await storeLogo(source);
  const archive = await createArchive(source);
  await source.device.files.remove(logoPath);
  await restoreArchive(source, archive);
  expect(await source.device.files.exists(logoPath)).toBe(true);
});

test("keeps its files when the cleanup of their deletion is overdue", async () => {
  const archive = await createArchive(source);
  jest.spyOn(source.device.files, "remove").mockRejectedValueOnce(new Error("EBUSY"));
  await source.storage.sessions.remove(session);
  await restoreArchive(source, archive);
  await source.storage.database.sweep();
  expect(await source.device.files.exists(session.photos[0].uri)).toBe(true);
});

test("gives back the space that it took on a full device", async () => {
  jest.spyOn(target.device.pictures, "transform").mockRejectedValue(new Error("ENOSPC"));
  await expect(restoreArchive(target, await createArchive(source))).rejects.toThrow("ENOSPC");
  expect([...target.device.files.entries.keys()]).toEqual([]);
});

test("keeps the source video of an unreadable session when it fails", async () => {
  const { id, videos } = await storeVideoSession(source, subject.id);
  const archive = await createArchive(source);
  const { files, keyValueStore } = source.device;
  keyValueStore.entries.set(`session/${id}`, "unreadable");
  await files.remove(videos[0].resultUri);
  jest.spyOn(files, "moveFrom").mockRejectedValue(new Error("ENOSPC"));
  await expect(restoreArchive(source, archive)).rejects.toThrow("ENOSPC");
  await source.storage.database.sweep();
  expect(await files.readText(videos[0].uri)).toBe("source");
});

test("keeps the journal of 10,000 sessions under Android's 2 MB limit for a record", async () => {
  const sessionCount = 10;
  for (let index = 1; index < sessionCount; index++) await storeSampleSession(source, subject.id);
  const setMany = jest.spyOn(target.device.keyValueStore, "setMany");
  await restoreArchive(target, await createArchive(source));
  const maxLength = Math.max(...setMany.mock.calls.map(([{ journal }]) => journal.length));
  expect((maxLength / sessionCount) * 10_000).toBeLessThan(2e6);
});

test.each([
  ["password is wrong", (archive) => (archive.password = "another")],
  ["has no password", (archive) => delete archive.password],
  ["not a zip archive", (archive) => delete archive.entries],
  ["not an Aplomb backup", ({ entries }) => delete entries["aplomb-backup.json"]],
  ["newer version", ({ entries }) => (entries["aplomb-backup.json"] = '{"format":2}')],
  ["damaged", ({ entries }) => (entries[`records/${subject.id}.json`] = "{")],
  ["incomplete", ({ entries }) => (entries[`files/${session.photos[0].uri}`] = undefined)],
  ["too large", ({ entries }) => (entries["files/large.mp4"] = "0".repeat(2e6))],
  ["paths outside", ({ entries }) => (entries["../outside.txt"] = "")],
])("is refused with '%s' and changes nothing", async (expectedMessage, editArchive) => {
  const archive = await createArchive(source);
  editArchive(archive);
  await expect(restoreArchive(target, archive)).rejects.toThrow(expectedMessage);
  const { keyValueStore, files, cache } = target.device;
  expect([...keyValueStore.entries, ...files.entries, ...cache.entries]).toEqual([]);
});
