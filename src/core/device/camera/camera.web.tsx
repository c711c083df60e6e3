import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { createCanvasContext } from "../pictures/canvas.web";
import type { Camera, ViewfinderProps } from "./types";

const IDEAL_SIZES = {
  photo: { width: 4032, height: 3024 },
  video: { width: 1920, height: 1080 },
};

const VIDEO_STYLE = {
  position: "absolute",
  width: "100%",
  height: "100%",
  objectFit: "contain",
} as const;

function stopStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

async function captureFrame(video: HTMLVideoElement): Promise<string> {
  const context = createCanvasContext({ width: video.videoWidth, height: video.videoHeight });
  context.drawImage(video, 0, 0);
  return URL.createObjectURL(
    await context.canvas.convertToBlob({ type: "image/jpeg", quality: 1 }),
  );
}

function Viewfinder({ ref, mediaType, facing, onReady, onError }: ViewfinderProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(undefined);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const facingMode = facing === "front" ? "user" : "environment";
    const streamRequest = navigator.mediaDevices.getUserMedia({
      video: { ...IDEAL_SIZES[mediaType], facingMode },
    });
    streamRequest.then(
      (stream) => {
        if (videoRef.current) videoRef.current.srcObject = stream;
      },
      () => reportError(),
    );
    return () => void streamRequest.then(stopStream, () => undefined);
  }, [facing, mediaType]);

  useImperativeHandle(ref, () => ({
    takePhoto: () => captureFrame(videoRef.current as HTMLVideoElement),
    recordVideo: (maxDurationSeconds) =>
      new Promise((resolve, reject) => {
        const recorder = new MediaRecorder(videoRef.current?.srcObject as MediaStream);
        const timeoutId = setTimeout(() => recorder.stop(), maxDurationSeconds * 1000);
        recorder.ondataavailable = ({ data }) => {
          clearTimeout(timeoutId);
          resolve(URL.createObjectURL(data));
        };
        recorder.onerror = reject;
        recorder.start();
        recorderRef.current = recorder;
      }),
    stopRecording: () => recorderRef.current?.stop(),
  }));

  return (
    <video
      ref={videoRef}
      style={VIDEO_STYLE}
      autoPlay
      muted
      playsInline
      aria-hidden
      onPlaying={({ currentTarget }) =>
        onReady(currentTarget.videoWidth / currentTarget.videoHeight)
      }
    />
  );
}

export const camera: Camera = {
  async requestAccess() {
    try {
      stopStream(await navigator.mediaDevices.getUserMedia({ video: true }));
      return "granted";
    } catch (error) {
      const { name } = error as DOMException;
      return name === "NotFoundError" || name === "NotReadableError" ? "unavailable" : "denied";
    }
  },
  hasAccess: async () =>
    (await navigator.permissions.query({ name: "camera" })).state === "granted",
  Viewfinder,
};
