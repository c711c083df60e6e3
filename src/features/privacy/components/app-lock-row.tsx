import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { ChoiceRow } from "../../../components/list-row";
import { showToast } from "../../../components/toast";
import type { AppLock } from "../../../core/device/app-lock/types";
import { updateSettings, useSetting } from "../../settings/store/settings-store";

export function AppLockRow({ appLock }: { readonly appLock: AppLock }) {
  const isEnabled = useSetting("appLockEnabled");

  async function toggleLock() {
    const outcome = await appLock.authenticate(`Turn the app lock ${isEnabled ? "off" : "on"}`);
    if (outcome === "notEnrolled" && !isEnabled) {
      showToast("Set up a passcode or fingerprint on this device first.");
    } else if (outcome !== "refused") {
      await updateSettings({ appLockEnabled: !isEnabled });
    }
  }

  return (
    <ChoiceRow
      role="switch"
      icon={LockKeyhole}
      title="App lock"
      subtitle="Ask for your face, fingerprint or passcode"
      checked={isEnabled}
      onPress={toggleLock}
    />
  );
}
