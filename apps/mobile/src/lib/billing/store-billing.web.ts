import type { Billing } from "./billing";

/** A browser has no app store. */
export const openStoreBilling = (_userId: string): Billing | undefined => undefined;
