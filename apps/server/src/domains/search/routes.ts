import { roomId, storeId, styleId, text } from "@dfc/rules/inputs/fields";
import { TEXT_LIMITS } from "@dfc/rules/limits";
import * as z from "zod";
import { dilemmaCardView } from "#domains/dilemmas/views";
import { personView } from "#domains/people/views";
import { pageOf, pageQuery } from "#shared/paging";
import type { Routes } from "#shared/routes";
import { searchDilemmas, searchPeople } from "./finding";

/** `?style=` with no value is no filter. */
const filter = <Choice extends z.ZodType>(
  choice: Choice,
): z.ZodOptional<z.ZodPreprocess<z.ZodOptional<Choice>>> =>
  z.preprocess((value) => value || undefined, choice.optional()).optional();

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
};
