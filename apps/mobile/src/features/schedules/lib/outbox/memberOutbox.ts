import type { Device, ScheduleList } from '@smart-mattress/contract';
import { randomUUID } from 'expo-crypto';

import type { Member } from '@/store/member';
import { DEVICE_KEY } from '@/store/queryKeys';
import { serverNow } from '@/store/serverClock';

import { createScheduleOutbox, type ScheduleOutbox } from './scheduleOutbox';

const outboxes = new WeakMap<Member, ScheduleOutbox>();

/** Keyed by link, so that an earlier mattress's list is never shown for a later one. */
export function scheduleListKey(linkId: string): readonly string[] {
  return ['schedules', linkId];
}

function connect({ client, outbox, queries, documents }: Member): ScheduleOutbox {
  return createScheduleOutbox({
    client,
    outbox,
    newId: randomUUID,
    now: serverNow,
    mattress: () => queries.getQueryData<Device>(DEVICE_KEY)!,
    async updateList(linkId, change) {
      const queryKey = scheduleListKey(linkId);
      await queries.cancelQueries({ queryKey });
      const value = queries.setQueryData<ScheduleList>(queryKey, change);
      const saving = documents.save({ key: queryKey, value, savedAt: Date.now() });
      void queries.invalidateQueries({ queryKey });
      await saving;
    },
  });
}

export function scheduleOutboxOf(member: Member): ScheduleOutbox {
  const outbox = outboxes.get(member) ?? connect(member);
  outboxes.set(member, outbox);
  return outbox;
}
