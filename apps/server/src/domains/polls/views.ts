import * as z from "zod";
import { mediaView } from "#domains/media/views";
import { isoTime } from "#shared/routes";

export const pollView = z
  .object({
    id: z.string(),
    dilemmaId: z.string(),
    question: z.string(),
    durationDays: z.int(),
    /** Null on a draft: the clock starts at publish. */
    closesAt: isoTime.nullable(),
    isClosed: z.boolean(),
    voteCount: z.int(),
    myOptionId: z.string().nullable(),
    options: z.array(
      z
        .object({
          id: z.string(),
          label: z.string(),
          swatch: z.string().nullable(),
          mediaId: z.string().nullable(),
          media: mediaView.nullable(),
          voteCount: z.int(),
          percent: z.int(),
        })
        .meta({ id: "PollOption" }),
    ),
  })
  .meta({ id: "Poll" });
export type PollView = z.output<typeof pollView>;
