import { produce } from "immer";
import { createBackupDevice, MASKED_CONTENT } from "../../../../../test/stand-ins/backup-device";
import { createArchive, restoreArchive } from "../../../../../test/support/backups";
import {
  createMemoryServices,
  storeSampleSession,
  storeSubject,
} from "../../../../../test/support/builders";
import { listOmissions, readCaseload } from "../backup-contents";

let source, target, subject, session;

beforeEach(async () => {
  source = createMemoryServices(createBackupDevice());
  target = createMemoryServices(createBackupDevice());
  subject = await storeSubject(source);
  session = await storeSampleSession(source, subject.id, { slotIds: ["front"] });
});

async function editSession({ storage }, recipe) {
  const stored = await storage.sessions.get(session.id);
  return storage.sessions.save(
    produce(stored, (draft) => void recipe(draft)),
    stored,
  );
}

const listPictureTexts = ({ entries }) =>
  Object.keys(entries)
    .filter((path) => path.endsWith(".jpg"))
    .map((path) => entries[path]);

describe("a backup", () => {
  test("masks a photo whose mask is turned off", async () => {
    await editSession(source, (draft) => (draft.photos[0].maskEnabled = false));
    const paintMasks = jest.spyOn(source.device.pictures, "paintMasks");
    expect(listPictureTexts(await createArchive(source))).toEqual([MASKED_CONTENT]);
    expect(paintMasks.mock.calls[0][1]).toHaveLength(1);
  });

  test("leaves out a picture whose mask is undecided", async () => {
    await storeSampleSession(source, subject.id, { step: "knee" });
    expect(listPictureTexts(await createArchive(source))).toHaveLength(1);
  });

  test("lists what it leaves out", async () => {
    await storeSampleSession(source, subject.id, { step: "knee" });
    expect(listOmissions(await readCaseload(source.storage))).toMatchObject([
      { reason: "Front view: its face mask is not set" },
    ]);
  });
});

describe("a restore", () => {
  test("brings back landmarks and metrics, with the mask fixed", async () => {
    await restoreArchive(target, await createArchive(source));
    expect(await target.storage.sessions.listComplete(subject.id)).toEqual([
      { ...session, photos: [{ ...session.photos[0], maskFixed: true }] },
    ]);
  });

  test("keeps the measures of a picture that was left out", async () => {
    const kneeSession = await storeSampleSession(source, subject.id, { step: "knee" });
    await restoreArchive(target, await createArchive(source));
    expect((await target.storage.sessions.get(kneeSession.id)).metrics).toEqual(
      kneeSession.metrics,
    );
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

  test.each([
    ["password is wrong", (archive) => (archive.password = "another")],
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
});
