import type { Billing, Entitlement, Plan } from "../../src/core/billing";
import type { KeyValueStore } from "../../src/core/device/types";

export const BILLING_STATES = ["free", "active", "lapsed", "slow", "failing"] as const;
export type BillingState = (typeof BILLING_STATES)[number];

const PLANS: readonly Plan[] = [
  { id: "pro_yearly", price: "€39.99", period: "year" },
  { id: "pro_monthly", price: "€4.99", period: "month" },
];

const DAY_MS = 24 * 60 * 60 * 1000;
const SLOW_DELAY_MS = 5000;

const addDaysToNow = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString();

/** A store with fixed plans, whose state persists in `store`. */
export function createBillingStandIn(store: KeyValueStore, initialState?: BillingState): Billing {
  const setState = (state: BillingState, remainingDays: number) =>
    store.setMany({ state, expiresAt: addDaysToNow(remainingDays) });
  const initialization =
    initialState && setState(initialState, initialState === "lapsed" ? -1 : 30);

  async function contactStore(): Promise<Entitlement> {
    await initialization;
    const { state, expiresAt } = await store.getMany(["state", "expiresAt"]);
    if (state === "failing") throw new Error("The billing stand-in is in the failing state.");
    if (state === "slow") await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    if (!expiresAt || (state !== "active" && state !== "lapsed")) return { active: false };
    return { active: Date.parse(expiresAt) > Date.now(), expiresAt };
  }

  return {
    async getPlans() {
      await contactStore();
      return PLANS;
    },
    async purchase(planId) {
      await contactStore();
      await setState("active", planId === "pro_yearly" ? 365 : 30);
      return contactStore();
    },
    restore: contactStore,
    getEntitlement: contactStore,
  };
}
