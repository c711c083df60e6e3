import {
  buildSession,
  createMemoryServices,
  storeSubject,
} from "../../../../../test/support/builders";
import { buildFrames, buildVideo, poseSquat } from "../../../../../test/support/video-scenes";
import { addSession, flushSession } from "../../../sessions/store/session-store";
import { readTrack } from "../../domain/track-file";
import { createTrackStore } from "../track-store";

const buildTrack = (depth) => ({
  frames: buildFrames(2, 10, () => poseSquat(depth)),
  truncated: false,
});

async function openVideo() {
  const services = createMemoryServices();
  const video = buildVideo({ resultUri: "result.mp4" });
  const session = buildSession("video", {
    subjectId: (await storeSubject(services)).id,
    videos: [video],
  });
  await services.device.files.write(video.resultUri, "video");
  addSession(services.storage, session);
  const trackStore = createTrackStore(services, session, video.id);

  async function readStoredVideo() {
    await trackStore.flush();
    await flushSession(session.id);
    return (await services.storage.sessions.get(session.id)).videos[0];
  }
  return { files: services.device.files, trackStore, readStoredVideo };
}

test("the last of several quick edits is stored", async () => {
  const { files, trackStore, readStoredVideo } = await openVideo();
  for (const depth of [0.1, 0.2, 0.3]) trackStore.edit(buildTrack(depth));
  expect(await readTrack(files, (await readStoredVideo()).framesUri)).toEqual(buildTrack(0.3));
});

test("an edit deletes the stale result video and the earlier frames", async () => {
  const { files, trackStore, readStoredVideo } = await openVideo();
  await trackStore.replace(buildTrack(0), {});
  trackStore.edit(buildTrack(1));
  const { framesUri } = await readStoredVideo();
  expect([...files.entries.keys()]).toEqual([framesUri]);
});

test("an edit survives a failed write and is stored by a retry", async () => {
  const { files, trackStore, readStoredVideo } = await openVideo();
  const write = jest.spyOn(files, "write").mockRejectedValue(new Error("ENOSPC"));
  trackStore.edit(buildTrack(1));
  expect(await trackStore.flush()).toBe(false);

  write.mockRestore();
  expect(await readTrack(files, (await readStoredVideo()).framesUri)).toEqual(buildTrack(1));
});
