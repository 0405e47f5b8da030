export function parseInstant(iso: string) {
  const instant = Date.parse(iso);
  if (Number.isNaN(instant)) throw new Error(`Not an ISO instant: ${iso}`);
  return instant;
}

/** Runs at the real pace from wherever it was last set. */
export function sharedClock(start: number) {
  let offset = start - performance.now();
  return {
    now: () => Math.round(performance.now() + offset),
    set: (instant: number) => void (offset = instant - performance.now()),
  };
}

export type SharedClock = ReturnType<typeof sharedClock>;
