import type { ComponentType } from "react";
import { createLazyComponent } from "../../components/lazy-component";

/** A screen receives its route's params as props. */
export interface Route<Params> {
  /** The browser path, with `:name` for each param that is not in the query string. */
  readonly path: string;
  readonly Screen: ComponentType<Params>;
}

export type Routes<ParamList> = {
  readonly [Name in keyof ParamList]: Route<
    [ParamList[Name]] extends [undefined] ? object : NonNullable<ParamList[Name]>
  >;
};

/** Defines a route whose code loads when it is first opened. */
export function defineRoute<Params extends object>(
  path: string,
  loadScreen: () => Promise<ComponentType<Params>>,
): Route<Params> {
  return { path, Screen: createLazyComponent(loadScreen) };
}
