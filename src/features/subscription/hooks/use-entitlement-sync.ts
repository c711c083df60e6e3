import { useEffect } from "react";
import { AppState } from "react-native";
import { useServices } from "../../../core/services";
import { storeEntitlement } from "../store/entitlement";

/** Asks the store for the entitlement at launch and whenever the app returns to the foreground. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  useEffect(() => {
    // An absent or unreachable store leaves the stored entitlement as it is.
    const syncEntitlement = () => billing?.getEntitlement().then(storeEntitlement, () => undefined);
    void syncEntitlement();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void syncEntitlement();
    });
    return () => subscription.remove();
  }, [billing]);
}
