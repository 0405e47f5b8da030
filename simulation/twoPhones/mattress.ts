import { MINUTE_MS, toIso } from '@smart-mattress/domain';
import { Controller } from '@smart-mattress/mattress';
import { volatileMemory } from '@smart-mattress/mattress/testing';
import { expect } from 'vitest';

import type { Client } from '@/api/client';

const TOKYO_MS = 9 * 60 * MINUTE_MS;

/** The real controller, watched by a plain reading of "each alarm that it holds rings once". */
export function startMattress(client: Client, clock: { now: number }) {
  const store = volatileMemory();
  const told: string[] = [];
  const due: string[] = [];
  const allowed = new Set<string>();
  const boot = () =>
    new Controller({
      clock: () => clock.now,
      store,
      onActivity(activity) {
        if (!('scheduleId' in activity) || activity.type !== 'alarm') return;
        told.push(`${activity.kind} ${activity.scheduleId} ${toIso(activity.at)}`);
      },
    });
  let controller = boot();

  function alarmsAt(minute: number) {
    const local = new Date(minute + TOKYO_MS);
    const [date, time] = [toIso(+local).slice(0, 10), toIso(+local).slice(11, 16)];
    return (controller.memory.plan?.schedules ?? [])
      .filter((item) => item.type === 'alarm' && item.enabled && item.time === time)
      .filter(({ days, onceOn }) => days.includes(local.getUTCDay()) || onceOn === date)
      .map(({ id }) => `${id} ${toIso(minute)}`);
  }

  /** An alarm that arrives after its time may ring only if it was saved before it. */
  function wasSavedInTime(line: string) {
    const [, id, at] = line.split(' ');
    const schedule = controller.memory.plan?.schedules.find((item) => item.id === id);
    return alarmsAt(Date.parse(at!)).includes(`${id} ${at}`) && schedule!.activeFrom! < at!;
  }

  const thisMinute = () => clock.now - (clock.now % MINUTE_MS);

  return {
    memory: () => controller.memory,
    restart: () => void (controller = boot()).tick(),

    sync() {
      const caller = controller;
      const call = caller.beginSync();
      client('POST /controller/sync', { body: call.request }).then(
        (answer) => {
          if (caller !== controller) return;
          const toldBefore = told.length;
          caller.finishSync(call, answer);
          for (const line of told.slice(toldBefore).filter(wasSavedInTime)) allowed.add(line);
        },
        () => undefined,
      );
    },

    live(minutes: number, hasPower: boolean) {
      for (let left = minutes - 1; left >= 0; left--) {
        clock.now += MINUTE_MS;
        const kind = hasPower || left < 30 ? 'rang' : 'missed';
        due.push(...alarmsAt(thisMinute()).map((alarm) => `${kind} ${alarm}`));
        if (hasPower) controller.tick();
      }
      if (!hasPower) (controller = boot()).tick();
    },

    /** Gives how many alarms rang. */
    verify() {
      const owed = told.filter((line) => due.includes(line) || !allowed.has(line));
      expect(owed.sort()).toEqual(due.sort());
      expect(new Set(told).size).toBe(told.length);
      return told.filter((line) => line.startsWith('rang')).length;
    },
  };
}
