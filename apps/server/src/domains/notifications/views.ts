import { NOTIFICATION_TYPES } from "@dfc/rules/notifications";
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
    /** The dilemma's title, while the reader may see it. */
    title: z.string().nullable(),
    /** The new status or level. */
    detail: z.string().nullable(),
    /** For a vote notification, the poll's votes so far. */
    count: z.int().nullable(),
    read: z.boolean(),
    createdAt: isoTime,
  })
  .meta({ id: "Notification" });
export type NotificationView = z.output<typeof notificationView>;
