import { and, eq, type SQL, sql } from "drizzle-orm";
import { param, statement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { found, Refusal } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { asViewer, canSeeDilemma } from "#shared/visibility";
import { type DilemmaRow, dilemmas } from "./tables";

/** Whether the `dilemmas` row in scope may show its media at addresses that are not signed. */
export const IS_OPEN_TO_ALL: SQL<boolean> = sql`(dilemmas.visibility = 'public'
  and dilemmas.published_at is not null and dilemmas.hidden_at is null)`;

/** Staff can open what a hidden person posted, so their addresses are always signed. */
export const audienceOf = (dilemma: { isOpenToAll: boolean }, viewer: Viewer): Viewer | "public" =>
  dilemma.isOpenToAll && !viewer.isStaff ? "public" : viewer;

const selectForUpdate = statement((db) =>
  db
    .select()
    .from(dilemmas)
    .where(and(eq(dilemmas.id, param("id", "uuid")), canSeeDilemma()))
    .for("no key update"),
);

/** The viewer's own dilemma, locked until the transaction ends. */
export const lockOwnDilemma = async (
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<DilemmaRow> => {
  const dilemma = found(await selectForUpdate(ctx, { id, ...asViewer(viewer) }));
  if (dilemma.ownerId !== viewer.id) throw new Refusal("not_owner");
  return dilemma;
};
