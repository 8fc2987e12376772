import type { Job } from "#shared/job";
import { finishVideos } from "./finishing";
import { clearScratch, purgeMedia } from "./purge";

export const mediaJobs: Job[] = [
  { name: "purge media", schedule: "23 * * * *", run: purgeMedia },
  { name: "clear abandoned uploads", schedule: "29 * * * *", run: clearScratch },
  { name: "finish videos", schedule: "*/5 * * * * *", run: finishVideos },
];
