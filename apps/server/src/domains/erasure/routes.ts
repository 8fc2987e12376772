import { OK, okView, type Routes } from "#shared/routes";
import { deleteAccount } from "./accounts";

export const erasureRoutes: Routes = (api, ctx) => {
  api.delete(
    "/me",
    { schema: { operationId: "deleteAccount", response: { 200: okView } } },
    ({ viewer }) => deleteAccount(ctx, viewer).then(() => OK),
  );
};
