import type { Entitlement } from "../../../core/billing";
import { getSettings, updateSettings } from "../../settings/store/settings-store";
import { hasProAccess, isProTool, type Tool } from "../domain/pro-features";

export async function storeEntitlement({ active, expiresAt }: Entitlement): Promise<void> {
  const proExpiresAt = expiresAt && new Date(expiresAt).toISOString();
  const settings = getSettings();
  if (settings.proActive !== active || settings.proExpiresAt !== proExpiresAt) {
    await updateSettings({ proActive: active, proExpiresAt });
  }
}

export function canUseTool(tool: Tool): boolean {
  return !isProTool(tool) || hasProAccess(getSettings());
}
