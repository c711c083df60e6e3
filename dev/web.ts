import { createPoseDetector } from "../modules/pose-model/pose-detector.web";
import { createDevice } from "../src/core/device/device.web";
import { renderApp } from "../web/render-app";
import { createDevBilling } from "./billing";

async function startDevApp(): Promise<void> {
  const query = new URLSearchParams(location.search);
  // These parameters apply to this launch only, so a reload must not repeat them.
  if (query.has("billing") || query.has("demo")) history.replaceState(null, "", location.pathname);

  const device = createDevice();
  if (query.has("demo")) await (await import("./demo/load-demo")).loadDemo(device);
  renderApp({
    device,
    poseDetector: createPoseDetector(),
    billing: createDevBilling(query.get("billing")),
  });
}

void startDevApp();
