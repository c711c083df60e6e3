export interface Plan {
  readonly id: string;
  /** Localised by the store, such as "€4.99". */
  readonly price: string;
  readonly period: "month" | "year";
}

export interface Entitlement {
  readonly active: boolean;
  /** An ISO 8601 timestamp. */
  readonly expiresAt?: string;
}

/** An app store's subscription billing. Calls reject when the store is unreachable or refuses. */
export interface Billing {
  getPlans(): Promise<readonly Plan[]>;
  /** Resolves with the unchanged entitlement when the user cancels in the store. */
  purchase(planId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
