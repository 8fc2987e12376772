import type { DeliveryInput, RatingInput } from "@dfc/rules/inputs/delivery";
import type { EventKind } from "@dfc/rules/reputation";
import {
  dueAfterAccepting,
  EVENT_ACTORS,
  isRequestOpen,
  type PersonalEvent,
  type RequestRole,
  statusAfter,
} from "@dfc/rules/request-life";
import { and, eq, gt, isNull, or } from "drizzle-orm";
import { addDesignerFeedback } from "#domains/comments/writing";
import { addToTrack } from "#domains/designers/settings";
import { startPayableClock } from "#domains/ledger/entries";
import { setAttachments } from "#domains/media/attach";
import { mediaItems } from "#domains/media/tables";
import type { Context } from "#shared/context";
import { Refusal } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import {
  announceRequest,
  applyEvent,
  awardDesigner,
  type Deal,
  saveRequest,
  withRequest,
} from "./life";
import { findRequest, getRequest } from "./reading";
import { feedbackImages, type RequestRow } from "./tables";
import type { RequestView } from "./views";

const ROLE_REFUSALS = { designer: "designer_only", requester: "requester_only" } as const;

const actAs = async (
  ctx: Context,
  viewer: Viewer,
  id: string,
  role: RequestRole,
  act: (deal: Deal) => Promise<unknown>,
): Promise<RequestView> => {
  const { request } = await findRequest(ctx, viewer, id);
  if (request[`${role}Id`] !== viewer.id) throw new Refusal(ROLE_REFUSALS[role]);
  await withRequest(ctx, id, act);
  return getRequest(ctx, viewer, id);
};

/** Doing the same thing twice is no error, since the first answer may have been lost. */
const cause = (
  ctx: Context,
  viewer: Viewer,
  id: string,
  event: PersonalEvent,
  columns: (deal: Deal) => Partial<RequestRow> | Promise<Partial<RequestRow>>,
): Promise<RequestView> =>
  actAs(ctx, viewer, id, EVENT_ACTORS[event], async (deal) => {
    const { status, refundReason } = deal.request;
    if (status === event || refundReason === event) return;
    if (!statusAfter(deal.request, event, ctx.clock.now())) {
      if (!isRequestOpen(status)) throw new Refusal("request_ended");
      throw new Refusal(status === "paid" ? "request_not_accepted" : "request_accepted");
    }
    await applyEvent(ctx, deal, event, await columns(deal));
  });

export const acceptRequest = (ctx: Context, viewer: Viewer, id: string): Promise<RequestView> =>
  cause(ctx, viewer, id, "accepted", ({ order }) => ({
    dueAt: dueAfterAccepting(ctx.clock.now(), order.turnaroundDays),
  }));

export const declineRequest = (
  ctx: Context,
  viewer: Viewer,
  id: string,
  declineReason: string,
): Promise<RequestView> => cause(ctx, viewer, id, "declined", () => ({ declineReason }));

export const cancelRequest = (ctx: Context, viewer: Viewer, id: string): Promise<RequestView> =>
  cause(ctx, viewer, id, "cancelled", () => ({}));

/** A photo that the owner removed while the designer was drawing on it may still be used. */
const storeImages = async (
  ctx: Context,
  request: RequestRow,
  images: DeliveryInput["images"],
): Promise<void> => {
  if (images.length === 0) return;
  const photos = await ctx.db
    .select({ id: mediaItems.id })
    .from(mediaItems)
    .where(
      and(
        eq(mediaItems.dilemmaId, request.dilemmaId),
        eq(mediaItems.ownerId, request.requesterId),
        eq(mediaItems.kind, "photo"),
        or(isNull(mediaItems.deletedAt), gt(mediaItems.deletedAt, request.createdAt)),
      ),
    );
  const uploads = images.flatMap(({ mediaId }, index) =>
    photos.some((photo) => photo.id === mediaId)
      ? []
      : { id: mediaId, field: `images.${index}.mediaId` },
  );
  await setAttachments(ctx, request.designerId, { type: "feedback", id: request.id }, uploads);
  await ctx.db
    .insert(feedbackImages)
    .values(images.map((image, sortIndex) => ({ ...image, requestId: request.id, sortIndex })));
};

export const deliverRequest = async (
  ctx: Context,
  viewer: Viewer,
  id: string,
  { body, images }: DeliveryInput,
): Promise<RequestView> => {
  const delivered = await cause(ctx, viewer, id, "delivered", async (deal) => {
    const { dilemmaId, requesterId, designerId, createdAt } = deal.request;
    const deliveredAt = ctx.clock.now();
    if (!deal.order.keepPrivate)
      await addDesignerFeedback(ctx, {
        dilemmaId,
        ownerId: requesterId,
        authorId: designerId,
        requestId: id,
        body,
      });
    await storeImages(ctx, deal.request, images);
    await startPayableClock(ctx, id);
    await awardDesigner(ctx, deal, "delivered");
    await addToTrack(ctx, designerId, {
      deliveredCount: 1,
      turnaroundMs: deliveredAt.getTime() - createdAt.getTime(),
    });
    return { feedbackBody: body, deliveredAt };
  });
  if (delivered.feedback?.body !== body) throw new Refusal("request_ended");
  return delivered;
};

export const rateRequest = (
  ctx: Context,
  viewer: Viewer,
  id: string,
  { rating, review }: RatingInput,
): Promise<RequestView> =>
  actAs(ctx, viewer, id, "requester", async (deal) => {
    const { request } = deal;
    if (request.status !== "delivered") throw new Refusal("not_delivered");
    if (request.rating !== null) throw new Refusal("already_rated");
    await saveRequest(ctx, request, { rating, review, ratedAt: ctx.clock.now() });
    await awardDesigner(ctx, deal, `rated_${rating}` as EventKind);
    await addToTrack(ctx, request.designerId, { ratingCount: 1, ratingSum: rating });
    await announceRequest(ctx, request, viewer.id, "request_rated");
  });
