import * as z from "zod";
import { dateTimeSchema, filePathSchema, idSchema, modeSchema } from "./primitives";
import { stepSchema, testTypeSchema } from "./step";

const sessionChoiceSchema = stepSchema.pick({ motionKeys: true, sides: true }).extend({
  testType: testTypeSchema,
  mode: modeSchema,
  surveyId: idSchema.optional(),
  protocolId: idSchema.optional(),
});
export type SessionChoice = z.infer<typeof sessionChoiceSchema>;

export const settingsSchema = z.object({
  theme: z.literal([1, 2, 3, 4]),
  units: z.enum(["metric", "imperial"]),
  logoUri: filePathSchema.optional(),
  bannerUri: filePathSchema.optional(),
  contactText: z.string(),
  disclaimerAccepted: z.boolean(),
  proActive: z.boolean(),
  proExpiresAt: dateTimeSchema.optional(),
  lastSessionChoice: sessionChoiceSchema.optional(),
  cameraFacing: z.enum(["back", "front"]),
  selfTimerSeconds: z.int().nonnegative(),
  guideOffered: z.boolean(),
  starterProtocolsAdded: z.boolean(),
  appLockEnabled: z.boolean(),
  lastBackupAt: dateTimeSchema.optional(),
});
export type Settings = z.infer<typeof settingsSchema>;
export type UnitSystem = Settings["units"];
export type ThemeId = Settings["theme"];

export const DEFAULT_SETTINGS: Settings = {
  theme: 1,
  units: "metric",
  contactText: "",
  disclaimerAccepted: false,
  proActive: false,
  cameraFacing: "back",
  selfTimerSeconds: 0,
  guideOffered: false,
  starterProtocolsAdded: false,
  appLockEnabled: false,
};

export function listSettingsFiles(settings: Pick<Settings, "logoUri" | "bannerUri">): string[] {
  return [settings.logoUri, settings.bannerUri].filter((path) => path !== undefined);
}
