import { createPoseDetector } from "../modules/pose-model/pose-detector.web";
import { createDevice } from "../src/core/device/device.web";
import { renderApp } from "../web/render-app";
import { createDevBilling } from "./billing";

async function startDevApp(): Promise<void> {
  const query = new URLSearchParams(location.search);

  // These parameters apply to this launch only, so a reload must not repeat them.
  const url = new URL(location.href);
  url.searchParams.delete("billing");
  url.searchParams.delete("demo");
  history.replaceState(history.state, "", url);

  const device = createDevice();
  if (query.has("demo")) await (await import("./demo/load-demo")).loadDemo(device);
  renderApp({
    device,
    poseDetector: createPoseDetector(),
    billing: createDevBilling(query.get("billing")),
  });
}

void startDevApp();
