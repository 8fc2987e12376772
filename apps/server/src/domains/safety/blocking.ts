import { and, desc, eq, inArray, isNull, type SQL, sql } from "drizzle-orm";
import { endFollow, lockPeople } from "#domains/people/follows";
import { personColumns, presentPerson } from "#domains/people/present";
import { requirePerson } from "#domains/people/profiles";
import { blocks, users } from "#domains/people/tables";
import type { PersonView } from "#domains/people/views";
import { settleRequests } from "#domains/requests/settling";
import type { Context } from "#shared/context";
import {
  isBeforeCursor,
  PAGE_FETCH,
  type Page,
  readNewestFirstCursor,
  toNewestFirstPage,
} from "#shared/paging";
import { Refusal } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";

const isBlockOf = (viewer: Viewer, id: string): SQL | undefined =>
  and(eq(blocks.blockerId, viewer.id), eq(blocks.blockedId, id));

export const block = async (ctx: Context, viewer: Viewer, id: string): Promise<void> => {
  if (id === viewer.id) throw new Refusal("not_yourself");
  await ctx.transaction(async () => {
    await lockPeople(ctx, [viewer.id, id]);
    if (await ctx.db.$count(blocks, isBlockOf(viewer, id))) return;
    await requirePerson(ctx, viewer, id);
    await ctx.db
      .insert(blocks)
      .values({ blockerId: viewer.id, blockedId: id, createdAt: ctx.clock.now() });
    await endFollow(ctx, viewer.id, id);
    await endFollow(ctx, id, viewer.id);
    // What either has cached of the other must go, also on a device that is offline now.
    await ctx.db
      .update(users)
      .set({ cacheStamp: sql`gen_random_uuid()` })
      .where(inArray(users.id, [viewer.id, id]));
    for (const userId of [viewer.id, id])
      ctx.signals.send({ kind: "person", userId, event: { type: "resync" } });
  });
  await settleRequests(ctx, viewer.id);
};

export const unblock = async (ctx: Context, viewer: Viewer, id: string): Promise<void> => {
  await ctx.db.delete(blocks).where(isBlockOf(viewer, id));
};

export const listBlocked = async (
  ctx: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<PersonView>> => {
  const rows = await ctx.db
    .select({ ...personColumns, createdAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(
      and(
        eq(blocks.blockerId, viewer.id),
        isNull(users.hiddenAt),
        isBeforeCursor(blocks.createdAt, users.id),
      ),
    )
    .orderBy(desc(blocks.createdAt), desc(users.id))
    .limit(PAGE_FETCH)
    .execute(readNewestFirstCursor(cursor));
  return toNewestFirstPage(rows, ({ createdAt: _since, ...person }) => ({
    ...presentPerson(person),
    avatarUrl: null,
  }));
};
