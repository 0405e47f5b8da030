import { isDeepStrictEqual } from 'node:util';

import type { DeviceState, Plan } from '@smart-mattress/contract';

import type { Memory, Run } from './memory';
import { listRuns } from './runs';

/** What somebody beside the mattress would notice. A `Run` has just started or been missed. */
export type Activity =
  | Run
  | { kind: 'ended'; run: Run }
  | { kind: 'state'; state: DeviceState; previous: DeviceState }
  | { kind: 'plan'; plan: Plan }
  | { kind: 'pairing'; pairingCode: string | null }
  /** Saving has begun to fail, or with null, works again. */
  | { kind: 'disk'; trouble: Error | null };

export interface Snapshot {
  memory: Memory;
  state: DeviceState;
}

function listRunActivities(before: Memory, after: Memory): Activity[] {
  const earlier = new Map(listRuns(before).map((run) => [run.eventId, run]));
  return listRuns(after).flatMap((run): Activity[] => {
    const known = earlier.get(run.eventId);
    const hasEnded = run.ending !== null && !known?.ending;
    return [...(known ? [] : [run]), ...(hasEnded ? [{ kind: 'ended' as const, run }] : [])];
  });
}

export function listActivities(before: Snapshot, { memory, state }: Snapshot): Activity[] {
  const { pairingCode, plan } = memory;
  const activities: Activity[] = [];
  if (pairingCode !== before.memory.pairingCode) activities.push({ kind: 'pairing', pairingCode });
  if (plan && plan.version !== before.memory.plan?.version) activities.push({ kind: 'plan', plan });
  activities.push(...listRunActivities(before.memory, memory));
  if (!isDeepStrictEqual(state, before.state)) {
    activities.push({ kind: 'state', state, previous: before.state });
  }
  return activities;
}
