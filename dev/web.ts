import { createPoseDetector } from "../modules/pose-model/pose-detector.web";
import { createDevice } from "../src/core/device/device.web";
import { renderApp } from "../web/render-app";
import { createDevBilling } from "./billing";

const query = new URLSearchParams(location.search);

// The query applies to this launch only, so a reload must not repeat it.
if (query.has("billing")) history.replaceState(null, "", location.pathname);

renderApp({
  device: createDevice(),
  poseDetector: createPoseDetector(),
  billing: createDevBilling(query.get("billing")),
});
