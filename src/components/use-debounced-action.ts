import { useEffect, useState } from "react";
import { AppState } from "react-native";

const DELAY_MS = 400;

export interface DebouncedAction {
  /** Runs `action` after a short delay, in place of any action that is still pending. */
  schedule(action: () => void): void;
  /** Runs the pending action now. */
  flush(): void;
}

function createDebouncedAction(): DebouncedAction {
  let pendingAction: (() => void) | undefined;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function flush() {
    clearTimeout(timeoutId);
    const action = pendingAction;
    pendingAction = undefined;
    action?.();
  }

  function schedule(action: () => void) {
    clearTimeout(timeoutId);
    pendingAction = action;
    timeoutId = setTimeout(flush, DELAY_MS);
  }

  return { schedule, flush };
}

/** Defers a write while the user types. It also runs on unmount and when the app is left. */
export function useDebouncedAction(): DebouncedAction {
  const [debouncedAction] = useState(createDebouncedAction);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", debouncedAction.flush);
    return () => {
      subscription.remove();
      debouncedAction.flush();
    };
  }, [debouncedAction]);
  return debouncedAction;
}
