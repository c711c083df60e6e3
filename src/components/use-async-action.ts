import { useState } from "react";
import { getErrorMessage } from "../core/text/user-facing-error";

/** Tracks whether `action` is running and turns its failure into a message for the user. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
  fallbackMessage?: string,
) {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function run(...args: Args): Promise<void> {
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await action(...args);
    } catch (error) {
      setErrorMessage(getErrorMessage(error, fallbackMessage));
    }
    setIsRunning(false);
  }

  return { run, isRunning, errorMessage };
}
