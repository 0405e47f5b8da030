import { QueryClient } from '@tanstack/react-query';

import type { Client } from '@/api/client';
import { scheduleEdits, scheduleListKey } from '@/features/schedules/lib/outbox/scheduleEdits';
import { scheduleItems } from '@/features/schedules/lib/outbox/scheduleItems';
import { createScheduleOutbox } from '@/features/schedules/lib/outbox/scheduleOutbox';
import type { Database } from '@/storage/database';
import { loadOutbox } from '@/storage/outbox';
import { sendNextEdit } from '@/store/sendEdits';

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
  const queryKey = scheduleListKey(device.linkId);
  const queries = new QueryClient();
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
    const signedIn: any = {
      outbox: storage,
      queries,
      client: (...call: Parameters<Client>) =>
        whileAlive(() => client(...call)).finally(() => whileAlive(async () => undefined)),
      answers: {
        async persistQueryByKey() {
          // The worst moment to die: the result is saved, and its edit is still queued.
          if (phone.isFragile && dice.chance(5)) life.isOver = true;
        },
      },
    };
    const outbox = createScheduleOutbox(storage, device, () => `${name}.${++ids}`, now);
    return { life, storage, signedIn, outbox };
  }

  const phone = {
    name,
    isFragile: true,
    outbox: () => app.outbox,
    queue: () => app.storage.read<any>('scheduleEdits'),
    items: () =>
      scheduleItems(
        queries.getQueryData<any>(queryKey)?.schedules ?? [],
        phone.queue(),
        device.linkId,
      ),

    async restart() {
      app.life.isOver = true;
      await queries.cancelQueries();
      app = await launch();
    },

    async reviveIfKilled() {
      if (app.life.isOver) await phone.restart();
    },

    send() {
      const { life, signedIn } = app;
      if (life.isSending) return;
      life.isSending = true;
      void sendNextEdit(signedIn, scheduleEdits)
        .catch(() => undefined)
        .then(() => (life.isSending = false));
    },

    read() {
      void queries.cancelQueries();
      void queries.prefetchQuery({ queryKey, queryFn: () => client('GET /schedules', {}) });
    },
  };
  return phone;
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;
