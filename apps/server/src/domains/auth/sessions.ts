import { randomBytes } from "node:crypto";
import type { IncomingHttpHeaders } from "node:http";
import { DAY_MS, HOUR_MS } from "@dfc/rules/time";
import { eq, sql } from "drizzle-orm";
import { batchedStatement } from "#lib/database/batched";
import { NOW, param } from "#lib/database/statements";

import { digestOf } from "#lib/digest";
import type { Context } from "#shared/context";
import { Refusal } from "#shared/refusal";
import { isStaffSubject, type Viewer } from "#shared/viewer";
import { sessions } from "./tables";

export const SESSION_LIFE_MS = 90 * DAY_MS;
/** Use is recorded this coarsely, so that a read does not cost a write. */
const USE_PRECISION_MS = HOUR_MS;

export const bearerTokenOf = (headers: IncomingHttpHeaders): string =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? "")?.[1] ?? "";

export const startSession = async (ctx: Context, userId: string): Promise<string> => {
  const token = randomBytes(32).toString("base64url");
  await ctx.db
    .insert(sessions)
    .values({ id: digestOf(token), userId, lastUsedAt: ctx.clock.now() });
  return token;
};

const selectSession = batchedStatement<{ userId: string; subject: string; idleMs: number }>(sql`
  select user_id as "userId", auth_subject as subject,
    1000 * extract(epoch from ${NOW} - last_used_at) as "idleMs"
  from sessions join users on users.id = sessions.user_id
  where sessions.id = ${param("id", "text")} and hidden_at is null and deleted_at is null`);

export const authenticate = async (ctx: Context, token: string): Promise<Viewer> => {
  const id = digestOf(token);
  const [session] = token ? await selectSession(ctx, { id }) : [];
  if (!session || session.idleMs >= SESSION_LIFE_MS) throw new Refusal("signed_out");
  if (session.idleMs >= USE_PRECISION_MS) {
    await ctx.db.update(sessions).set({ lastUsedAt: ctx.clock.now() }).where(eq(sessions.id, id));
  }
  return { id: session.userId, isStaff: isStaffSubject(ctx.settings, session.subject) };
};

export const endSession = async (ctx: Context, viewer: Viewer, token: string): Promise<void> => {
  const sessionId = digestOf(token);
  await ctx.db.delete(sessions).where(eq(sessions.id, sessionId));
  ctx.signals.send({ kind: "signed_out", userId: viewer.id, sessionId });
};

export const endAllSessions = async (ctx: Context, userId: string): Promise<void> => {
  await ctx.db.delete(sessions).where(eq(sessions.userId, userId));
  ctx.signals.send({ kind: "signed_out", userId });
};
