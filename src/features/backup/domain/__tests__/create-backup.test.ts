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
import { listOmissions, readCaseload } from "../backup-contents";

let source, target, subject, session;

beforeEach(async () => {
  source = createMemoryServices(createBackupDevice());
  target = createMemoryServices(createBackupDevice());
  subject = await storeSubject(source);
  session = await storeSampleSession(source, subject.id, { slotIds: ["front"] });
});

const listEntryTexts = ({ entries }, extension) =>
  Object.keys(entries)
    .filter((path) => path.endsWith(extension))
    .map((path) => entries[path]);

test("masks a photo whose mask is turned off", async () => {
  await editStoredSession(source, session.id, (draft) => (draft.photos[0].maskEnabled = false));
  const paintMasks = jest.spyOn(source.device.pictures, "paintMasks");
  expect(listEntryTexts(await createArchive(source), ".jpg")).toEqual([MASKED_CONTENT]);
  expect(paintMasks.mock.calls[0][1]).toHaveLength(1);
});

test("leaves out a picture whose mask is undecided", async () => {
  await storeSampleSession(source, subject.id, { step: "knee" });
  expect(listEntryTexts(await createArchive(source), ".jpg")).toHaveLength(1);
});

test("lists what it leaves out", async () => {
  await storeSampleSession(source, subject.id, { step: "knee" });
  expect(listOmissions(await readCaseload(source.storage))).toMatchObject([
    { reason: "Front view: its face mask is not set" },
  ]);
});

test("holds the masked result of a video, but neither its source nor its thumbnail", async () => {
  await storeVideoSession(source, subject.id);
  const archive = await createArchive(source);
  expect(listEntryTexts(archive, ".mp4")).toEqual(["result"]);
  expect(listEntryTexts(archive, ".jpg")).toEqual([MASKED_CONTENT]);
});

test("leaves out an unmasked result video", async () => {
  await storeVideoSession(source, subject.id, { maskEnabled: false, resultMasked: false });
  expect(listEntryTexts(await createArchive(source), ".mp4")).toEqual([]);
});

test.each(["framesUri", "resultUri"])("is usable when the file at %s is missing", async (field) => {
  const { videos } = await storeVideoSession(source, subject.id);
  await source.device.files.remove(videos[0][field]);
  expect(await restoreArchive(target, await createArchive(source))).toBe(2);
});

test("is usable when the logo's file is missing", async () => {
  await source.device.files.remove(await storeLogo(source));
  expect(await restoreArchive(target, await createArchive(source))).toBe(1);
});

test("names the person whose photo cannot be decoded", async () => {
  jest.spyOn(source.device.pictures, "paintMasks").mockRejectedValue(new Error("Invalid JPEG"));
  await expect(createArchive(source)).rejects.toThrow("A photo of Test A");
});

test("fails when a deletion empties the cache while it runs", async () => {
  const otherSession = await storeSampleSession(source, subject.id, { step: "knee" });
  jest.spyOn(source.device.pictures, "paintMasks").mockImplementation(async () => {
    await source.storage.sessions.remove(otherSession);
    return { bytes: Buffer.from(MASKED_CONTENT) };
  });
  // A phone zips whatever the directory holds.
  source.device.archiver.createArchive = ({ archivePath }) =>
    source.device.cache.write(archivePath, "{}");
  await expect(createArchive(source)).rejects.toThrow("Start it again");
});

test("leaves nothing in the cache of a full device", async () => {
  const { archiver, cache } = source.device;
  archiver.createArchive = async ({ archivePath }) => {
    await cache.write(archivePath, "partial");
    throw new Error("ENOSPC");
  };
  await expect(createArchive(source)).rejects.toThrow("ENOSPC");
  expect([...cache.entries.keys()]).toEqual([]);
});
