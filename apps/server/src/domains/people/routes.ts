import { profileChanges } from "@dfc/rules/inputs/profile";
import { pageOf, pageQuery } from "#shared/paging";
import { idParams, OK, okView, type Routes } from "#shared/routes";
import { endFollow, follow, listFollowers, listFollowing } from "./follows";
import { getMe, getProfile, updateMe } from "./profiles";
import { meView, personView, profileView } from "./views";

const profileSchema = { params: idParams, response: { 200: profileView } };
const peopleSchema = {
  params: idParams,
  querystring: pageQuery,
  response: { 200: pageOf(personView) },
};

export const peopleRoutes: Routes = (api, ctx) => {
  api.get("/me", { schema: { operationId: "getMe", response: { 200: meView } } }, ({ viewer }) =>
    getMe(ctx, viewer),
  );

  api.patch(
    "/me",
    { schema: { operationId: "updateMe", body: profileChanges, response: { 200: meView } } },
    ({ viewer, body }) => updateMe(ctx, viewer, body),
  );

  api.get(
    "/users/:id",
    { schema: { operationId: "getProfile", ...profileSchema } },
    ({ viewer, params }) => getProfile(ctx, viewer, params.id),
  );

  api.put(
    "/users/:id/follow",
    { schema: { operationId: "follow", ...profileSchema } },
    async ({ viewer, params }) => {
      await follow(ctx, viewer, params.id);
      return getProfile(ctx, viewer, params.id);
    },
  );

  api.delete(
    "/users/:id/follow",
    { schema: { operationId: "unfollow", ...profileSchema } },
    async ({ viewer, params }) => {
      await endFollow(ctx, viewer.id, params.id);
      return getProfile(ctx, viewer, params.id);
    },
  );

  api.get(
    "/users/:id/followers",
    { schema: { operationId: "listFollowers", ...peopleSchema } },
    ({ viewer, params, query }) => listFollowers(ctx, viewer, params.id, query.cursor),
  );

  api.get(
    "/users/:id/following",
    { schema: { operationId: "listFollowing", ...peopleSchema } },
    ({ viewer, params, query }) => listFollowing(ctx, viewer, params.id, query.cursor),
  );

  api.delete(
    "/me/followers/:id",
    { schema: { operationId: "removeFollower", params: idParams, response: { 200: okView } } },
    async ({ viewer, params }) => {
      await endFollow(ctx, params.id, viewer.id);
      return OK;
    },
  );
};
