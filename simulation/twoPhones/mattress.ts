import { syncAnswer } from '@smart-mattress/contract';
import { MINUTE_MS, toIso } from '@smart-mattress/domain';
import { Controller } from '@smart-mattress/mattress';
import { volatileMemory } from '@smart-mattress/mattress/testing';
import { expect } from 'vitest';

import type { Client } from '@/api/client';

import { inTokyo, wallTimesOf } from './wallTimesOf';

const FIRST_FIELDS = 'id revision type time days level enabled onceOn skipDates skipHolidays';

/** A plan as the first firmware keeps it. */
const dropNewerFields = (plan: any) =>
  plan && {
    ...plan,
    schedules: JSON.parse(JSON.stringify(plan.schedules, FIRST_FIELDS.split(' '))),
  };

/** The real controller, watched by a plain reading of "each alarm that it holds rings once". */
export function startMattress(client: Client, clock: { now: number }, isOldFirmware: boolean) {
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
  let listed = { plan: controller.memory.plan, alarms: [] as { id: string; times: string[] }[] };

  function alarmsAt(minute: number) {
    const plan = controller.memory.plan;
    if (plan !== listed.plan) {
      const alarms = plan!.schedules.filter(({ type }) => type === 'alarm');
      listed = { plan, alarms: alarms.map((item) => ({ id: item.id, times: wallTimesOf(item) })) };
    }
    const time = inTokyo(minute);
    return listed.alarms
      .filter(({ times }) => times.includes(time))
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
    isOldFirmware: () => isOldFirmware,
    updateFirmware() {
      isOldFirmware = false;
      (controller = boot()).tick();
    },
    restart: () => void (controller = boot()).tick(),

    sync() {
      const caller = controller;
      const call = caller.beginSync();
      const { request } = call;
      const body = isOldFirmware
        ? { ...request, firmware: 'first', held: dropNewerFields(request.held) }
        : request;
      client('POST /controller/sync', { body }).then(
        (answer) => {
          if (caller !== controller) return;
          const toldBefore = told.length;
          const plan = isOldFirmware ? dropNewerFields(answer.plan) : answer.plan;
          caller.finishSync(call, syncAnswer.parse({ ...answer, plan }));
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
