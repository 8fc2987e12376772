import { HOUR_MS } from "@dfc/rules/time";
import { ME, person } from "./people";

const inHours = (from, hours) => new Date(from + hours * HOUR_MS).toISOString();

/** A request that `ME` has just paid for. */
export const request = (changes = {}, now = Date.now()) => ({
  id: "request",
  role: "requester",
  status: "paid",
  dilemmaId: "sofa",
  requesterId: ME.id,
  designerId: "id-of-studio",
  other: person("studio", { isDesigner: true }),
  title: "Which sofa?",
  cover: null,
  note: "",
  keepPrivate: false,
  turnaroundDays: 3,
  priceTierId: "tier_2",
  amountMinor: 999,
  currency: "USD",
  earningMinor: null,
  storeTransactionId: "transaction",
  createdAt: inHours(now, 0),
  deadline: inHours(now, 48),
  dueAt: inHours(now, 48 + 72),
  refund: null,
  calledOffAt: null,
  declineReason: "",
  feedback: null,
  ...changes,
});
