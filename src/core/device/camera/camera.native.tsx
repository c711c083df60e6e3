import { useKeepAwake } from "expo-keep-awake";
import { useImperativeHandle, useMemo, useRef, useSyncExternalStore } from "react";
import { AppState, Platform, StyleSheet } from "react-native";
import { check, openSettings, PERMISSIONS, request } from "react-native-permissions";
import {
  type Recorder,
  useCameraDevice,
  usePhotoOutput,
  useVideoOutput,
  Camera as VisionCamera,
} from "react-native-vision-camera";
import { toFileUri } from "../files/files.native";
import type { Camera, ViewfinderProps } from "./types";

const CAMERA_PERMISSION =
  Platform.OS === "ios" ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

/** Those of the library's default resolutions. */
const PORTRAIT_ASPECT_RATIOS = { photo: 3 / 4, video: 9 / 16 };

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

function Viewfinder({ ref, mediaType, facing, onReady, onError }: ViewfinderProps) {
  const device = useCameraDevice(facing);
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const photoOutput = usePhotoOutput({ containerFormat: "jpeg" });
  const videoOutput = useVideoOutput({ enableAudio: false, fileType: "mp4" });
  const activeOutput = mediaType === "photo" ? photoOutput : videoOutput;
  const outputs = useMemo(() => [activeOutput], [activeOutput]);
  const recorderRef = useRef<Recorder>(undefined);
  // The screen's auto-lock would end a recording.
  useKeepAwake();

  useImperativeHandle(ref, () => ({
    takePhoto: async () => toFileUri((await photoOutput.capturePhotoToFile({}, {})).filePath),
    async recordVideo(maxDuration) {
      const recorder = await videoOutput.createRecorder({ maxDuration });
      recorderRef.current = recorder;
      const filePath = await new Promise<string>((resolve, reject) => {
        recorder.startRecording(resolve, reject).catch(reject);
      });
      return toFileUri(filePath);
    },
    stopRecording() {
      if (recorderRef.current?.isRecording) recorderRef.current.stopRecording().catch(onError);
    },
  }));

  return (
    device && (
      <VisionCamera
        style={StyleSheet.absoluteFill}
        device={device}
        outputs={outputs}
        isActive={appState !== "background"}
        mirrorMode="off"
        orientationSource="interface"
        resizeMode="contain"
        onStarted={() => onReady(PORTRAIT_ASPECT_RATIOS[mediaType])}
        onError={onError}
      />
    )
  );
}

export const camera: Camera = {
  async requestAccess() {
    const status = await request(CAMERA_PERMISSION);
    return status === "granted" || status === "unavailable" ? status : "denied";
  },
  hasAccess: async () => (await check(CAMERA_PERMISSION)) === "granted",
  openSettings: () => openSettings("application"),
  Viewfinder,
};
