import { useConnection } from "@/lib/network/connection";

export const pause = (ms: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, ms));

export const hasNetwork = (): boolean => useConnection.getState().hasNetwork;

export const networkReturn = (): Promise<void> =>
  new Promise((resolve) => {
    const stop = useConnection.subscribe(() => {
      if (!hasNetwork()) return;
      stop();
      resolve();
    });
  });

type Lanes = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Runs at most `count` pieces of work at once, first come first served. */
export const lanes = (count: number): Lanes => {
  const queue: (() => void)[] = [];
  let free = count;
  return async (work) => {
    if (free > 0) free -= 1;
    else await new Promise<void>((start) => queue.push(start));
    try {
      return await work();
    } finally {
      const next = queue.shift();
      if (next) next();
      else free += 1;
    }
  };
};
