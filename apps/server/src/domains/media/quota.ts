import { UPLOAD_QUOTA } from "@dfc/rules/limits";
import { addMs, DAY_MS } from "@dfc/rules/time";
import { sql } from "drizzle-orm";
import { param, rawStatement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { found, Refusal } from "#shared/refusal";
import type { MediaRow } from "./tables";

const selectUsage = rawStatement<{ files: number; bytes: number }>(sql`
  select count(*)::int as files,
    coalesce(sum(byte_size) filter (where upload_state = 'ready'), 0)::float8 as bytes
  from media_items
  where owner_id = ${param("ownerId", "uuid")} and created_at > ${param("since", "timestamptz")}
    and id <> ${param("id", "uuid")}`);

/** Refuses an item that would take its owner past a day's allowance. */
export const checkQuota = async (
  ctx: Context,
  { id, ownerId, byteSize }: Pick<MediaRow, "id" | "ownerId" | "byteSize">,
): Promise<void> => {
  if (ctx.settings.RATE_LIMITS === "off") return;
  const since = addMs(ctx.clock.now(), -DAY_MS);
  const { files, bytes } = found(await selectUsage(ctx, { id, ownerId, since }));
  if (files >= UPLOAD_QUOTA.filesPerDay || bytes + byteSize > UPLOAD_QUOTA.bytesPerDay) {
    throw new Refusal("upload_quota");
  }
};

/** Counted per process, since what it protects is this machine's disk. */
const underWay = new Map<string, number>();

export const asOneOfFewUploads = async <Result>(
  ownerId: string,
  work: () => Promise<Result>,
): Promise<Result> => {
  const count = underWay.get(ownerId) ?? 0;
  if (count >= UPLOAD_QUOTA.atOnce) throw new Refusal("rate_limited");
  underWay.set(ownerId, count + 1);
  try {
    return await work();
  } finally {
    const left = (underWay.get(ownerId) ?? 1) - 1;
    if (left > 0) underWay.set(ownerId, left);
    else underWay.delete(ownerId);
  }
};
