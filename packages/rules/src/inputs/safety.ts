import * as z from "zod";
import { uuid } from "./fields";

export const REPORT_TARGETS = ["dilemma", "comment", "user"] as const;
export const REPORT_REASONS = ["spam", "abuse", "other"] as const;
export const DECISIONS = ["hide", "restore", "dismiss"] as const;

/** This many people's reports hide a comment until a moderator decides. */
export const REPORTS_TO_HIDE = 3;

const target = z.object({ targetType: z.enum(REPORT_TARGETS), targetId: uuid });
export type ReportTarget = z.output<typeof target>;

export const reportInput = target.extend({ reason: z.enum(REPORT_REASONS) });
export type ReportInput = z.output<typeof reportInput>;

export const decisionInput = target.extend({ action: z.enum(DECISIONS) });
export type DecisionInput = z.output<typeof decisionInput>;
