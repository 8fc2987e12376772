import { designerShareOf } from "@dfc/rules/money";
import { and, eq, type SQL, sql } from "drizzle-orm";
import * as z from "zod";
import { type ImageFacts, imageFactsWhere, presentImages } from "#domains/comments/images";
import { dilemmas } from "#domains/dilemmas/tables";
import { mediaFactsOf, presentMedia } from "#domains/media/present";
import { personColumns, presentPerson } from "#domains/people/present";
import { users } from "#domains/people/tables";
import { param, statement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { LAST_ID, mapPage, PAGE_FETCH, type Page, readCursor, toPage } from "#shared/paging";
import { found } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { asViewer, canSeeDilemma, canSeePerson, VIEWER } from "#shared/visibility";
import { settleRequests } from "./settling";
import { feedbackRequests, orders, purchases } from "./tables";
import type { RequestSummaryView, RequestView } from "./views";

const IS_PARTY = sql`(feedback_requests.requester_id = ${VIEWER.id}
  or (feedback_requests.designer_id = ${VIEWER.id} and feedback_requests.has_stood))`;
const OTHER_ID = sql`case when feedback_requests.requester_id = ${VIEWER.id} then feedback_requests.designer_id else feedback_requests.requester_id end`;

/** Open requests by what is due next, then ended ones, newest first. */
const PLACE = sql<number>`(1000 * coalesce(extract(epoch from deadline), 1e11 - extract(epoch from feedback_requests.created_at)))::float8`;

const requestsWhere = (condition: SQL, images: SQL<ImageFacts[] | null>) =>
  statement((db) =>
    db
      .select({
        request: feedbackRequests,
        order: orders,
        purchase: purchases,
        other: personColumns,
        title: dilemmas.title,
        cover: mediaFactsOf(sql`dilemmas.cover_media_id`),
        images,
        place: PLACE,
      })
      .from(feedbackRequests)
      .innerJoin(orders, eq(orders.id, feedbackRequests.orderId))
      .innerJoin(purchases, eq(purchases.id, feedbackRequests.purchaseId))
      .leftJoin(users, and(eq(users.id, OTHER_ID), canSeePerson(users.id)))
      .leftJoin(dilemmas, and(eq(dilemmas.id, feedbackRequests.dilemmaId), canSeeDilemma()))
      .where(and(IS_PARTY, condition))
      .orderBy(PLACE, feedbackRequests.id)
      .limit(PAGE_FETCH),
  );

const selectOne = requestsWhere(
  eq(feedbackRequests.id, param("id", "uuid")),
  imageFactsWhere(sql`image.request_id = feedback_requests.id`),
);

const selectPage = requestsWhere(
  sql`(feedback_requests.requester_id = ${VIEWER.id}) = any(${param("isSent", "boolean[]")})
    and (${PLACE}, feedback_requests.id) > (${param("place", "float8")}, ${param("afterId", "uuid")})`,
  sql`null`,
);

type Row = Awaited<ReturnType<typeof selectOne>>[number];

/** What the other person wrote goes out of sight when they do. A delivery alone stays. */
const wordsOf = (authorId: string, text: string, viewer: Viewer, other: Row["other"]): string =>
  authorId === viewer.id || other ? text : "";

const summarise = (
  ctx: Context,
  viewer: Viewer,
  { request, order, purchase, other, title, cover }: Row,
): RequestSummaryView => {
  const isRequester = request.requesterId === viewer.id;
  const { id, status, dilemmaId, requesterId, designerId, refundState, refundReason } = request;
  return {
    id,
    status,
    dilemmaId,
    requesterId,
    designerId,
    declineReason: wordsOf(designerId, request.declineReason, viewer, other),
    role: isRequester ? "requester" : "designer",
    other: other && presentPerson(other),
    title: title ?? (isRequester ? order.dilemmaTitle : null),
    cover: cover && presentMedia(ctx, cover, viewer),
    note: wordsOf(requesterId, order.note, viewer, other),
    keepPrivate: order.keepPrivate,
    turnaroundDays: order.turnaroundDays,
    priceTierId: order.priceTierId,
    amountMinor: purchase.amountMinor,
    currency: purchase.currency,
    earningMinor: isRequester ? null : designerShareOf(purchase.grossMinor),
    storeTransactionId: isRequester ? purchase.storeTransactionId : null,
    createdAt: request.createdAt.toISOString(),
    dueAt: request.dueAt.toISOString(),
    deadline: request.deadline?.toISOString() ?? null,
    refund: refundState && refundReason && { state: refundState, reason: refundReason },
    calledOffAt: request.calledOffAt?.toISOString() ?? null,
  };
};

/** A 404 for anyone but the two. */
export const findRequest = async (ctx: Context, viewer: Viewer, id: string): Promise<Row> =>
  found(await selectOne(ctx, { id, ...asViewer(viewer) }));

export const getRequest = async (
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<RequestView> => {
  await settleRequests(ctx, viewer.id);
  const row = await findRequest(ctx, viewer, id);
  const { feedbackBody, deliveredAt, rating, review, requesterId } = row.request;
  // The photos are of the requester's home, so the designer has them only with the dilemma.
  const hasPhotos = requesterId === viewer.id || row.title !== null;
  return {
    ...summarise(ctx, viewer, row),
    feedback: deliveredAt && {
      body: feedbackBody ?? "",
      images: presentImages(ctx, viewer, hasPhotos ? row.images : null),
      deliveredAt: deliveredAt.toISOString(),
      rating,
      review: wordsOf(requesterId, review, viewer, row.other),
    },
  };
};

const placeKey = z.tuple([z.number(), z.guid()]);

export const listRequests = async (
  ctx: Context,
  viewer: Viewer,
  { role, cursor }: { role?: "sent" | "received"; cursor?: string },
): Promise<Page<RequestSummaryView>> => {
  const [place, afterId] = readCursor(cursor, placeKey, [0, LAST_ID]);
  await settleRequests(ctx, viewer.id);
  const rows = await selectPage(ctx, {
    isSent: role ? [role === "sent"] : [true, false],
    place,
    afterId,
    ...asViewer(viewer),
  });
  return mapPage(
    toPage(rows, (row) => [row.place, row.request.id]),
    (row) => summarise(ctx, viewer, row),
  );
};
