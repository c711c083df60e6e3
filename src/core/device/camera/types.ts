import type { ComponentType, Ref } from "react";

export type CameraAccess = "granted" | "denied" | "unavailable";

/** Captures are temporary files and are never mirrored. */
export interface ViewfinderHandle {
  takePhoto(): Promise<string>;
  /** Records without sound. Resolves after `stopRecording` or `maxDurationSeconds`. */
  recordVideo(maxDurationSeconds: number): Promise<string>;
  stopRecording(): void;
}

export interface ViewfinderProps {
  readonly ref: Ref<ViewfinderHandle>;
  readonly mediaType: "photo" | "video";
  readonly facing: "back" | "front";
  /** `aspectRatio` is the width of the live picture over its height. */
  onReady(aspectRatio: number): void;
  onError(): void;
}

export interface Camera {
  /** Prompts for the permission where the system still allows that. */
  requestAccess(): Promise<CameraAccess>;
  /** Checks the permission without prompting. */
  hasAccess(): Promise<boolean>;
  /** Opens the app's page in the system settings. A browser cannot. */
  readonly openSettings?: () => Promise<void>;
  /** Fills its parent with the uncropped live picture. The camera runs while it is mounted. */
  readonly Viewfinder: ComponentType<ViewfinderProps>;
}
