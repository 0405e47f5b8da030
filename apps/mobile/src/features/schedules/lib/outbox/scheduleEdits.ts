import type { Schedule, ScheduleList } from '@smart-mattress/contract';
import { isSameFields } from '@smart-mattress/domain';

import { hasCode } from '@/api/ApiError';
import type { Client } from '@/api/client';
import { storeChange } from '@/store/refresh';
import type { EditKind } from '@/store/sendEdits';

import { ownRevisionsOf, rebasedOn, UNSAVED, type ScheduleEdit } from './edits';

/** Keyed by link, so that an earlier mattress's list is never shown for a later one. */
export function scheduleListKey(linkId: string): readonly string[] {
  return ['schedules', linkId];
}

/** Resolves to the schedule as the server now has it, or to null once it is deleted. */
async function request(
  client: Client,
  { scheduleId: id, editId, linkId, fields, base, editedAt }: ScheduleEdit,
  signal?: AbortSignal,
): Promise<Schedule | null> {
  const params = { id };
  if (fields === null) return client('DELETE /schedules/:id', { params, signal }).then(() => null);
  const body = { ...fields, linkId, editId, editedAt };
  if (base === UNSAVED) return client('POST /schedules', { body: { ...body, id }, signal });
  return client('PUT /schedules/:id', {
    params,
    body: { ...body, revision: base },
    signal,
  });
}

function withResult(list: ScheduleList, id: string, result: Schedule | null): ScheduleList {
  const known = list.schedules.find((schedule) => schedule.id === id);
  // A read may have overtaken a slow answer.
  if (known && result && known.revision >= result.revision) return list;
  const others = list.schedules.filter((schedule) => schedule !== known);
  return { ...list, schedules: result ? [...others, result] : others };
}

export const scheduleEdits: EditKind<ScheduleEdit> = {
  queue: 'scheduleEdits',
  replaces: (later, refused) => later.scheduleId === refused.scheduleId,
  async send(signedIn, edit, signal) {
    const { scheduleId, linkId, fields, base } = edit;
    const storeInList = (schedule: Schedule | null): Promise<void> =>
      storeChange<ScheduleList>(signedIn, scheduleListKey(linkId), (list) =>
        withResult(list, scheduleId, schedule),
      );
    const result = await request(signedIn.client, edit, signal).catch(async (error: unknown) => {
      if (hasCode(error, 'deleted') || hasCode(error, 'not_found')) await storeInList(null);
      throw error;
    });
    await storeInList(result);
    ownRevisionsOf(signedIn.outbox).add(`${scheduleId}@${base + 1}`);
    // A late copy of an earlier, refused try took the id first: this one goes again as a change.
    // `enabled` may differ only because a one-off has passed, and then going again is harmless.
    const mustGoAgain =
      base === UNSAVED && fields && result?.revision === 1 && !isSameFields(result, fields);
    // In one write, or a crash in between would leave the later edits on a stale revision.
    await signedIn.outbox.update<ScheduleEdit>('scheduleEdits', (edits) =>
      rebasedOn(mustGoAgain ? edits : edits.filter((other) => other !== edit), edit),
    );
  },
};
