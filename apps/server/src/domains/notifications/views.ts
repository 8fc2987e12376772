import { NOTIFICATION_TYPES } from "@dfc/rules/notifications";
import { REQUEST_ROLES } from "@dfc/rules/request-life";
import * as z from "zod";
import { personView } from "#domains/people/views";
import { isoTime } from "#shared/routes";

export const notificationView = z
  .object({
    id: z.string(),
    type: z.enum(NOTIFICATION_TYPES),
    targetId: z.string(),
    commentId: z.string().nullable(),
    actor: personView.nullable(),
    /** The dilemma's title, while the reader may see it or is being told that it was hidden. */
    title: z.string().nullable(),
    /** The start of the comment, likewise. */
    excerpt: z.string().nullable(),
    /** The new status or level, or the reason for a refund. */
    detail: z.string().nullable(),
    /** For a request that has expired or been refunded, the reader's side of it. */
    role: z.enum(REQUEST_ROLES).nullable(),
    /** For a vote notification, the poll's votes so far. */
    count: z.int().nullable(),
    read: z.boolean(),
    createdAt: isoTime,
  })
  .meta({ id: "Notification" });
export type NotificationView = z.output<typeof notificationView>;
