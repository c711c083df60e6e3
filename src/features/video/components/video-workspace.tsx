import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { LoadingScreen } from "../../../components/fallback-screens";
import { UnsavedChangesGuard } from "../../../components/unsaved-changes-guard";
import { useServices } from "../../../core/services";
import { ProGate } from "../../subscription/components/pro-gate";
import { useVideoFile } from "../hooks/use-video-file";
import { createTrackStore } from "../store/track-store";
import { UNREADABLE_TRACK_MESSAGE } from "../domain/video-text";
import { VideoReview } from "./video-review";
import { VideoSetup } from "./video-setup";
import type { WorkspaceProps } from "./workspace-props";

/** Keeps a video and its frames open, and shows its setup or its review. */
export function VideoWorkspace(props: Pick<WorkspaceProps, "session" | "subject" | "video">) {
  const { session, video } = props;
  const { framesUri } = video;
  const services = useServices();
  const navigation = useNavigation();
  const source = useVideoFile(video.uri);
  const [trackStore] = useState(() => createTrackStore(services, session, video.id));
  const { track, failure } = useStore(trackStore);
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const closeSetup = () => setIsSetupOpen(false);

  usePreventRemove(isSetupOpen, closeSetup);
  useEffect(() => void (framesUri && trackStore.load(framesUri)), [trackStore, framesUri]);
  // On iOS, scrubbing to the right would otherwise be a back swipe.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  const errorMessage = failure === "read" ? UNREADABLE_TRACK_MESSAGE : source.errorMessage;
  const stageProps = { ...props, file: source.file, errorMessage, trackStore };
  if (framesUri && !track && !failure) return <LoadingScreen />;
  return (
    <>
      {track && !isSetupOpen ? (
        <VideoReview {...stageProps} track={track} onOpenSetup={() => setIsSetupOpen(true)} />
      ) : (
        <ProGate tool="video">
          <VideoSetup {...stageProps} onAnalyzed={closeSetup} />
        </ProGate>
      )}
      <UnsavedChangesGuard active={failure === "write"} />
    </>
  );
}
