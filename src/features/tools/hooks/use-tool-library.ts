import type { Protocol } from "../../../core/model/protocol";
import type { Survey } from "../../../core/model/survey";
import type { Storage } from "../../../core/storage/storage";
import { useStoredData } from "../../../core/storage/use-stored-data";

/** The user's own tests, each list ordered by name. */
export interface ToolLibrary {
  readonly surveys: readonly Survey[];
  readonly protocols: readonly Protocol[];
}

async function readToolLibrary(storage: Storage): Promise<ToolLibrary> {
  const [surveys, protocols] = await Promise.all([
    storage.surveys.list(),
    storage.protocols.list(),
  ]);
  return { surveys, protocols };
}

export function useToolLibrary() {
  return useStoredData(readToolLibrary);
}
