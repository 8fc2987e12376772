import { addMs } from "@dfc/rules/time";
import { lte } from "drizzle-orm";
import type { Job } from "#shared/job";
import { SESSION_LIFE_MS } from "./sessions";
import { nonces, sessions } from "./tables";

export const authJobs: Job[] = [
  {
    name: "forget expired sign-ins",
    schedule: "17 * * * *",
    run: async ({ db, clock }) => {
      await db.delete(nonces).where(lte(nonces.expiresAt, clock.now()));
      await db
        .delete(sessions)
        .where(lte(sessions.lastUsedAt, addMs(clock.now(), -SESSION_LIFE_MS)));
    },
  },
];
