import { useState } from "react";
import type { VideoAnalysis } from "../../../core/model/video-analysis";
import type { VideoTrack } from "../../../core/model/video-track";
import type { UndoHistory } from "../../editor/domain/canvas-input";
import { applyCorrections, type Correction } from "../domain/corrections";
import type { TrackStore } from "../store/track-store";

/** Corrects `track` with undo. Corrections are replayed, since a copy of every frame is large. */
export function useCorrections(video: VideoAnalysis, track: VideoTrack, trackStore: TrackStore) {
  const [initialTrack] = useState(track);
  const [log, setLog] = useState({ corrections: [] as Correction[], appliedCount: 0 });

  function applyLog(corrections: Correction[], appliedCount: number): void {
    setLog({ corrections, appliedCount });
    const frames = applyCorrections(initialTrack.frames, video, corrections.slice(0, appliedCount));
    trackStore.edit({ ...initialTrack, frames });
  }

  const { corrections, appliedCount } = log;
  const history: UndoHistory = {
    canUndo: appliedCount > 0,
    canRedo: appliedCount < corrections.length,
    undo: () => applyLog(corrections, Math.max(0, appliedCount - 1)),
    redo: () => applyLog(corrections, Math.min(corrections.length, appliedCount + 1)),
  };
  const addCorrection = (correction: Correction) =>
    applyLog([...corrections.slice(0, appliedCount), correction], appliedCount + 1);
  return { addCorrection, history };
}
