import type { SourceLoadEventPayload, VideoPlayer } from "expo-video";
import {
  createNoVideoTrackError,
  createUnreadableVideoError,
  createUnsupportedCodecError,
} from "./video-errors";

const LOAD_TIMEOUT_MS = 20_000;

function waitForSource(player: VideoPlayer): Promise<SourceLoadEventPayload> {
  let timeoutId: ReturnType<typeof setTimeout>;
  return new Promise<SourceLoadEventPayload>((resolve, reject) => {
    const rejectAsUnreadable = (cause?: unknown) => reject(createUnreadableVideoError(cause));
    timeoutId = setTimeout(rejectAsUnreadable, LOAD_TIMEOUT_MS);
    player.addListener("sourceLoad", (payload) => {
      // iOS also emits the event for a player that has no item yet.
      if (payload.videoSource) resolve(payload);
    });
    player.addListener("statusChange", ({ status, error }) => {
      if (status === "error") rejectAsUnreadable(error);
    });
  }).finally(() => {
    clearTimeout(timeoutId);
    player.removeAllListeners("sourceLoad");
    player.removeAllListeners("statusChange");
  });
}

/** Returns the duration and a decodable track. Call it in the task that creates `player`. */
export async function loadVideoTrack(player: VideoPlayer) {
  const { duration, availableVideoTracks } = await waitForSource(player);
  const [track] = availableVideoTracks;
  if (!track) throw createNoVideoTrackError();
  if (!track.isSupported) throw createUnsupportedCodecError(track.mimeType?.split("/")[1]);
  if (!(duration > 0)) throw createUnreadableVideoError();
  return { track, durationMs: duration * 1000 };
}
