import { createStore } from "zustand";
import type { Session } from "../../../core/model/session";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import type { VideoTrack } from "../../../core/model/video-track";
import type { AppServices } from "../../../core/services";
import { getSessionDirectory } from "../../../core/storage/file-paths";
import { createLatestQueue } from "../domain/latest-queue";
import { readTrack } from "../domain/track-file";
import { updateVideo } from "../domain/video-storage";

interface TrackState {
  readonly track?: VideoTrack;
  readonly failure?: "read" | "write";
}

/** Holds the frames of one open video. Each change is written to a new file. */
export function createTrackStore(
  { device, storage }: Pick<AppServices, "device" | "storage">,
  session: Pick<Session, "id" | "subjectId">,
  videoId: string,
) {
  const store = createStore<TrackState>(() => ({}));
  let stored: { framesUri: string; track: VideoTrack } | undefined;

  async function writeTrack(track: VideoTrack, changes?: Partial<VideoAnalysis>): Promise<void> {
    const framesUri = await storage.database.reserveFile(getSessionDirectory(session), "json");
    await device.files.write(framesUri, JSON.stringify(track));
    stored = { framesUri, track };
    updateVideo(session.id, videoId, { ...changes, framesUri, resultUri: undefined });
  }

  const enqueueWrite = createLatestQueue(async (track: VideoTrack | undefined) => {
    if (track && track !== stored?.track) await writeTrack(track);
    store.setState({ failure: undefined });
  });

  /** Resolves once the current frames are stored, with false if that failed. */
  function flush(): Promise<boolean> {
    return enqueueWrite(store.getState().track).then(
      () => true,
      () => {
        store.setState({ failure: "write" });
        return false;
      },
    );
  }

  return {
    ...store,
    flush,

    /** Reads `framesUri`, unless this store wrote it. */
    async load(framesUri: string): Promise<void> {
      if (framesUri === stored?.framesUri) return;
      try {
        stored = { framesUri, track: await readTrack(device.files, framesUri) };
        store.setState({ track: stored.track, failure: undefined });
      } catch {
        store.setState({ failure: "read" });
      }
    },

    /** Shows `track` at once. After a failed write it stays in memory for a retry. */
    edit(track: VideoTrack): void {
      store.setState({ track });
      void flush();
    },

    /** Stores a new analysis together with the settings that produced it. */
    async replace(track: VideoTrack, settings: Partial<VideoAnalysis>): Promise<void> {
      await writeTrack(track, settings);
      store.setState({ track, failure: undefined });
    },
  };
}

export type TrackStore = ReturnType<typeof createTrackStore>;
