import type { ReactNode } from "react";
import type { Tool } from "../domain/pro-features";
import { useProGate } from "../hooks/use-pro-gate";
import { Paywall } from "./paywall";

/** Wraps a whole screen. Shows the paywall in its place for as long as `tool` is locked. */
export function ProGate({ tool, children }: { readonly tool: Tool; readonly children: ReactNode }) {
  return useProGate().isLocked(tool) ? <Paywall /> : children;
}
