import { useCallback, useLayoutEffect, useRef } from "react";

/** Returns a function that never changes identity and calls the latest `callback`. */
export function useStableCallback<Args extends unknown[]>(callback: (...args: Args) => void) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args: Args) => callbackRef.current(...args), []);
}
