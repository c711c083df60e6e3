import { useEffect, useRef, useState } from "react";
import type { Billing, Entitlement, Plan } from "../../../core/billing";
import { useServices } from "../../../core/services";
import { storeEntitlement } from "../store/entitlement";

type StoreStatus = "loadingPlans" | "ready" | "waiting" | "nothingToRestore" | "unavailable";

async function callStore<T>(billing: Billing | undefined, call: (billing: Billing) => Promise<T>) {
  if (!billing) throw new Error("Services.billing is not provided by this entry point.");
  return call(billing);
}

/** Loads the plans and runs the paywall's purchase and restore requests. */
export function useStoreFront(onActivated?: () => void) {
  const { billing } = useServices();
  const [plans, setPlans] = useState<readonly Plan[]>([]);
  const [status, setStatus] = useState<StoreStatus>("loadingPlans");
  const pendingRequestRef = useRef<AbortController>(undefined);

  useEffect(() => () => pendingRequestRef.current?.abort(), []);

  useEffect(() => {
    if (status !== "loadingPlans") return;
    callStore(billing, (store) => store.getPlans()).then(
      (loadedPlans) => {
        setPlans(loadedPlans);
        setStatus(loadedPlans.length > 0 ? "ready" : "unavailable");
      },
      () => setStatus("unavailable"),
    );
  }, [billing, status]);

  async function requestEntitlement(
    call: (billing: Billing) => Promise<Entitlement>,
    inactiveStatus: StoreStatus,
  ) {
    const request = new AbortController();
    pendingRequestRef.current = request;
    setStatus("waiting");
    const entitlement = await callStore(billing, call).catch(() => undefined);
    // A purchase that completes after the user stopped waiting has still been paid for.
    if (entitlement) await storeEntitlement(entitlement);
    if (request.signal.aborted) return;
    if (!entitlement) return setStatus("unavailable");
    setStatus(entitlement.active ? "ready" : inactiveStatus);
    if (entitlement.active) onActivated?.();
  }

  return {
    plans,
    status,
    reloadPlans: () => setStatus("loadingPlans"),
    purchasePlan: (planId: string) =>
      requestEntitlement((store) => store.purchase(planId), "ready"),
    restorePurchases: () => requestEntitlement((store) => store.restore(), "nothingToRestore"),
    cancelRequest() {
      pendingRequestRef.current?.abort();
      setStatus(plans.length > 0 ? "ready" : "loadingPlans");
    },
  };
}
