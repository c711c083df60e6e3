import type { SourceLoadEventPayload, VideoPlayer } from "expo-video";
import {
  createNoVideoTrackError,
  createUnreadableVideoError,
  createUnsupportedCodecError,
} from "./video-errors";

const LOAD_TIMEOUT_MS = 20_000;

function loadSource(player: VideoPlayer, uri: string): Promise<SourceLoadEventPayload> {
  let timeoutId: ReturnType<typeof setTimeout>;
  return new Promise<SourceLoadEventPayload>((resolve, reject) => {
    const rejectAsUnreadable = (cause?: unknown) => reject(createUnreadableVideoError(cause));
    timeoutId = setTimeout(rejectAsUnreadable, LOAD_TIMEOUT_MS);
    player.addListener("sourceLoad", resolve);
    player.addListener("statusChange", ({ status, error }) => {
      if (status === "error") rejectAsUnreadable(error);
    });
    player.replaceAsync(uri).catch(rejectAsUnreadable);
  }).finally(() => {
    clearTimeout(timeoutId);
    player.removeAllListeners("sourceLoad");
    player.removeAllListeners("statusChange");
  });
}

/** Loads `uri` into `player`, and returns its duration and a track that the phone can decode. */
export async function loadVideoTrack(player: VideoPlayer, uri: string) {
  const { duration, availableVideoTracks } = await loadSource(player, uri);
  const [track] = availableVideoTracks;
  if (!track) throw createNoVideoTrackError();
  if (!track.isSupported) throw createUnsupportedCodecError(track.mimeType?.split("/")[1]);
  if (!(duration > 0)) throw createUnreadableVideoError();
  return { track, durationMs: duration * 1000 };
}
