import { DECISIONS, REPORT_REASONS, REPORT_TARGETS } from "@dfc/rules/inputs/safety";
import * as z from "zod";
import { annotatedImageView } from "#domains/comments/views";
import { mediaView } from "#domains/media/views";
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
      /** The annotated photos of designer feedback. */
      images: z.array(annotatedImageView),
    })
    .nullable(),
  createdAt: isoTime,
});
export type Content = NonNullable<z.output<typeof subjectView>["content"]>;

export const caseView = subjectView
  .extend({ reportCount: z.int(), reasons: z.array(z.enum(REPORT_REASONS)) })
  .meta({ id: "ModerationCase" });
export type CaseView = z.output<typeof caseView>;

export const decisionView = subjectView
  .extend({ id: z.string(), action: z.enum(DECISIONS), moderator: z.string() })
  .meta({ id: "Decision" });
export type DecisionView = z.output<typeof decisionView>;

const postView = z.object({ id: z.string(), isHidden: z.boolean(), createdAt: isoTime });

/** Each list holds the latest few, newest first. */
export const conductView = z
  .object({
    avatar: mediaView.nullable(),
    dilemmas: z.array(
      postView.extend({ title: z.string(), description: z.string(), cover: mediaView.nullable() }),
    ),
    comments: z.array(postView.extend({ body: z.string() })),
    /** On the person, their dilemmas and their comments. */
    decisions: z.array(decisionView),
  })
  .meta({ id: "Conduct" });
export type ConductView = z.output<typeof conductView>;
