import { registerRootComponent } from "expo";
import { createElement } from "react";
import { createPoseDetector } from "../modules/pose-model/pose-detector.native";
import { App } from "../src/app";
import { createDevice } from "../src/core/device/device.native";
import { createDevBilling } from "./billing";

const services = {
  device: createDevice(),
  poseDetector: createPoseDetector(),
  billing: createDevBilling(),
};

registerRootComponent(() => createElement(App, { services }));
