import type { SessionChoice } from "../../../core/model/settings";
import { getSettings } from "../../settings/store/settings-store";
import { canUseTool } from "../../subscription/store/entitlement";

const DEFAULT_CHOICE: SessionChoice = { testType: "view_analysis", mode: "auto" };

/** The last test and mode, with a free one in place of any that is locked. */
export function getLastSessionChoice(): SessionChoice {
  const lastChoice = getSettings().lastSessionChoice;
  const choice = lastChoice && canUseTool(lastChoice.testType) ? lastChoice : DEFAULT_CHOICE;
  return canUseTool(choice.mode) ? choice : { ...choice, mode: "manual" };
}
