import type { Settings } from "./settings";

/** Who is asking. */
export type Viewer = { id: string; isStaff: boolean };

const LOCAL_MODERATOR = "local:moderator";

export const staffSubjects = ({ MODE, MODERATOR_SUBJECTS }: Settings): string[] =>
  MODE === "local" ? [...MODERATOR_SUBJECTS, LOCAL_MODERATOR] : MODERATOR_SUBJECTS;

export const isStaffSubject = (settings: Settings, subject: string | null): boolean =>
  subject !== null && staffSubjects(settings).includes(subject);
