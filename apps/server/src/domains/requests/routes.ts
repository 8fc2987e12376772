import { deliveryInput, ratingInput } from "@dfc/rules/inputs/delivery";
import { declineInput, messageInput, orderInput, purchaseInput } from "@dfc/rules/inputs/request";
import * as z from "zod";
import { pageOf, pageQuery } from "#shared/paging";
import { Refusal } from "#shared/refusal";
import { idParams, OK, okView, type Routes } from "#shared/routes";
import {
  acceptRequest,
  cancelRequest,
  declineRequest,
  deliverRequest,
  rateRequest,
} from "./answering";
import { listMessages, sendMessage } from "./messages";
import { createOrder, getBilling } from "./ordering";
import { confirmOrder, payWithCredit } from "./paying";
import { getRequest, listRequests } from "./reading";
import { recordStoreRefunds } from "./refunding";
import { settleRequests } from "./settling";
import { billingView, messageView, orderView, requestSummaryView, requestView } from "./views";

const one = { params: idParams, response: { 200: requestView } };

/** Six images of 100 long strokes each. */
const DELIVERY_LIMIT_BYTES = 4 * 1024 * 1024;

export const orderRoutes: Routes = (api, ctx) => {
  api.get(
    "/me/billing",
    { schema: { operationId: "getBilling", response: { 200: billingView } } },
    ({ viewer }) => settleRequests(ctx, viewer.id).then(() => getBilling(ctx, viewer)),
  );

  api.post(
    "/orders",
    { schema: { operationId: "createOrder", body: orderInput, response: { 200: orderView } } },
    ({ viewer, body }) => createOrder(ctx, viewer, body),
  );

  api.post(
    "/orders/:id/confirm",
    { schema: { operationId: "confirmOrder", body: purchaseInput, ...one } },
    ({ viewer, params, body }) => confirmOrder(ctx, viewer, params.id, body),
  );

  api.post(
    "/orders/:id/use-credit",
    { schema: { operationId: "payWithCredit", ...one } },
    ({ viewer, params }) => payWithCredit(ctx, viewer, params.id),
  );

  api.post(
    "/stores/app-store/notices",
    {
      config: { access: "public" },
      schema: {
        operationId: "receiveAppStoreNotice",
        body: z.object({ signedPayload: z.string() }),
        response: { 200: okView },
      },
    },
    async ({ body }) => {
      const refunded = await ctx.stores.app_store?.readNotice?.(body.signedPayload);
      if (!refunded) throw new Refusal("purchase_invalid");
      await recordStoreRefunds(ctx, "app_store", refunded);
      return OK;
    },
  );
};

export const requestRoutes: Routes = (api, ctx) => {
  api.get(
    "/requests",
    {
      schema: {
        operationId: "listRequests",
        querystring: pageQuery.extend({ role: z.enum(["sent", "received"]).optional() }),
        response: { 200: pageOf(requestSummaryView) },
      },
    },
    ({ viewer, query }) => listRequests(ctx, viewer, query),
  );

  api.get(
    "/requests/:id",
    { schema: { operationId: "getRequest", ...one } },
    ({ viewer, params }) => getRequest(ctx, viewer, params.id),
  );

  api.post(
    "/requests/:id/accept",
    { schema: { operationId: "acceptRequest", ...one } },
    ({ viewer, params }) => acceptRequest(ctx, viewer, params.id),
  );

  api.post(
    "/requests/:id/decline",
    { schema: { operationId: "declineRequest", body: declineInput, ...one } },
    ({ viewer, params, body }) => declineRequest(ctx, viewer, params.id, body.reason),
  );

  api.post(
    "/requests/:id/cancel",
    { schema: { operationId: "cancelRequest", ...one } },
    ({ viewer, params }) => cancelRequest(ctx, viewer, params.id),
  );

  api.post(
    "/requests/:id/deliver",
    {
      bodyLimit: DELIVERY_LIMIT_BYTES,
      schema: { operationId: "deliverRequest", body: deliveryInput, ...one },
    },
    ({ viewer, params, body }) => deliverRequest(ctx, viewer, params.id, body),
  );

  api.put(
    "/requests/:id/rating",
    { schema: { operationId: "rateRequest", body: ratingInput, ...one } },
    ({ viewer, params, body }) => rateRequest(ctx, viewer, params.id, body),
  );

  api.get(
    "/requests/:id/messages",
    {
      schema: {
        operationId: "listMessages",
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(messageView) },
      },
    },
    ({ viewer, params, query }) => listMessages(ctx, viewer, params.id, query.cursor),
  );

  api.post(
    "/requests/:id/messages",
    {
      schema: {
        operationId: "sendMessage",
        params: idParams,
        body: messageInput,
        response: { 200: messageView },
      },
    },
    ({ viewer, params, body }) => sendMessage(ctx, viewer, params.id, body),
  );
};
