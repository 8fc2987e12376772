import { isPollClosed, pollPercentages } from "@dfc/rules/poll";
import { type SQL, sql } from "drizzle-orm";
import { type MediaFacts, mediaFactsOf, presentMedia } from "#domains/media/present";
import type { Context } from "#shared/context";
import type { Viewer } from "#shared/viewer";
import { VIEWER } from "#shared/visibility";
import type { PollView } from "./views";

export type OptionFacts = {
  id: string;
  label: string;
  swatch: string | null;
  voteCount: number;
  media: MediaFacts | null;
};

export type PollFacts = Omit<PollView, "isClosed" | "options"> & { options: OptionFacts[] };

/** The options of the `polls` row in scope. */
export const OPTION_FACTS: SQL<OptionFacts[]> = sql`(
  select json_agg(json_build_object(
    'id', choice.id, 'label', choice.label, 'swatch', choice.swatch, 'voteCount', choice.vote_count,
    'media', ${mediaFactsOf(sql`choice.media_id`)}) order by choice.sort_index)
  from poll_options choice where choice.poll_id = polls.id)`;

/** The poll of the `dilemmas` row in scope, as the viewer has it. */
export const POLL_FACTS: SQL<PollFacts | null> = sql`(
  select json_build_object(
    'id', polls.id, 'dilemmaId', polls.dilemma_id, 'question', polls.question,
    'durationDays', polls.duration_days, 'closesAt', polls.closes_at, 'voteCount', polls.vote_count,
    'myOptionId', (select option_id from votes where poll_id = polls.id and user_id = ${VIEWER.id}),
    'options', ${OPTION_FACTS})
  from polls where polls.dilemma_id = dilemmas.id)`;

export const presentOptions = (
  ctx: Context,
  options: OptionFacts[],
  audience: Viewer | "public",
): PollView["options"] => {
  const percentages = pollPercentages(options.map((option) => option.voteCount));
  return options.map((option, index) => ({
    ...option,
    mediaId: option.media?.id ?? null,
    media: option.media && presentMedia(ctx, option.media, audience),
    percent: percentages[index] ?? 0,
  }));
};

export const presentPoll = (
  ctx: Context,
  poll: PollFacts,
  audience: Viewer | "public",
): PollView => {
  const closesAt = poll.closesAt === null ? null : new Date(poll.closesAt);
  return {
    ...poll,
    closesAt: closesAt?.toISOString() ?? null,
    isClosed: isPollClosed(closesAt, ctx.clock.now()),
    options: presentOptions(ctx, poll.options, audience),
  };
};
