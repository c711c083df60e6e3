import { useWindowDimensions } from "react-native";
import { useIsWide } from "../../../theme/use-is-wide";

/** Below this window height, the controls shrink to leave the photo about half of the screen. */
const COMPACT_HEIGHT = 720;

export function useEditorLayout() {
  const { width, height } = useWindowDimensions();
  const isWide = useIsWide() || width > height;
  const isCompact = height < COMPACT_HEIGHT;
  /** Fixed, so that the photo never resizes when the panel's text changes. */
  const panelHeight = isCompact ? 88 : 104;
  return { isWide, isCompact, panelHeight };
}
