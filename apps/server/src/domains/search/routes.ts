import { roomId, storeId, styleId, text } from "@dfc/rules/inputs/fields";
import { TEXT_LIMITS } from "@dfc/rules/limits";
import { dilemmaCardView } from "#domains/dilemmas/views";
import { personView } from "#domains/people/views";
import { pageOf, pageQuery } from "#shared/paging";
import { filter, type Routes } from "#shared/routes";
import { searchDilemmas, searchPeople } from "./finding";
import { suggestionView, suggestPeople } from "./suggesting";

const keywordQuery = pageQuery.extend({ q: text(TEXT_LIMITS.search).optional() });
const dilemmaQuery = keywordQuery.extend({
  style: filter(styleId),
  store: filter(storeId),
  room: filter(roomId),
});

export const searchRoutes: Routes = (api, ctx) => {
  api.get(
    "/search/dilemmas",
    {
      schema: {
        operationId: "searchDilemmas",
        querystring: dilemmaQuery,
        response: { 200: pageOf(dilemmaCardView) },
      },
    },
    ({ viewer, query }) => searchDilemmas(ctx, viewer, query),
  );

  api.get(
    "/search/people",
    {
      schema: {
        operationId: "searchPeople",
        querystring: keywordQuery,
        response: { 200: pageOf(personView) },
      },
    },
    ({ viewer, query }) => searchPeople(ctx, viewer, query),
  );

  api.get(
    "/search/suggested-people",
    { schema: { operationId: "suggestPeople", response: { 200: pageOf(suggestionView) } } },
    ({ viewer }) => suggestPeople(ctx, viewer),
  );
};
