import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { Size } from "../core/model/primitives";

/** Returns a view's size, once known, and the `onLayout` handler that measures it. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size>();
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // In a browser, a screen that is covered by another measures zero.
    if (width > 0) setSize({ width, height });
  }, []);
  return [size, handleLayout] as const;
}
