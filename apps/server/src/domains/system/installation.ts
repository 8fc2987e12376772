import { randomBytes } from "node:crypto";
import { eq } from "drizzle-orm";
import type { Db } from "#lib/database/database";
import { StartUpError } from "#lib/start-up-error";
import type { Context } from "#shared/context";
import type { Settings } from "#shared/settings";
import { installation } from "./tables";

/** Local mode lets anyone be anyone, so a database stays with the mode that made it. */
export const claimInstallation = async (
  db: Db,
  mode: Settings["MODE"],
): Promise<{ signingKey: string; clockLeadMs: number }> => {
  const fresh = { mode, signingKey: randomBytes(32).toString("base64url"), clockLeadMs: "0" };
  await db
    .insert(installation)
    .values(Object.entries(fresh).map(([name, value]) => ({ name, value })))
    .onConflictDoNothing();
  const rows = await db.select().from(installation);
  const stored = Object.fromEntries(rows.map((row) => [row.name, row.value])) as typeof fresh;
  if (stored.mode !== mode) {
    throw new StartUpError(
      `This database was made in ${stored.mode} mode, and can't be opened in ${mode} mode. ` +
        "Use another DATA_DIR or DATABASE_URL.",
    );
  }
  return { signingKey: stored.signingKey, clockLeadMs: Number(stored.clockLeadMs) };
};

export const advanceClock = async ({ db, clock }: Context, ms: number): Promise<void> => {
  clock.setLead(clock.lead() + ms);
  await db
    .update(installation)
    .set({ value: String(clock.lead()) })
    .where(eq(installation.name, "clockLeadMs"));
};
