import LockOpen from "lucide-react-native/icons/lock-open";
import { Modal, Platform, StyleSheet } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { Button } from "../../../components/button";
import { Column } from "../../../components/layout";
import { Logo } from "../../../components/logo";
import { Text } from "../../../components/text";
import { usePalette } from "../../../theme/palette-provider";
import { useAppLock } from "../hooks/use-app-lock";

/** Covers the whole app, open dialogs included, while it is locked or in the task switcher. */
export function LockOverlay() {
  const { page } = usePalette();
  const { isLocked, isCovered, requestUnlock } = useAppLock();
  if (!isCovered) return null;

  const coverStyle = [StyleSheet.absoluteFill, { backgroundColor: page }];
  const cover = (
    <Column aria-modal gap="xl" align="center" justify="center" style={coverStyle}>
      <Logo size={96} />
      {isLocked && (
        <>
          <Text role="heading" variant="title">
            Aplomb is locked
          </Text>
          <Button icon={LockOpen} label="Unlock" onPress={requestUnlock} />
        </>
      )}
    </Column>
  );

  // iOS cannot present a second modal over an open dialog.
  if (Platform.OS === "ios") return <FullWindowOverlay>{cover}</FullWindowOverlay>;
  return (
    <Column style={coverStyle}>
      <Modal visible={isLocked} statusBarTranslucent>
        {cover}
      </Modal>
    </Column>
  );
}
