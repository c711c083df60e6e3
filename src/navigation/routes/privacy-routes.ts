import { type Routes } from "./define-route";

export type PrivacyParamList = {
  Backup: undefined;
  Restore: undefined;
  Legal: undefined;
  Credits: undefined;
};

export const PRIVACY_ROUTES: Partial<Routes<PrivacyParamList>> = {};
