import { useEffect, useState } from "react";
import { useFileUri } from "../../../components/use-file-uri";
import type { VideoFile } from "../../../core/device/video/types";
import { useServices } from "../../../core/services";
import { getErrorMessage } from "../../../core/text/user-facing-error";

interface OpenedVideo {
  readonly file?: VideoFile;
  readonly errorMessage?: string;
}

/** Keeps the video at `path` in `Device.files` open while the component is mounted. */
export function useVideoFile(path: string | undefined): OpenedVideo {
  const { videoCodec } = useServices().device;
  const uri = useFileUri(path);
  const [opened, setOpened] = useState<OpenedVideo & { uri: string }>();

  useEffect(() => {
    if (!uri) return;
    const opening = videoCodec.open(uri).then(
      (file): OpenedVideo => ({ file }),
      (error): OpenedVideo => ({
        errorMessage: getErrorMessage(error, "The video file cannot be opened."),
      }),
    );
    void opening.then((result) => setOpened({ ...result, uri }));
    return () => void opening.then(({ file }) => file?.close());
  }, [videoCodec, uri]);

  return opened && opened.uri === uri ? opened : {};
}
