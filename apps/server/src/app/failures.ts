import type { RefusalCode } from "@dfc/rules/errors";
import { FIELD_FAULTS, faultOf } from "@dfc/rules/field-faults";
import type { FastifyError, FastifySchemaCompiler } from "fastify";
import * as z from "zod";
import { isDatabaseOutage } from "#lib/database/failures";
import { MediaFault } from "#lib/media/fault";
import { StorageOutage } from "#lib/storage/storage";
import { Refusal } from "#shared/refusal";

z.config({
  customError: (issue) => {
    const { kind, count } = faultOf(issue);
    return FIELD_FAULTS[kind].replace("{{count}}", String(count));
  },
});

const REPORTED_FIELD_LIMIT = 20;

/** A malformed id names nothing, so it is a 404. A POST with no body is one with no fields. */
export const validateInput: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input) => {
    const { data, error } = schema.safeParse(input ?? {});
    if (!error) return { value: data };
    if (httpPart === "params") return { error: new Refusal("not_found") };
    const fields = error.issues
      .slice(0, REPORTED_FIELD_LIMIT)
      .reverse()
      .map((issue) => [issue.path.join(".") || "body", issue.message]);
    return { error: new Refusal("invalid_input", Object.fromEntries(fields)) };
  };

const codeOf = (error: FastifyError): RefusalCode => {
  if (error instanceof MediaFault) return error.code;
  if (error instanceof StorageOutage) return "unavailable";
  if (error.code === "FST_ERR_CTP_INVALID_JSON_BODY") return "invalid_json";
  if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") return "body_too_large";
  if (error.statusCode && error.statusCode < 500) return "bad_request";
  return isDatabaseOutage(error) ? "unavailable" : "internal";
};

export const toRefusal = (error: FastifyError): Refusal =>
  error instanceof Refusal ? error : new Refusal(codeOf(error));
