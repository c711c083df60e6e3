import { useEffect, useRef, useState } from "react";
import { roundTo } from "../../../core/measure/geometry";
import { getErrorMessage } from "../../../core/text/user-facing-error";

export interface TaskControl {
  /** Takes a fraction from 0 to 1. */
  onProgress(progress: number): void;
  readonly signal: AbortSignal;
}

/** Runs one long task at a time. Unmounting cancels it. */
export function useCancellableTask(failureMessage: string) {
  /** Undefined while no task runs. */
  const [progress, setProgress] = useState<number>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function run(task: (control: TaskControl) => Promise<void>): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setErrorMessage(undefined);
    setProgress(0);
    try {
      await task({ signal, onProgress: (fraction) => setProgress(roundTo(fraction, 2)) });
    } catch (error) {
      if (!signal.aborted) setErrorMessage(getErrorMessage(error, failureMessage));
    } finally {
      setProgress(undefined);
    }
  }

  return { run, cancel: () => controllerRef.current?.abort(), progress, errorMessage };
}
