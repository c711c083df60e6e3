import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { Button } from "../../../components/button";
import { ConfirmDialog } from "../../../components/confirm-dialog";
import { useServices } from "../../../core/services";
import { closeSessions } from "../../sessions/store/session-store";
import { loadSettings } from "../../settings/store/settings-store";

export function EraseButton() {
  const { storage } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);

  async function eraseEverything() {
    await storage.eraseAll();
    closeSessions(() => true);
    await loadSettings(storage);
  }

  return (
    <>
      <Button
        variant="danger"
        icon={Trash}
        label="Erase everything"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Erase everything?"
          message="Every person, assessment, photo, video, survey, protocol and setting is deleted from this device. Only a backup can bring them back."
          confirmLabel="Erase for good"
          onConfirm={eraseEverything}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
