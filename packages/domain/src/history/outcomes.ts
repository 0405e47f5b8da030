/** How a run ended, as its controller reports it. */
export const RUN_ENDINGS = [
  'stopped',
  'gotUp',
  'unanswered',
  'emptyBed',
  'finished',
  'cancelled',
  'earlyAlarm',
  'powerCut',
] as const;
export type RunEnding = (typeof RUN_ENDINGS)[number];

/** Why a run began early or late, or was missed. */
export const RUN_CAUSES = ['stirring', 'power', 'clock', 'lateArrival'] as const;
export type RunCause = (typeof RUN_CAUSES)[number];

/** What the server knows of a run that no controller has reported. `unreported` was held. */
const DELIVERIES = ['unreported', 'notReceived', 'refused'] as const;
export type Delivery = (typeof DELIVERIES)[number];

/** `started` means that the run began and its end has not been reported. */
export const RUN_OUTCOMES = [
  'underWay',
  'started',
  ...RUN_ENDINGS,
  'noPower',
  'clockJump',
  ...DELIVERIES,
] as const;
export type RunOutcome = (typeof RUN_OUTCOMES)[number];
