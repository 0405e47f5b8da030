import type { ScheduleList } from '@smart-mattress/contract';

import type { Client } from '@/api/client';
import { getSchedules } from '@/api/schedules';
import { scheduleItems } from '@/features/schedules/lib/outbox/scheduleItems';
import { createScheduleOutbox } from '@/features/schedules/lib/outbox/scheduleOutbox';
import type { Database } from '@/storage/database';
import { loadOutbox } from '@/storage/outbox';

import type { Dice } from './dice';

interface PhoneOptions {
  name: string;
  dice: Dice;
  client: Client;
  database: Database;
  device: any;
  now: () => number;
}

/** The app's real outbox on its real storage, with no screen. */
export async function startPhone({ name, dice, client, database, device, now }: PhoneOptions) {
  let list: ScheduleList | undefined;
  let newestRead = 0;
  let ids = 0;
  let app = await launch();

  async function launch() {
    const life = { isOver: false, isSending: false };
    const whileAlive = <T>(work: () => Promise<T>) =>
      life.isOver ? Promise.reject(new Error('Killed')) : work();
    const storage = await loadOutbox(
      { ...database, write: (work) => whileAlive(() => database.write(work)) },
      name,
    );
    const outbox = createScheduleOutbox({
      client: (...call) => whileAlive(() => client(...call)),
      outbox: storage,
      newId: () => `${name}.${++ids}`,
      now,
      mattress: () => device,
      updateList: (_, change) =>
        whileAlive(async () => {
          list = change(list);
          newestRead++;
          // The worst moment to die: the result is saved, and its edit is still queued.
          if (phone.isFragile && dice.chance(5)) life.isOver = true;
        }),
    });
    return { life, storage, outbox };
  }

  const phone = {
    name,
    isFragile: true,
    outbox: () => app.outbox,
    queue: () => app.storage.read<any>('scheduleEdits'),
    items: () => scheduleItems(list?.schedules ?? [], phone.queue(), device.linkId),

    async restart() {
      app.life.isOver = true;
      newestRead++;
      app = await launch();
    },

    async reviveIfKilled() {
      if (app.life.isOver) await phone.restart();
    },

    send() {
      const { life, outbox } = app;
      if (life.isSending) return;
      life.isSending = true;
      void outbox.sendNext().then(() => (life.isSending = false));
    },

    read() {
      const read = ++newestRead;
      getSchedules(client).then(
        (answer) => read === newestRead && (list = answer),
        () => undefined,
      );
    },
  };
  return phone;
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;
