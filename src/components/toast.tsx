import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { usePalette } from "../theme/palette-provider";
import { RADII, SPACING } from "../theme/tokens";
import { Text } from "./text";

const DURATION_MS = 3500;

/** Clears the tab bar and the action bar. */
const BOTTOM_OFFSET = 100;

const useToastStore = create<{ toast?: { message: string } }>(() => ({}));

/** Briefly confirms an action. Use `Notice` for anything that the user must act on. */
export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const { toast } = useToastStore();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(() => useToastStore.setState({ toast: undefined }), DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    toast && (
      <View
        role="status"
        style={[styles.toast, { backgroundColor: palette.text, bottom: bottom + BOTTOM_OFFSET }]}
      >
        <Text variant="label" centered style={{ color: palette.page }}>
          {toast.message}
        </Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    alignSelf: "center",
    maxWidth: "90%",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
    pointerEvents: "none",
  },
});
