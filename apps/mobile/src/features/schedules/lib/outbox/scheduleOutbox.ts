import type { Device, Schedule, ScheduleList } from '@smart-mattress/contract';
import { isSameFields, withDatesFixed } from '@smart-mattress/domain';
import pLimit from 'p-limit';
import type { Instant, ScheduleFields } from '@smart-mattress/domain';

import { ApiError } from '@/api/ApiError';
import type { Client } from '@/api/client';
import { deleteSchedule, postSchedule, putSchedule } from '@/api/schedules';
import type { Outbox } from '@/storage/outbox';

import { nextToSend, rebasedOn, UNSAVED, without, withoutRefused, withRefusal } from './edits';
import type { ScheduleEdit } from './edits';

export interface ScheduleOutboxPorts {
  client: Client;
  outbox: Outbox;
  newId(): string;
  now(): Instant;
  mattress(): Pick<Device, 'linkId' | 'utcOffsets'>;
  /**
   * Changes the cached list of a link, and resolves once that is on disk. A read that is under
   * way may predate the change, so it must be dropped and made again.
   */
  updateList(linkId: string, change: (list?: ScheduleList) => ScheduleList): Promise<void>;
}

/** A schedule as the sleeper saw it when they began to change it. */
export interface EditTarget {
  id: string;
  revision: number;
}

/** `settled`: one edit was accepted, refused or dropped. `failed`: it is kept for another try. */
export type SendOutcome = 'idle' | 'settled' | 'failed';

/** Every change resolves once it is on disk, and none waits for the network. */
export interface ScheduleOutbox {
  /** Resolves to the new id. It also undoes a delete, since a deleted id stays deleted. */
  add(fields: ScheduleFields): Promise<string>;
  change(target: EditTarget, fields: ScheduleFields): Promise<void>;
  remove(id: string): Promise<void>;
  /** Gives up a schedule's refused edit, which leaves it as the server has it. */
  discard(id: string): Promise<void>;
  /** Makes at most one request, and never rejects. */
  sendNext(signal?: AbortSignal): Promise<SendOutcome>;
}

const EMPTY_LIST: ScheduleList = { schedules: [], held: [], heldSettings: null };

/** Signing in again or renewing the plan lifts a 401 or 403, so neither is about the edit. */
function isAboutTheEdit(error: unknown): error is ApiError {
  return error instanceof ApiError && !error.isTransient && ![401, 403].includes(error.status);
}

function withResult(list: ScheduleList, id: string, result: Schedule | null): ScheduleList {
  const known = list.schedules.find((schedule) => schedule.id === id);
  // A read may have overtaken a slow answer.
  if (known && result && known.revision >= result.revision) return list;
  const others = list.schedules.filter((schedule) => schedule !== known);
  return { ...list, schedules: result ? [...others, result] : others };
}

export function createScheduleOutbox(ports: ScheduleOutboxPorts): ScheduleOutbox {
  const { client, outbox, newId, now, mattress, updateList } = ports;
  /** `id@revision` of what this phone made, for an editor that was open while it landed. */
  const ownRevisions = new Set<string>();
  const inTurn = pLimit(1);

  const updateQueue = (
    change: (edits: readonly ScheduleEdit[]) => readonly ScheduleEdit[],
  ): Promise<void> => outbox.update('scheduleEdits', change);

  function editOf({ id, revision }: EditTarget, draft: ScheduleFields | null): ScheduleEdit {
    const { linkId, utcOffsets } = mattress();
    let base = revision;
    while (ownRevisions.has(`${id}@${base + 1}`)) base += 1;
    const fields = draft && withDatesFixed(draft, utcOffsets, now());
    return { editId: newId(), scheduleId: id, linkId, fields, base, refusal: null };
  }

  function enqueue(target: EditTarget, draft: ScheduleFields | null): Promise<void> {
    return updateQueue((edits) => [...withoutRefused(edits, target.id), editOf(target, draft)]);
  }

  async function request(edit: ScheduleEdit, signal?: AbortSignal): Promise<Schedule | null> {
    const { scheduleId: id, editId, linkId, fields, base } = edit;
    if (fields === null) return deleteSchedule(client, id, signal).then(() => null);
    return base === UNSAVED
      ? postSchedule(client, { ...fields, id, linkId }, signal)
      : putSchedule(client, id, { ...fields, linkId, editId, revision: base }, signal);
  }

  async function accept(edit: ScheduleEdit, result: Schedule | null): Promise<void> {
    const { scheduleId, linkId, fields, base } = edit;
    await updateList(linkId, (list = EMPTY_LIST) => withResult(list, scheduleId, result));
    ownRevisions.add(`${scheduleId}@${base + 1}`);
    // A late copy of an earlier, refused try took the id first: this one goes again as a change.
    // `enabled` may differ only because a one-off has passed, and then going again is harmless.
    const wasOvertaken =
      base === UNSAVED && fields && result?.revision === 1 && !isSameFields(result, fields);
    await updateQueue((edits) => rebasedOn(wasOvertaken ? edits : without(edits, edit), edit));
  }

  async function refuse(edit: ScheduleEdit, { code, message, otherId }: ApiError): Promise<void> {
    if (code === 'no_mattress') return updateQueue((edits) => without(edits, edit));
    if (code === 'deleted' || code === 'not_found') {
      await updateList(edit.linkId, (list = EMPTY_LIST) => withResult(list, edit.scheduleId, null));
    }
    await updateQueue((edits) => withRefusal(edits, edit, { code, message, otherId }));
  }

  async function sendFirst(signal?: AbortSignal): Promise<SendOutcome> {
    const isOfThisLink = ({ linkId }: ScheduleEdit): boolean => linkId === mattress().linkId;
    if (!outbox.read<ScheduleEdit>('scheduleEdits').every(isOfThisLink)) {
      await updateQueue((edits) => edits.filter(isOfThisLink));
    }
    const edit = nextToSend(outbox.read('scheduleEdits'));
    if (!edit) return 'idle';
    try {
      await accept(edit, await request(edit, signal));
    } catch (error) {
      if (!isAboutTheEdit(error)) throw error;
      await refuse(edit, error);
    }
    return 'settled';
  }

  return {
    async add(fields) {
      const id = newId();
      await enqueue({ id, revision: UNSAVED }, fields);
      return id;
    },
    change: enqueue,
    remove: (id) => enqueue({ id, revision: UNSAVED }, null),
    discard: (id) => updateQueue((edits) => withoutRefused(edits, id)),
    sendNext: (signal) => inTurn(sendFirst, signal).catch(() => 'failed'),
  };
}
