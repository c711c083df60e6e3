import type { VideoFile } from "../../../core/device/video/types";
import type { Session } from "../../../core/model/session";
import type { Subject } from "../../../core/model/subject";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import type { TrackStore } from "../store/track-store";

/** What the stages of one video share. */
export interface WorkspaceProps {
  readonly session: Session;
  readonly subject: Subject;
  readonly video: VideoAnalysis;
  /** Undefined while the source opens, or without one. */
  readonly file?: VideoFile;
  /** Why the source or the stored frames cannot be read. */
  readonly errorMessage?: string;
  readonly trackStore: TrackStore;
}
