import type { Mode } from "../../../core/model/primitives";
import type { Settings } from "../../../core/model/settings";
import type { TestType } from "../../../core/model/step";

/** Anything that the subscription could gate. */
export type Tool = Mode | TestType | "branding";

interface ProFeature {
  readonly tools: readonly Tool[];
  readonly name: string;
  readonly benefit: string;
}

/** The only list of what needs Pro. Every other tool is free. */
export const PRO_FEATURES: readonly ProFeature[] = [
  { tools: ["auto"], name: "Auto-position", benefit: "Landmarks placed for you, offline" },
  { tools: ["green"], name: "Green markers", benefit: "Stickers found and labelled for you" },
  { tools: ["video"], name: "Video analysis", benefit: "Angles through a whole movement" },
  {
    tools: ["goniometer", "survey"],
    name: "Goniometer and surveys",
    benefit: "Any angle, and your own sets of them",
  },
  { tools: ["trunk_indices"], name: "Trunk indices", benefit: "ATSI and POTSI, term by term" },
  { tools: ["protocol"], name: "Protocols", benefit: "Your own examinations and conclusions" },
  {
    tools: ["branding"],
    name: "Report branding",
    benefit: "Your logo, banner and contact details",
  },
];

export function isProTool(tool: Tool): boolean {
  return PRO_FEATURES.some((feature) => feature.tools.includes(tool));
}

/** Without a store connection, Pro lasts until `proExpiresAt`. */
export function hasProAccess(
  { proActive, proExpiresAt }: Pick<Settings, "proActive" | "proExpiresAt">,
  nowMs = Date.now(),
): boolean {
  return proActive && (proExpiresAt === undefined || Date.parse(proExpiresAt) > nowMs);
}
