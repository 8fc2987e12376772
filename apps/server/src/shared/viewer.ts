import type { Settings } from "./settings";

/** Who is asking. */
export type Viewer = { id: string; isStaff: boolean };

export const LOCAL_MODERATOR = "local:moderator";

export const isStaffSubject = (settings: Settings, subject: string | null): boolean =>
  subject !== null &&
  (settings.MODERATOR_SUBJECTS.includes(subject) ||
    (settings.MODE === "local" && subject === LOCAL_MODERATOR));
