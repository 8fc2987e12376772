import type { StyleId } from "@dfc/rules/catalog";
import { styleId } from "@dfc/rules/inputs/fields";
import { PAGE_SIZE } from "@dfc/rules/limits";
import { sql } from "drizzle-orm";
import * as z from "zod";
import { IS_FOLLOWED, PERSON_FACTS, type PersonRow, presentPerson } from "#domains/people/present";
import { personView } from "#domains/people/views";
import { rawStatement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import type { Page } from "#shared/paging";
import type { Viewer } from "#shared/viewer";
import { asViewer, canDiscoverDilemma, VIEWER } from "#shared/visibility";

const RECENT_DILEMMAS = 200;

/** `styles` are those of the dilemma that they are suggested for. */
export const suggestionView = personView
  .extend({ styles: z.array(styleId), isFollowing: z.boolean() })
  .meta({ id: "SuggestedPerson" });

const selectPosters = rawStatement<{ person: PersonRow; styles: StyleId[] }>(sql`
  with recent as (
    select owner_id, styles, published_at, styles && (select styles from users where id = ${VIEWER.id}) as is_wanted
    from dilemmas where ${canDiscoverDilemma()} order by published_at desc limit ${sql.raw(String(RECENT_DILEMMAS))}),
  post as (select distinct on (owner_id) * from recent order by owner_id, is_wanted desc, published_at desc)
  select ${PERSON_FACTS} as person, post.styles from post join users on users.id = post.owner_id
  where users.id <> ${VIEWER.id} and not ${IS_FOLLOWED}
  order by is_wanted desc, published_at desc limit ${sql.raw(String(PAGE_SIZE))}`);

/** People to follow: those who have posted in public lately, first those who did in the viewer's styles. */
export const suggestPeople = async (
  ctx: Context,
  viewer: Viewer,
): Promise<Page<z.output<typeof suggestionView>>> => ({
  items: (await selectPosters(ctx, asViewer(viewer))).map(({ person, styles }) => ({
    ...presentPerson(person),
    styles,
    isFollowing: false,
  })),
  nextCursor: null,
});
