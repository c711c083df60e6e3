import { useStore } from "zustand";
import { Button } from "../../../components/button";
import { Notice } from "../../../components/notice";
import { WRITE_FAILURE_MESSAGE } from "../../../core/text/user-facing-error";
import type { TrackStore } from "../store/track-store";

export function UnsavedTrackNotice({ trackStore }: { readonly trackStore: TrackStore }) {
  if (useStore(trackStore, ({ failure }) => failure) !== "write") return null;
  return (
    <Notice kind="error" message={WRITE_FAILURE_MESSAGE}>
      <Button compact label="Try again" onPress={trackStore.flush} />
    </Notice>
  );
}
