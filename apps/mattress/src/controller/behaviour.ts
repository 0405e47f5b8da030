import type { PlannedSchedule } from '@smart-mattress/contract';

/** The ways in which a simulated controller can be made to misbehave. */
export interface Behaviour {
  /** Milliseconds from receiving a command to running and acknowledging it. */
  ack: number | 'never';
  /** The reason to refuse a new revision with, or null to accept it. */
  refuse: (schedule: PlannedSchedule) => string | null;
}

export const WELL_BEHAVED: Behaviour = { ack: 0, refuse: () => null };
