import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Column, LAYOUT } from "../../../components/layout";
import { Spinner } from "../../../components/spinner";
import { Text } from "../../../components/text";
import { useLayoutSize } from "../../../components/use-layout-size";
import type { ViewfinderHandle, ViewfinderProps } from "../../../core/device/camera/types";
import { useServices } from "../../../core/services";
import { usePalette } from "../../../theme/palette-provider";
import { RADII } from "../../../theme/tokens";
import { useSetting } from "../../settings/store/settings-store";
import { useCameraAccess } from "../hooks/use-camera-access";
import { CameraAccessHelp } from "./camera-access-help";

interface CameraFrameProps {
  readonly viewfinderRef: Ref<ViewfinderHandle>;
  readonly mediaType: ViewfinderProps["mediaType"];
  /** Shown large while it is above zero. */
  readonly countdownSeconds: number;
  onReadyChange(isReady: boolean): void;
  /** Guides, drawn over the live picture. */
  readonly children?: ReactNode;
}

/** The live camera with its permission handling. It runs only while its screen has focus. */
export function CameraFrame(props: CameraFrameProps) {
  const { viewfinderRef, mediaType, countdownSeconds, onReadyChange, children } = props;
  const { Viewfinder } = useServices().device.camera;
  const { card, page } = usePalette();
  const { access, requestAgain, reportFailure } = useCameraAccess();
  const facing = useSetting("cameraFacing");
  const isFocused = useIsFocused();
  const [frameSize, handleLayout] = useLayoutSize();
  const [aspectRatio, setAspectRatio] = useState<number>();
  const pictureHeight = frameSize && aspectRatio && frameSize.width / aspectRatio;

  function handleReady(pictureAspectRatio: number) {
    setAspectRatio(pictureAspectRatio);
    onReadyChange(true);
  }

  function handleError() {
    onReadyChange(false);
    reportFailure();
  }

  return (
    <View onLayout={handleLayout} style={[styles.frame, { backgroundColor: card }]}>
      {access === "requesting" && <Spinner label="Starting the camera" />}
      {(access === "denied" || access === "unavailable") && (
        <CameraAccessHelp access={access} onRetry={requestAgain} />
      )}
      {access === "granted" && isFocused && (
        <>
          <Viewfinder
            ref={viewfinderRef}
            mediaType={mediaType}
            facing={facing}
            onReady={handleReady}
            onError={handleError}
          />
          <Column fill style={{ maxHeight: pictureHeight }}>
            {children}
          </Column>
        </>
      )}
      {countdownSeconds > 0 && (
        <Column
          role="timer"
          aria-live="assertive"
          align="center"
          justify="center"
          style={LAYOUT.overlay}
        >
          <Text
            variant="value"
            centered
            allowFontScaling={false}
            style={[styles.countdown, { backgroundColor: page }]}
          >
            {countdownSeconds}
          </Text>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: "center", overflow: "hidden", borderRadius: RADII.sheet },
  countdown: {
    width: 160,
    fontSize: 96,
    lineHeight: 160,
    borderRadius: 80,
    overflow: "hidden",
    opacity: 0.85,
  },
});
