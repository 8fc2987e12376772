export type Clock = {
  now: () => Date;
  /** Runs this clock ahead of the real one. Only local mode's sandbox does so. */
  setLead: (ms: number) => void;
  lead: () => number;
};

export const createClock = (realNow: () => number = Date.now): Clock => {
  let leadMs = 0;
  return {
    now: () => new Date(realNow() + leadMs),
    setLead: (ms) => {
      leadMs = ms;
    },
    lead: () => leadMs,
  };
};
