import { faultOf } from "@dfc/rules/field-faults";
import * as z from "zod";
import { i18n } from "./i18n";

z.config({
  // The web build's content security policy forbids the `eval` that zod would otherwise try.
  jitless: true,
  customError: (issue) => {
    const { kind, count } = faultOf(issue);
    return i18n.t(`errors.fields.${kind}`, { count });
  },
});
