import {
  BLANK_SCHEDULE,
  DAY_MS,
  listOccurrences,
  MINUTE_MS,
  moveRun,
  planWarmBy,
  planWarmUpMove,
  shiftDate,
  toTimeOfDay,
  toWallTime,
  withRunRestored,
  withSkip,
} from '@smart-mattress/domain';

import { queueDrafts } from '@/features/schedules/lib/outbox/queueDrafts';
import { intendedSchedules } from '@/features/schedules/lib/outbox/scheduleItems';
import type { ScheduleOutbox } from '@/features/schedules/lib/outbox/scheduleOutbox';

import type { Dice } from './dice';
import { markOf, withMark, type Ledger } from './ledger';
import type { Phone } from './phone';

/** A run starts on Monday the 11th, which is a public holiday. */
const REPEATS = [
  ...[[], [], [1], [1, 2], [1, 2, 3, 4, 5], [0, 6]].map((days) => ({ days })),
  ...[[11], [10, 11, 12], [12, 14]].map((days) => ({ dates: days.map((day) => `2027-01-${day}`) })),
];

/** Someone who makes, at random, every kind of edit that the app offers. */
export function createSleeper(
  phone: Phone,
  dice: Dice,
  ledger: Ledger,
  device: any,
  now: () => number,
) {
  /** Few times, so that clashes, the limit and rings are all common. */
  const anyTime = () => toTimeOfDay(6 * 60 + dice.below(7) * 30);
  let undo: (() => Promise<void>) | undefined;
  let launch = phone.outbox();

  /** The phone's outbox, with each edit marked and noted in the ledger. */
  const outbox: ScheduleOutbox = {
    async add(fields) {
      const mark = ledger.nextMark();
      const id = await phone.outbox().add(withMark(fields, mark));
      ledger.noteEdit(mark, { phone: phone.name, id, saw: undefined });
      return id;
    },
    change(target: any, fields) {
      const mark = ledger.nextMark();
      const saw = markOf('saved' in target ? target.saved : target);
      ledger.noteEdit(mark, { phone: phone.name, id: target.id, saw });
      return phone.outbox().change(target, withMark(fields, mark));
    },
    remove(id) {
      ledger.noteDelete(id);
      return phone.outbox().remove(id);
    },
    discard: (id) => phone.outbox().discard(id),
  };

  function anyFields() {
    return {
      ...BLANK_SCHEDULE,
      ...dice.pick(REPEATS),
      type: dice.chance(75) ? ('alarm' as const) : ('heater' as const),
      time: anyTime(),
      level: 1 + dice.below(3),
      enabled: dice.chance(85),
      label: dice.chance(30) ? '早番' : null,
      wakeWindowMin: dice.chance(20) ? (20 as const) : (0 as const),
      skipHolidays: dice.chance(15),
    };
  }

  function editSchedule() {
    const item = dice.chance(40) ? undefined : dice.pick(phone.items());
    if (!item) return outbox.add(anyFields());
    if (item.state === 'refused' && dice.chance(50)) return outbox.discard(item.id);
    if (dice.chance(15)) return outbox.remove(item.id);
    // Keeping one's own side of a conflict builds on the other phone's version, now in view.
    const target = item.refusal?.code === 'stale_edit' && item.saved ? item.saved : item;
    return outbox.change(target, dice.chance(40) ? item : anyFields());
  }

  /** Not checked for clashes first, so that the server has to refuse them. */
  function draftsForOneRun() {
    const plan = { schedules: intendedSchedules(phone.items()), calendar: device };
    const run = dice.pick(listOccurrences(plan.schedules, device, now(), now() + 1.2 * DAY_MS));
    if (!run || dice.chance(15)) {
      const to = toWallTime(device.utcOffsets, now() + dice.pick([30, 60, 90])! * MINUTE_MS);
      return [planWarmBy(plan, to, now()).draft];
    }
    const schedule = plan.schedules.find(({ id }) => id === run.scheduleId)!;
    if (run.skip) return [withRunRestored(schedule, run.date, device.holidays)];
    if (dice.chance(25)) return [withSkip(schedule, run.date, true)];
    const to = { date: shiftDate(run.date, dice.pick([0, 0, 0, -1, 1])!), time: anyTime() };
    return planWarmUpMove(plan, run, to, now())?.drafts ?? [moveRun(plan, run, to)];
  }

  return async function edit() {
    // The toast with Undo does not outlive the app.
    const undoLast = launch === phone.outbox() && undo;
    launch = phone.outbox();
    undo = undefined;
    if (undoLast && dice.chance(30)) await undoLast();
    else if (phone.items().length === 0 || dice.chance(60)) await editSchedule();
    else ({ undo } = await queueDrafts(outbox, phone.items(), draftsForOneRun()));
  };
}
