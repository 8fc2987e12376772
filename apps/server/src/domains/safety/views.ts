import { DECISIONS, REPORT_REASONS, REPORT_TARGETS } from "@dfc/rules/inputs/safety";
import * as z from "zod";
import { isoTime } from "#shared/routes";

const subjectView = z.object({
  targetType: z.enum(REPORT_TARGETS),
  targetId: z.string(),
  /** Null once it has been deleted. */
  content: z
    .object({
      handle: z.string(),
      text: z.string(),
      dilemmaId: z.string().nullable(),
      isHidden: z.boolean(),
    })
    .nullable(),
  createdAt: isoTime,
});
export type Content = z.output<typeof subjectView>["content"];

export const caseView = subjectView
  .extend({ reportCount: z.int(), reasons: z.array(z.enum(REPORT_REASONS)) })
  .meta({ id: "ModerationCase" });
export type CaseView = z.output<typeof caseView>;

export const decisionView = subjectView
  .extend({ id: z.string(), action: z.enum(DECISIONS), moderator: z.string() })
  .meta({ id: "Decision" });
export type DecisionView = z.output<typeof decisionView>;
