import { Cron } from "croner";
import { authJobs } from "#domains/auth/jobs";
import { erasureJobs } from "#domains/erasure/jobs";
import { ledgerJobs } from "#domains/ledger/entries";
import { mediaJobs } from "#domains/media/jobs";
import { requestJobs } from "#domains/requests/jobs";
import { systemJobs } from "#domains/system/jobs";

import { trendJobs } from "#domains/trends/jobs";
import type { Context } from "#shared/context";
import type { Job } from "#shared/job";

const JOBS: Job[] = [
  ...authJobs,
  ...requestJobs,
  ...ledgerJobs,
  ...erasureJobs,
  ...mediaJobs,
  ...trendJobs,
  ...systemJobs,
];

export const runAllJobs = async (ctx: Context): Promise<void> => {
  for (const job of JOBS) await job.run(ctx);
};

/** Runs each job now and on its schedule. The result stops them, and waits for any under way. */
export const scheduleJobs = (ctx: Context): (() => Promise<void>) => {
  const running = new Map<Job, Promise<unknown>>();
  const start = (job: Job): void => {
    if (running.has(job)) return;
    const run = job
      .run(ctx)
      .catch((error) => ctx.log.error({ err: error, job: job.name }, "job failed"))
      .finally(() => running.delete(job));
    running.set(job, run);
  };
  const crons = JOBS.map((job) => new Cron(job.schedule, () => start(job)));
  JOBS.forEach(start);
  return async () => {
    for (const cron of crons) cron.stop();
    await Promise.all(running.values());
  };
};
