import { text } from "@dfc/rules/inputs/fields";
import * as z from "zod";
import { findOrCreateUser, getMe } from "#domains/people/profiles";
import { meView } from "#domains/people/views";
import { createIdTokenVerifier } from "#lib/identity";
import { OK, okView, type Routes } from "#shared/routes";
import { issueNonce, subjectOf } from "./credentials";
import { bearerTokenOf, endSession, startSession } from "./sessions";

const CREDENTIAL_LENGTH = { min: 1, max: 16_384 };

export const authRoutes: Routes = (api, ctx) => {
  const { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: clientId } = ctx.settings;
  const verify = issuer && clientId ? createIdTokenVerifier({ issuer, clientId }) : undefined;

  api.post(
    "/auth/nonce",
    {
      config: { access: "public" },
      schema: { operationId: "createNonce", response: { 200: z.object({ nonce: z.string() }) } },
    },
    async () => ({ nonce: await issueNonce(ctx) }),
  );

  api.post(
    "/auth/signin",
    {
      config: { access: "public" },
      schema: {
        operationId: "signIn",
        body: z.object({ credential: text(CREDENTIAL_LENGTH) }),
        response: { 200: z.object({ token: z.string(), isNew: z.boolean(), user: meView }) },
      },
    },
    async ({ body }) => {
      const viewer = await findOrCreateUser(ctx, await subjectOf(ctx, body.credential, verify));
      const user = await getMe(ctx, viewer);
      return { token: await startSession(ctx, viewer.id), isNew: user.isNew, user };
    },
  );

  api.post(
    "/auth/signout",
    { schema: { operationId: "signOut", response: { 200: okView } } },
    async ({ viewer, headers }) => {
      await endSession(ctx, viewer, bearerTokenOf(headers));
      return OK;
    },
  );
};
