import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { MessageInput } from "@dfc/rules/inputs/request";
import { isRequestOpen } from "@dfc/rules/request-life";
import { and, desc, eq } from "drizzle-orm";
import type { Context } from "#shared/context";
import {
  isBeforeCursor,
  PAGE_FETCH,
  type Page,
  readNewestFirstCursor,
  toNewestFirstPage,
} from "#shared/paging";
import { found, Refusal } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { asViewer, canSeePerson } from "#shared/visibility";
import { announceRequest, withRequest } from "./life";
import { findRequest } from "./reading";
import { requestMessages } from "./tables";
import type { MessageView } from "./views";

const presentMessage = ({
  id,
  authorId,
  body,
  createdAt,
}: typeof requestMessages.$inferSelect): MessageView => ({
  id,
  authorId,
  body,
  createdAt: createdAt.toISOString(),
});

/** Newest first. */
export const listMessages = async (
  ctx: Context,
  viewer: Viewer,
  requestId: string,
  cursor?: string,
): Promise<Page<MessageView>> => {
  await findRequest(ctx, viewer, requestId);
  const rows = await ctx.db
    .select()
    .from(requestMessages)
    .where(
      and(
        eq(requestMessages.requestId, requestId),
        isBeforeCursor(requestMessages.createdAt, requestMessages.id),
        canSeePerson(requestMessages.authorId),
      ),
    )
    .orderBy(desc(requestMessages.createdAt), desc(requestMessages.id))
    .limit(PAGE_FETCH)
    .execute({ ...readNewestFirstCursor(cursor), ...asViewer(viewer) });
  return toNewestFirstPage(rows, presentMessage);
};

export const sendMessage = async (
  ctx: Context,
  viewer: Viewer,
  requestId: string,
  { id = randomUUID(), body }: MessageInput,
): Promise<MessageView> => {
  await findRequest(ctx, viewer, requestId);
  return withRequest(ctx, requestId, async ({ request }) => {
    const message = { id, requestId, authorId: viewer.id, body };
    const [earlier] = await ctx.db.select().from(requestMessages).where(eq(requestMessages.id, id));
    if (earlier) {
      if (!isDeepStrictEqual(earlier, { ...earlier, ...message }))
        throw new Refusal("id_taken", "id");
      return presentMessage(earlier);
    }
    if (!isRequestOpen(request.status)) throw new Refusal("request_ended");
    await announceRequest(ctx, request, viewer.id, "request_message");
    return presentMessage(
      found(
        await ctx.db
          .insert(requestMessages)
          .values({ ...message, createdAt: ctx.clock.now() })
          .returning(),
      ),
    );
  });
};
