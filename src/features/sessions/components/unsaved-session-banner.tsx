import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../../components/button";
import { Notice } from "../../../components/notice";
import { useAsyncAction } from "../../../components/use-async-action";
import { usePalette } from "../../../theme/palette-provider";
import { flushAllSessions, useHasFailedSave } from "../store/session-store";

/** Shows under every screen while an assessment exists only in memory. */
export function UnsavedSessionBanner() {
  const { mildTint } = usePalette();
  const { bottom } = useSafeAreaInsets();
  const retry = useAsyncAction(flushAllSessions);
  if (!useHasFailedSave()) return null;
  return (
    <View style={{ backgroundColor: mildTint, paddingBottom: bottom }}>
      <Notice
        kind="warning"
        message="Not saved: this device may be full. Your work is kept while Aplomb stays open. Free some space, then retry."
      >
        <Button compact label="Retry saving" loading={retry.isRunning} onPress={retry.run} />
      </Notice>
    </View>
  );
}
