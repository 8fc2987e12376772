import { randomUUID } from "node:crypto";
import type { PollInput } from "@dfc/rules/inputs/dilemma";
import { isPollClosed } from "@dfc/rules/poll";
import { addMs, DAY_MS } from "@dfc/rules/time";
import { eq } from "drizzle-orm";
import type { DilemmaRow } from "#domains/dilemmas/tables";
import { setAttachments } from "#domains/media/attach";
import type { Context } from "#shared/context";
import { Refusal } from "#shared/refusal";
import { pollOptions, polls } from "./tables";

type PollRow = typeof polls.$inferSelect;

/** What voters were asked. A poll's length is left out, since editing never moves its close. */
const ballotOf = (poll: Pick<PollInput, "question" | "options"> | null): string =>
  JSON.stringify(
    poll && [
      poll.question,
      poll.options.map((option) => [option.label, option.mediaId, option.swatch]),
    ],
  );

const storedBallot = async (ctx: Context, poll: PollRow): Promise<string> =>
  ballotOf({
    question: poll.question,
    options: await ctx.db
      .select()
      .from(pollOptions)
      .where(eq(pollOptions.pollId, poll.id))
      .orderBy(pollOptions.sortIndex),
  });

const closingTime = (ctx: Context, durationDays: number): Date =>
  addMs(ctx.clock.now(), durationDays * DAY_MS);

/** Gives a dilemma this poll, or none. Needs a transaction. */
export const setPoll = async (
  ctx: Context,
  dilemma: DilemmaRow,
  input: PollInput | null,
): Promise<void> => {
  const [old] = await ctx.db
    .select()
    .from(polls)
    .where(eq(polls.dilemmaId, dilemma.id))
    .for("update");
  if (old && dilemma.publishedAt) {
    if ((await storedBallot(ctx, old)) === ballotOf(input)) return;
    if (old.voteCount > 0 || isPollClosed(old.closesAt, ctx.clock.now()))
      throw new Refusal("poll_locked", "poll");
  }

  const pictures = (input?.options ?? []).flatMap(({ mediaId }, index) =>
    mediaId ? { id: mediaId, field: `poll.options.${index}.mediaId` } : [],
  );
  await setAttachments(
    ctx,
    dilemma.ownerId,
    { type: "pollOption", id: dilemma.id, dilemmaId: dilemma.id },
    pictures,
  );
  if (old) await ctx.db.delete(polls).where(eq(polls.id, old.id));
  if (!input) return;

  const id = old?.id ?? randomUUID();
  const durationDays = old?.closesAt ? old.durationDays : input.durationDays;
  const closesAt = old?.closesAt ?? (dilemma.publishedAt && closingTime(ctx, durationDays));
  await ctx.db
    .insert(polls)
    .values({ id, dilemmaId: dilemma.id, question: input.question, durationDays, closesAt });
  await ctx.db.insert(pollOptions).values(
    input.options.map((option, sortIndex) => ({
      ...option,
      id: randomUUID(),
      pollId: id,
      sortIndex,
    })),
  );
};

export const startPollClock = async (ctx: Context, dilemmaId: string): Promise<void> => {
  const [poll] = await ctx.db.select().from(polls).where(eq(polls.dilemmaId, dilemmaId));
  if (!poll) return;
  await ctx.db
    .update(polls)
    .set({ closesAt: closingTime(ctx, poll.durationDays) })
    .where(eq(polls.id, poll.id));
};
