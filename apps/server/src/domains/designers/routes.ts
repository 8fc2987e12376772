import { designerSettingsChanges } from "@dfc/rules/inputs/designer";
import { pageOf, pageQuery } from "#shared/paging";
import type { Routes } from "#shared/routes";
import { listDesigners, listRising } from "./directory";
import { getDesignerSettings, setDesignerSettings } from "./settings";
import { listDesignerFeedback } from "./stream";
import { designerSettingsView, designerView, directoryQuery, feedbackCardView } from "./views";

export const designerRoutes: Routes = (api, ctx) => {
  api.get(
    "/me/designer",
    { schema: { operationId: "getDesignerSettings", response: { 200: designerSettingsView } } },
    ({ viewer }) => getDesignerSettings(ctx, viewer),
  );

  api.put(
    "/me/designer",
    {
      schema: {
        operationId: "setDesignerSettings",
        body: designerSettingsChanges,
        response: { 200: designerSettingsView },
      },
    },
    ({ viewer, body }) => setDesignerSettings(ctx, viewer, body),
  );

  api.get(
    "/designers",
    {
      schema: {
        operationId: "listDesigners",
        querystring: directoryQuery,
        response: { 200: pageOf(designerView) },
      },
    },
    ({ viewer, query }) => listDesigners(ctx, viewer, query),
  );

  api.get(
    "/designers/rising",
    { schema: { operationId: "listRising", response: { 200: pageOf(designerView) } } },
    ({ viewer }) => listRising(ctx, viewer),
  );

  api.get(
    "/feed/designer-feedback",
    {
      schema: {
        operationId: "listDesignerFeedback",
        querystring: pageQuery,
        response: { 200: pageOf(feedbackCardView) },
      },
    },
    ({ viewer, query }) => listDesignerFeedback(ctx, viewer, query.cursor),
  );
};
