import { useEffect, useState } from "react";
import { useServices } from "../core/services";

/** Resolves a path in `Device.files` to a URI. Undefined while loading, or without the file. */
export function useFileUri(path: string | undefined): string | undefined {
  const { files } = useServices().device;
  const [resolved, setResolved] = useState<{ path: string; uri: string }>();

  useEffect(() => {
    if (!path) return;
    let isCurrent = true;
    files.getUri(path).then(
      (uri) => isCurrent && setResolved({ path, uri }),
      () => isCurrent && setResolved(undefined),
    );
    return () => {
      isCurrent = false;
    };
  }, [files, path]);

  return resolved?.path === path ? resolved?.uri : undefined;
}
