import { and, desc, eq, inArray } from "drizzle-orm";
import { notify } from "#domains/notifications/notify";
import { param, statement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { isBeforeCursor, PAGE_FETCH } from "#shared/paging";
import { Refusal } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { canSeePerson } from "#shared/visibility";
import { type ListAbout, listAbout } from "./list-about";
import { personColumns, presentPerson } from "./present";
import { requirePerson } from "./profiles";
import { follows, users } from "./tables";
import type { PersonView } from "./views";

/** Makes changes that concern these people take turns. Take it before any other lock. */
export const lockPeople = async (ctx: Context, ids: string[]): Promise<void> => {
  await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, ids))
    .orderBy(users.id)
    .for("no key update");
};

export const follow = (ctx: Context, viewer: Viewer, followeeId: string): Promise<void> =>
  ctx.transaction(async () => {
    if (followeeId === viewer.id) throw new Refusal("not_yourself");
    await lockPeople(ctx, [viewer.id, followeeId]);
    await requirePerson(ctx, viewer, followeeId);
    await ctx.db
      .insert(follows)
      .values({ followerId: viewer.id, followeeId, createdAt: ctx.clock.now() })
      .onConflictDoNothing();
    await notify(ctx, [followeeId], {
      type: "follow",
      targetId: viewer.id,
      actorId: viewer.id,
      groupKey: `follow ${viewer.id}`,
    });
  });

export const endFollow = async (
  ctx: Context,
  followerId: string,
  followeeId: string,
): Promise<void> => {
  await ctx.db
    .delete(follows)
    .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)));
};

type Side = typeof follows.followerId | typeof follows.followeeId;

const followList = (known: Side, listed: Side): ListAbout<PersonView> =>
  listAbout(
    statement((db) =>
      db
        .select({ ...personColumns, createdAt: follows.createdAt })
        .from(follows)
        .innerJoin(users, eq(users.id, listed))
        .where(
          and(
            eq(known, param("id", "uuid")),
            isBeforeCursor(follows.createdAt, listed),
            canSeePerson(listed),
          ),
        )
        .orderBy(desc(follows.createdAt), desc(listed))
        .limit(PAGE_FETCH),
    ),
    ({ createdAt: _since, ...person }) => presentPerson(person),
  );

export const listFollowers = followList(follows.followeeId, follows.followerId);
export const listFollowing = followList(follows.followerId, follows.followeeId);
