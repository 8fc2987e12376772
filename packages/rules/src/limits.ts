const MEGABYTE = 1024 * 1024;

/** Lengths are in code points, after `cleanText`. */
export const TEXT_LIMITS = {
  handle: { min: 3, max: 20 },
  bio: { min: 0, max: 300 },
  title: { min: 5, max: 100 },
  description: { min: 0, max: 2000 },
  brief: { min: 0, max: 200 },
  caption: { min: 0, max: 100 },
  pollQuestion: { min: 0, max: 100 },
  pollOption: { min: 1, max: 60 },
  comment: { min: 1, max: 1000 },
  update: { min: 0, max: 1000 },
  requestNote: { min: 0, max: 500 },
  declineReason: { min: 0, max: 500 },
  message: { min: 1, max: 1000 },
  feedback: { min: 1, max: 5000 },
  pinNote: { min: 0, max: 300 },
  review: { min: 0, max: 500 },
  payoutContact: { min: 0, max: 200 },
  storeTransactionId: { min: 1, max: 500 },
  storeToken: { min: 1, max: 30_000 },
  search: { min: 0, max: 100 },
} as const;

export const COUNT_LIMITS = {
  interestStyles: { min: 0, max: 5 },
  interestStores: { min: 0, max: 10 },
  dilemmaStyles: { min: 1, max: 3 },
  dilemmaStores: { min: 0, max: 5 },
  dilemmaMedia: { min: 0, max: 10 },
  updateMedia: { min: 0, max: 10 },
  pollOptions: { min: 2, max: 4 },
  pollDays: { min: 1, max: 7 },
  turnaroundDays: { min: 1, max: 7 },
  feedbackImages: { min: 0, max: 6 },
  annotations: { min: 0, max: 100 },
  strokePoints: { min: 2, max: 200 },
  rating: { min: 1, max: 5 },
} as const;

export const MEDIA_LIMITS = {
  photoBytes: 20 * MEGABYTE,
  photoPixels: 100_000_000,
  videoBytes: 200 * MEGABYTE,
  videoSeconds: 60,
  /** A recording stopped at the limit may run this much over. */
  videoGraceSeconds: 0.5,
} as const;

/** For one person. A day is any 24 hours. */
export const UPLOAD_QUOTA = { filesPerDay: 300, bytesPerDay: 4096 * MEGABYTE, atOnce: 20 } as const;

export const PAGE_SIZE = 20;

export type Range = { readonly min: number; readonly max: number };
