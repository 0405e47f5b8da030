import { toIso } from '@smart-mattress/domain';
import { Controller, httpTransport, Runner } from '@smart-mattress/mattress';
import { volatileMemory, volatileRecordings } from '@smart-mattress/mattress/testing';

import type { SharedClock } from './sharedClock';

export interface LoggedOccurrence {
  kind: 'rang' | 'warmed' | 'missed';
  scheduleId: string;
  level: number;
  /** The set time, in UTC. */
  at: string;
}

/** One simulator of the stand-in, with a log of what it did. */
export function standInMattress(url: string, secret: string, clock: SharedClock) {
  const log: LoggedOccurrence[] = [];
  const refusals = new Map<string, string | null>();
  const recordings = volatileRecordings();
  let replayedTime: number | null = null;

  const controller = new Controller({
    clock: () => replayedTime ?? clock.now(),
    store: volatileMemory(),
    onActivity(activity) {
      if (!('scheduleId' in activity)) return;
      const { kind, scheduleId, level, at } = activity;
      log.push({ kind, scheduleId, level, at: toIso(at) });
    },
  });
  const runner = new Runner({
    controller,
    recordings,
    transport: httpTransport(url, secret),
    onUpload: ({ key, refusal }) => refusals.set(key, refusal),
  });

  return {
    controller,
    runner,
    recordings,
    log,

    /** Lives through every deadline before `instant`, in no real time. */
    runUpTo(instant: number) {
      const offset = controller.memory.clockOffset ?? 0;
      for (let due; (due = controller.nextDueAt() - offset) < instant;) {
        replayedTime = due;
        controller.tick();
      }
      replayedTime = null;
    },

    async deliver(keys: string[]) {
      await runner.settle();
      const refusal = keys.map((key) => refusals.get(key)).find(Boolean);
      if (refusal) throw new Error(`The server refused a recording: ${refusal}`);
    },
  };
}

export type StandInMattress = ReturnType<typeof standInMattress>;
