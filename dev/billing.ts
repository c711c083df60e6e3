import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { BILLING_STATES, createBillingStandIn } from "../test/stand-ins/billing";

/** The stand-in store. It keeps its state across launches, unless `stateName` sets a new one. */
export function createDevBilling(stateName?: string | null) {
  const state = BILLING_STATES.find((name) => name === stateName);
  return createBillingStandIn(createAsyncStorage("aplomb-dev-store"), state);
}
