import { and, desc, eq, inArray, isNull, sql } from "drizzle-orm";
import { comments } from "#domains/comments/tables";
import { dilemmas } from "#domains/dilemmas/tables";
import { type MediaFacts, mediaFactsOf, presentMedia } from "#domains/media/present";
import { users } from "#domains/people/tables";
import { isoText } from "#lib/database/batched";
import type { Context } from "#shared/context";
import { found } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { asViewer, canSeeDilemma } from "#shared/visibility";
import { listDecisions } from "./cases";
import { decisions } from "./tables";
import type { ConductView } from "./views";

const RECENT = { dilemmas: 6, comments: 20 } as const;

/** Public words stay readable here though their author is hidden, or has blocked the moderator. */
const IS_READABLE = sql`(${canSeeDilemma()} or (dilemmas.visibility = 'public'
  and dilemmas.published_at is not null and dilemmas.deleted_at is null))`;

/** What a moderator needs to judge a person. It opens no draft, and nothing unreported that is for followers. */
export const getConduct = async (
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<ConductView> => {
  const { avatar } = found(
    await ctx.db
      .select({ avatar: mediaFactsOf(sql`users.avatar_media_id`) })
      .from(users)
      .where(and(eq(users.id, id), isNull(users.deletedAt))),
  );
  const posted = await ctx.db
    .select({
      id: dilemmas.id,
      title: dilemmas.title,
      description: dilemmas.description,
      cover: sql<MediaFacts | null>`case when ${canSeeDilemma()} then ${mediaFactsOf(sql`dilemmas.cover_media_id`)} end`,
      isHidden: sql<boolean>`dilemmas.hidden_at is not null`,
      createdAt: isoText(sql`dilemmas.created_at`),
    })
    .from(dilemmas)
    .where(and(eq(dilemmas.ownerId, id), IS_READABLE))
    .orderBy(desc(dilemmas.publishedAt))
    .limit(RECENT.dilemmas)
    .execute({ ...asViewer(viewer), now: ctx.clock.now() });
  const said = await ctx.db
    .select({
      id: comments.id,
      body: comments.body,
      isHidden: sql<boolean>`comments.hidden_at is not null`,
      createdAt: isoText(sql`comments.created_at`),
    })
    .from(comments)
    .innerJoin(dilemmas, eq(dilemmas.id, comments.dilemmaId))
    .where(and(eq(comments.authorId, id), isNull(comments.deletedAt), IS_READABLE))
    .orderBy(desc(comments.seq))
    .limit(RECENT.comments)
    .execute({ ...asViewer(viewer), now: ctx.clock.now() });
  const isAboutThem = inArray(
    decisions.targetId,
    sql`(select ${id}::uuid union all select id from dilemmas where owner_id = ${id}
      union all select id from comments where author_id = ${id})`,
  );

  return {
    avatar: avatar && presentMedia(ctx, avatar, viewer),
    dilemmas: posted.map(({ cover, ...row }) => ({
      ...row,
      cover: cover && presentMedia(ctx, cover, viewer),
    })),
    comments: said,
    decisions: (await listDecisions(ctx, viewer, undefined, isAboutThem)).items,
  };
};
