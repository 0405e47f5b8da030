import { toIso } from '@smart-mattress/domain';
import { Controller, httpTransport, Runner, SimulatedSensor } from '@smart-mattress/mattress';
import type { Behaviour } from '@smart-mattress/mattress';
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
  const store = volatileMemory();
  const recordings = volatileRecordings();
  let replayedTime: number | null = null;
  const now = () => replayedTime ?? clock.now();
  const sensor = new SimulatedSensor(now);

  function boot(behaviour?: Behaviour) {
    const controller = new Controller({
      clock: now,
      store,
      recordings,
      behaviour,
      onActivity(activity) {
        if (!('scheduleId' in activity)) return;
        const { kind, scheduleId, level, at } = activity;
        log.push({ kind, scheduleId, level, at: toIso(at) });
      },
    });
    const runner = new Runner({
      controller,
      recordings,
      sensor,
      transport: httpTransport(url, secret),
      onUpload: ({ key, refusal }) => refusals.set(key, refusal),
    });
    return { controller, runner };
  }

  const mattress = {
    ...boot(),
    recordings,
    sensor,
    log,

    /** Lives through every deadline and reading before `instant`, in no real time. */
    runUpTo(instant: number) {
      const { controller } = mattress;
      const nextStepAt = () =>
        Math.min(
          now() + controller.nextDueAt() - controller.now(),
          Math.max(now(), sensor.nextReadingAt),
        );
      replayedTime = clock.now();
      for (let due; (due = nextStepAt()) < instant;) {
        replayedTime = due;
        const reading = sensor.takeReading();
        if (reading) controller.sense(reading);
        else controller.tick();
      }
      replayedTime = null;
    },

    /** Starts a stopped mattress again from what it saved, offline. */
    reboot() {
      Object.assign(mattress, boot(mattress.controller.behaviour));
    },

    async deliver(keys: string[]) {
      await mattress.runner.settle();
      const refusal = keys.map((key) => refusals.get(key)).find(Boolean);
      if (refusal) throw new Error(`The server refused a recording: ${refusal}`);
    },
  };
  return mattress;
}

export type StandInMattress = ReturnType<typeof standInMattress>;
