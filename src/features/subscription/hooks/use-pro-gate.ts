import { useNavigation } from "@react-navigation/native";
import { useSetting } from "../../settings/store/settings-store";
import { hasProAccess, isProTool, type Tool } from "../domain/pro-features";
import { canUseTool } from "../store/entitlement";

export function useHasPro(): boolean {
  return hasProAccess({
    proActive: useSetting("proActive"),
    proExpiresAt: useSetting("proExpiresAt"),
  });
}

export function useProGate() {
  const navigation = useNavigation();
  const hasPro = useHasPro();
  return {
    isLocked: (tool: Tool) => isProTool(tool) && !hasPro,

    /** Runs `action` now if `tool` is unlocked; otherwise after the user buys Pro on the paywall. */
    runWhenUnlocked(tool: Tool, action: () => void): void {
      if (canUseTool(tool)) return action();
      const unsubscribe = navigation.addListener("focus", () => {
        unsubscribe();
        if (canUseTool(tool)) action();
      });
      navigation.navigate("Paywall");
    },
  };
}
