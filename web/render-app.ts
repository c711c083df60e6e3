import { createElement } from "react";
import { AppRegistry } from "react-native";
import { App } from "../src/app";
import type { Services } from "../src/core/services";

/** react-native-web lets the space bar press only buttons. */
function pressChoiceOnSpace(event: KeyboardEvent): void {
  const target = event.target as HTMLElement;
  if (event.key !== " " || !/^(radio|checkbox|switch|tab)$/.test(target.role ?? "")) return;
  event.preventDefault();
  target.click();
}

export function renderApp(services: Services): void {
  document.addEventListener("keydown", pressChoiceOnSpace);
  AppRegistry.registerComponent("main", () => () => createElement(App, { services }));
  AppRegistry.runApplication("main", { rootTag: document.getElementById("root") });
}
