import { createElement } from "react";
import { AppRegistry } from "react-native";
import { App } from "../src/app";
import type { Services } from "../src/core/services";

export function renderApp(services: Services): void {
  AppRegistry.registerComponent("main", () => () => createElement(App, { services }));
  AppRegistry.runApplication("main", { rootTag: document.getElementById("root") });
}
