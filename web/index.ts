import { createPoseDetector } from "../modules/pose-model/pose-detector.web";
import { createDevice } from "../src/core/device/device.web";
import { renderApp } from "./render-app";

renderApp({ device: createDevice(), poseDetector: createPoseDetector() });

// Without this, a browser may evict the app's data when the disk runs low.
void navigator.storage.persist();

window.addEventListener("load", () => void navigator.serviceWorker.register("/service-worker.js"));
