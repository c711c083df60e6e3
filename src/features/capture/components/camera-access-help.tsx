import CameraOff from "lucide-react-native/icons/camera-off";
import { useState } from "react";
import { ScrollView } from "react-native";
import { Button } from "../../../components/button";
import { Dialog } from "../../../components/dialog";
import { EmptyState } from "../../../components/empty-state";
import { Text } from "../../../components/text";
import { useServices } from "../../../core/services";

const BROWSER_STEPS = [
  "Tap the icon at the start of the address bar.",
  "Open the site settings and set Camera to Allow.",
  "Come back here and tap Try again.",
];

interface CameraAccessHelpProps {
  readonly access: "denied" | "unavailable";
  onRetry(): void;
}

/** Takes the place of the viewfinder when the camera cannot be used. */
export function CameraAccessHelp({ access, onRetry }: CameraAccessHelpProps) {
  const { openSettings } = useServices().device.camera;
  const [showsSteps, setShowsSteps] = useState(false);
  const retryButton = <Button variant="secondary" label="Try again" onPress={onRetry} />;

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: "center" }}>
      {access === "denied" ? (
        <EmptyState
          icon={CameraOff}
          title="Camera access is off"
          message="Aplomb needs the camera to photograph posture. Pictures stay on this device. You can also import from your gallery."
        >
          <Button
            variant="secondary"
            label="Open settings"
            onPress={openSettings ?? (() => setShowsSteps(true))}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon={CameraOff}
          title="No camera available"
          message="This device has no camera, or another app is using it. You can still import from your gallery."
        >
          {retryButton}
        </EmptyState>
      )}
      {showsSteps && (
        <Dialog title="Allow the camera" actions={retryButton} onClose={() => setShowsSteps(false)}>
          {BROWSER_STEPS.map((step, index) => (
            <Text key={step}>
              {index + 1}. {step}
            </Text>
          ))}
        </Dialog>
      )}
    </ScrollView>
  );
}
