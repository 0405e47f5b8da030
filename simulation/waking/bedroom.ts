import { MINUTE_MS } from '@smart-mattress/domain';
import { Controller, type Reading } from '@smart-mattress/mattress';
import { volatileMemory, volatileRecordings } from '@smart-mattress/mattress/testing';

import type { Observer } from './observer';

export interface Clocks {
  /** The true time, which only the simulation knows. */
  now: number;
  serverError: number;
  hardwareError: number;
}

/** The real controller with a power supply, a network and a disk that can each fail. */
export function createBedroom(clocks: Clocks, observer: Observer, post: (body: unknown) => any) {
  const disk = volatileMemory();
  const recordings = volatileRecordings();
  let controller: Controller | null = null;

  async function exchange(running: Controller) {
    const call = running.beginSync();
    running.finishSync(call, await post(call.request));
  }

  const bedroom = {
    isOnline: true,
    isDiskFull: false,
    get controller() {
      return controller;
    },

    async powerOn() {
      const bootedAt = clocks.now;
      controller = new Controller({
        clock: () => clocks.now + clocks.hardwareError,
        uptime: () => clocks.now - bootedAt,
        store: {
          load: disk.load,
          save(memory) {
            if (bedroom.isDiskFull) throw new Error('ENOSPC');
            disk.save(memory);
            observer.noteSave();
          },
        },
        recordings,
        behaviour: { refuse: ({ label }) => (label === 'refused' ? 'Motor fault' : null) },
        onActivity: (activity) => observer.noteActivity(activity, controller!, bedroom.isDiskFull),
      });
      observer.noteBoot(controller, bedroom.isOnline);
      if (bedroom.isOnline) await exchange(controller);
      else controller.tick();
      observer.look(controller);
    },

    powerOff() {
      observer.notePowerOff();
      controller = null;
    },

    /** Exchanges until neither side has news. */
    async sync() {
      if (!controller || !bedroom.isOnline) return;
      do {
        observer.noteAnswer();
        await exchange(controller);
        observer.look(controller);
      } while (controller.hasNews());
    },

    /** Half a minute passes, and ends with a reading if the sensor gives one. */
    liveEpoch(reading: Reading | null) {
      clocks.now += MINUTE_MS / 2;
      if (!controller) return;
      if (reading) controller.sense(reading);
      else controller.tick();
      observer.look(controller);
    },

    /** With a silent sensor, and a tick only when the controller asks for one. */
    liveUntil(end: number) {
      while (controller && clocks.now < end) {
        clocks.now = Math.min(end, clocks.now + controller.nextDueAt() - controller.now());
        controller.tick();
        observer.look(controller);
      }
    },
  };
  return bedroom;
}

export type Bedroom = ReturnType<typeof createBedroom>;
