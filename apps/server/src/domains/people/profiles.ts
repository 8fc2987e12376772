import { randomBytes, randomUUID } from "node:crypto";
import type { ProfileChanges } from "@dfc/rules/inputs/profile";
import { and, eq, sql } from "drizzle-orm";
import { setAttachments } from "#domains/media/attach";
import { violates } from "#lib/database/failures";
import { param, statement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { found, Refusal } from "#shared/refusal";
import { isStaffSubject, type Viewer } from "#shared/viewer";
import { asViewer, canSeePerson } from "#shared/visibility";
import { IS_FOLLOWED, presentPerson, termsColumns } from "./present";
import { designerProfiles, HANDLE_IS_UNIQUE, users } from "./tables";
import type { MeView, ProfileView } from "./views";

/** Stands in until onboarding, and after an account is deleted. */
export const madeUpHandle = (): string => `member_${randomBytes(6).toString("hex")}`;

export const findOrCreateUser = async (ctx: Context, authSubject: string): Promise<Viewer> => {
  const user = found(
    await ctx.db
      .insert(users)
      .values({ id: randomUUID(), authSubject, handle: madeUpHandle(), createdAt: ctx.clock.now() })
      .onConflictDoUpdate({ target: users.authSubject, set: { authSubject } })
      .returning(),
  );
  if (user.hiddenAt) throw new Refusal("account_hidden");
  return { id: user.id, isStaff: isStaffSubject(ctx.settings, authSubject) };
};

const selectProfile = statement((db) =>
  db
    .select({
      user: users,
      designer: termsColumns,
      followerCount: sql<number>`(select count(*)::int from follows where followee_id = users.id and ${canSeePerson(sql`follower_id`)})`,
      followingCount: sql<number>`(select count(*)::int from follows where follower_id = users.id and ${canSeePerson(sql`followee_id`)})`,
      isFollowing: IS_FOLLOWED,
    })
    .from(users)
    .leftJoin(designerProfiles, and(eq(designerProfiles.userId, users.id), users.isDesigner))
    .where(and(eq(users.id, param("id", "uuid")), canSeePerson(users.id))),
);

type ProfileRow = Awaited<ReturnType<typeof selectProfile>>[number];

const presentProfile = ({ user, ...rest }: ProfileRow): ProfileView => ({
  ...presentPerson(user),
  bio: user.bio,
  styles: user.styles,
  createdAt: user.createdAt.toISOString(),
  ...rest,
});

export const getProfile = async (ctx: Context, viewer: Viewer, id: string): Promise<ProfileView> =>
  presentProfile(found(await selectProfile(ctx, { id, ...asViewer(viewer) })));

export const getMe = async (ctx: Context, viewer: Viewer): Promise<MeView> => {
  const row = found(await selectProfile(ctx, { id: viewer.id, ...asViewer(viewer) }));
  return {
    ...presentProfile(row),
    stores: row.user.stores,
    isNew: row.user.onboardedAt === null,
    isStaff: viewer.isStaff,
    cacheStamp: row.user.cacheStamp,
  };
};

const selectVisiblePerson = statement((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, param("id", "uuid")), canSeePerson(users.id))),
);

/** Answers 404 unless the viewer may see this person. */
export const requirePerson = async (ctx: Context, viewer: Viewer, id: string): Promise<void> => {
  found(await selectVisiblePerson(ctx, { id, ...asViewer(viewer) }));
};

/** Choosing a handle for the first time ends onboarding. */
export const updateMe = (ctx: Context, viewer: Viewer, changes: ProfileChanges): Promise<MeView> =>
  ctx.transaction(async () => {
    const { avatarMediaId, handle } = changes;
    if (avatarMediaId !== undefined) {
      const items = avatarMediaId ? [{ id: avatarMediaId, field: "avatarMediaId" }] : [];
      await setAttachments(ctx, viewer.id, { type: "avatar", id: viewer.id }, items);
    }
    await ctx.db
      .update(users)
      .set({
        ...changes,
        onboardedAt: sql`coalesce(onboarded_at, ${handle ? ctx.clock.now() : null})`,
      })
      .where(eq(users.id, viewer.id))
      .catch((error) => {
        throw violates(error, HANDLE_IS_UNIQUE) ? new Refusal("handle_taken", "handle") : error;
      });
    return getMe(ctx, viewer);
  });
