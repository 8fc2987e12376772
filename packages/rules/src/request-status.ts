export const REQUEST_STATUSES = [
  "paid",
  "accepted",
  "declined",
  "delivered",
  "expired",
  "refunded",
] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const OPEN_REQUEST_STATUSES = ["paid", "accepted"] as const satisfies RequestStatus[];
