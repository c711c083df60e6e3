import { useEffect, useRef, useState } from "react";
import type { VideoFile } from "../../../core/device/video/types";
import { useServices } from "../../../core/services";
import { createLatestQueue } from "../domain/latest-queue";

interface Still {
  readonly uri: string;
  readonly timeMs: number;
}

/** Returns the last frame decoded, which lags behind `timeMs` while the user scrubs. */
export function useStill(file: VideoFile | undefined, timeMs: number): Still | undefined {
  const { discardTemporaryFile } = useServices().device;
  const [still, setStill] = useState<Still>();
  const requestStill = useRef<(timeMs: number) => Promise<void>>(undefined);

  useEffect(() => {
    if (!file) return;
    // The previous still is kept too, because the image view may still be loading it.
    const uris: string[] = [];
    let keptCount = 2;
    const discardOldStills = () =>
      Promise.all(uris.splice(0, uris.length - keptCount).map(discardTemporaryFile));

    requestStill.current = createLatestQueue(async (requestedMs: number) => {
      const uri = await file.extractStill(requestedMs);
      uris.push(uri);
      setStill({ uri, timeMs: requestedMs });
      await discardOldStills();
    });
    return () => {
      keptCount = 0;
      void discardOldStills();
    };
  }, [file, discardTemporaryFile]);

  // The last still stays in view when a frame cannot be decoded, as at the end of a truncated file.
  useEffect(() => void requestStill.current?.(timeMs).catch(() => undefined), [file, timeMs]);

  return still;
}
