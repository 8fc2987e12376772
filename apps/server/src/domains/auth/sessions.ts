import { randomBytes } from "node:crypto";
import type { IncomingHttpHeaders } from "node:http";
import { addMs, DAY_MS, HOUR_MS } from "@dfc/rules/time";
import { and, eq, isNull } from "drizzle-orm";
import { users } from "#domains/people/tables";
import { batched } from "#lib/database/batched";
import { isAnyOf, statement } from "#lib/database/statements";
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

const selectSessions = statement((db) =>
  db
    .select({
      id: sessions.id,
      userId: users.id,
      subject: users.authSubject,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(isAnyOf(sessions.id, "ids", "text"), isNull(users.hiddenAt), isNull(users.deletedAt)),
    ),
);

const findSession = batched(selectSessions);

export const authenticate = async (ctx: Context, token: string): Promise<Viewer> => {
  const id = digestOf(token);
  const now = ctx.clock.now();
  const session = token ? await findSession(ctx, id) : undefined;
  if (!session || addMs(session.lastUsedAt, SESSION_LIFE_MS) <= now)
    throw new Refusal("signed_out");
  if (addMs(session.lastUsedAt, USE_PRECISION_MS) <= now) {
    await ctx.db.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, id));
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
