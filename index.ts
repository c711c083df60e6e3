import { registerRootComponent } from "expo";
import { createElement } from "react";
import { createPoseDetector } from "./modules/pose-model/pose-detector.native";
import { App } from "./src/app";
import { createDevice } from "./src/core/device/device.native";
import type { Services } from "./src/core/services";

// A publisher adds their store's `billing` here.
const services: Services = { device: createDevice(), poseDetector: createPoseDetector() };

registerRootComponent(() => createElement(App, { services }));
