export type Clock = {
  /** Returns the current time in milliseconds since the Unix epoch. */
  now: () => number;
};

export const systemClock: Clock = { now: () => Date.now() };
