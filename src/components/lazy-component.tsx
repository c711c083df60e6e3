import { type ComponentType, type ReactNode, useEffect, useState } from "react";
import { LoadingScreen } from "./fallback-screens";

interface LoadResult<Props> {
  readonly Component?: ComponentType<Props>;
  readonly error?: unknown;
}

/**
 * Loads a component's code when it is first rendered. Unlike `React.lazy`, it does not hold the
 * fallback for 300 ms, and it tries again after a failure.
 */
export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
  fallback: ReactNode = <LoadingScreen />,
): ComponentType<Props> {
  let cachedResult: LoadResult<Props> = {};

  async function loadResult(): Promise<LoadResult<Props>> {
    if (!cachedResult.Component) cachedResult = { Component: await loadComponent() };
    return cachedResult;
  }

  return function LazyComponent(props: Props) {
    const [{ Component, error }, setResult] = useState(cachedResult);
    useEffect(() => {
      loadResult().then(setResult, (cause: unknown) => setResult({ error: cause }));
    }, []);
    if (error) throw error;
    return Component ? <Component {...props} /> : fallback;
  };
}
