import { defineRoute, type Routes } from "./define-route";

export type PrivacyParamList = {
  Backup: undefined;
  Restore: undefined;
  Legal: undefined;
  Credits: undefined;
};

export const PRIVACY_ROUTES: Routes<PrivacyParamList> = {
  Backup: defineRoute(
    "settings/backup",
    async () => (await import("../../features/backup/screens/backup-screen")).BackupScreen,
  ),
  Restore: defineRoute(
    "settings/restore",
    async () => (await import("../../features/backup/screens/restore-screen")).RestoreScreen,
  ),
  Legal: defineRoute(
    "settings/legal",
    async () => (await import("../../features/privacy/screens/legal-screen")).LegalScreen,
  ),
  Credits: defineRoute(
    "settings/credits",
    async () => (await import("../../features/privacy/screens/credits-screen")).CreditsScreen,
  ),
};
