import assert from 'node:assert/strict';

import { HOUR_MS, MINUTE_MS } from '@smart-mattress/domain';
import type { Activity, Controller } from '@smart-mattress/mattress';

import type { Clocks } from './bedroom';
import { nameOf, plainRuns } from './plainRuns';

const HALF_HOUR_MS = 30 * MINUTE_MS;
const NEVER_BEGAN = ['noPower', 'clockJump', 'notReceived', 'refused', 'unreported'];

interface Start {
  /** The true time. */
  when: number;
  ownTime: number;
  /** The set time, if it is an alarm. */
  alarmAt: number | null;
  hasEnded: boolean;
  /** The disk has not taken it yet. */
  isUnsaved: boolean;
  /** The power went before the disk took it. */
  isForgotten: boolean;
  /** The controller’s clock has since been set back to over 30 minutes before it. */
  isVoid: boolean;
}

/**
 * Stands beside the mattress with the true time, and checks what it does against a plain reading of
 * the rules. Two things are beyond any controller, and are counted instead of failed: knowing the
 * time when every clock that it may believe is wrong, and remembering through a power cut what the
 * disk would not take.
 */
export function createObserver(clocks: Clocks) {
  const counts = { rang: 0, early: 0, late: 0, heatedEpochs: 0 };
  const beyondControl = { misled: 0, rangAgainUnsaved: 0, rangAgainMisled: 0, heatResumedLate: 0 };
  const starts = new Map<string, Start>();
  /** Runs whose set time passed, on the controller's clock, while it held them. */
  const owed = new Map<string, { type: string; at: number }>();
  /** `heldAfter` is the plan after the first step that follows the cut. */
  const cuts: { from: number; to: number; heldAfter?: readonly any[] }[] = [];
  let held: readonly any[] = [];
  let seenTime = clocks.now;
  let savedAt = clocks.now;
  let heatDeadline = 0;
  let heatAllowance = 0;
  let motionDeadline = 0;
  let hasHeardServer = false;
  let serverWrongSince: number | null = null;
  let mayBeMisled = false;
  let hasForgotten = false;

  function noteAnswer() {
    const isServerWrong = Math.abs(clocks.serverError) > MINUTE_MS;
    serverWrongSince = isServerWrong ? (serverWrongSince ?? clocks.now) : null;
    if (serverWrongSince !== null && (!hasHeardServer || clocks.now - serverWrongSince > HOUR_MS)) {
      mayBeMisled = true;
    }
    hasHeardServer = true;
  }

  function noteRing(run: any, controller: Controller) {
    const name = nameOf(run);
    const window = held.find(({ id }) => id === run.scheduleId)?.wakeWindowMin ?? 0;
    const lateBy = controller.now() - run.at;
    assert(lateBy >= -window * MINUTE_MS, `${name} rang before its window`);
    assert(lateBy <= HALF_HOUR_MS || run.cause === 'lateArrival', `${name} rang too late`);
    assert(lateBy <= MINUTE_MS || run.cause !== null, `${name} rang late for no reason`);
    // An undone delete is the same alarm under a new id.
    const earlier =
      starts.get(name) ??
      [...starts.values()].findLast(
        ({ alarmAt, ownTime }) => alarmAt === run.at && ownTime >= run.at - window * MINUTE_MS,
      );
    assert(!earlier || earlier.isForgotten || earlier.isVoid, `${name} rang twice`);
    if (earlier) beyondControl[earlier.isVoid ? 'rangAgainMisled' : 'rangAgainUnsaved']++;
    else counts.rang++;
    if (lateBy < 0) counts.early++;
    if (lateBy > MINUTE_MS) counts.late++;
  }

  /** What a clock that was far ahead did is void once it has been set back. */
  function followStepBack(now: number) {
    for (const [name, { at }] of owed) {
      if (at > now - HALF_HOUR_MS && !starts.has(name)) owed.delete(name);
    }
    for (const start of starts.values()) start.isVoid ||= start.ownTime - now > HALF_HOUR_MS;
  }

  function checkReason(name: string, line: any) {
    const at = Date.parse(line.at);
    const start = starts.get(name);
    if (!NEVER_BEGAN.includes(line.outcome)) {
      assert(start, `${name} is said to have begun`);
      const error = Math.abs(Date.parse(line.startedAt) - start.when);
      assert(
        error <= 2 * MINUTE_MS || beyondControl.misled || hasForgotten,
        `${name} has a wrong start`,
      );
      assert(
        line.outcome !== 'started' || beyondControl.misled || hasForgotten,
        `${name} has no end`,
      );
    } else if (start)
      assert(start.isForgotten || start.isVoid, `${name} began, but reads ${line.outcome}`);
    else if (beyondControl.misled || hasForgotten) return;
    else if (line.outcome === 'noPower') {
      const [from, to] = line.type === 'alarm' ? [at, at + HALF_HOUR_MS] : [at - HALF_HOUR_MS, at];
      const isInCut = cuts.some(({ heldAfter = [], ...cut }) => {
        const isStillHeld = plainRuns(heldAfter, at - 1, at)
          .map(nameOf)
          .includes(name);
        return cut.from < from + MINUTE_MS && cut.to > (isStillHeld ? to - MINUTE_MS : from);
      });
      assert(isInCut, `${name} is blamed on a power cut`);
    } else {
      assert(!owed.has(name), `${name} was held, but reads ${line.outcome}`);
      assert.notEqual(line.outcome, 'clockJump', `${name} is blamed on the clock`);
    }
  }

  return {
    noteAnswer,

    noteSave() {
      savedAt = clocks.now;
      for (const start of starts.values()) start.isUnsaved = false;
    },

    notePowerOff() {
      cuts.push({ from: clocks.now, to: Infinity });
      for (const start of starts.values()) start.isForgotten ||= start.isUnsaved;
    },

    noteLostMemory: () => void (hasForgotten = true),

    noteBoot(controller: Controller, isOnline: boolean) {
      if (cuts.length > 0) cuts.at(-1)!.to = clocks.now;
      held = controller.memory.plan?.schedules ?? [];
      hasHeardServer = false;
      if (isOnline) noteAnswer();
      const slowBy = clocks.now - controller.now();
      if (!isOnline && Math.abs(slowBy) > MINUTE_MS) mayBeMisled = true;
      // A clock that ran slow in the cut hides that much of it, during which nothing was on.
      const hidden = Math.max(0, Math.min(slowBy, clocks.now - savedAt));
      if (controller.memory.manualHeat || controller.memory.timers.length) heatAllowance += hidden;
      if (controller.memory.motion) motionDeadline += hidden;
    },

    noteCommand({ kind, payload }: any, { heaterOn, motionProgram }: Controller['state']) {
      if (kind === 'setHeater' && payload.on && !heaterOn) heatDeadline = clocks.now + 2 * HOUR_MS;
      if (kind === 'setMotion' && motionProgram === 'none')
        motionDeadline = clocks.now + HALF_HOUR_MS;
    },

    noteActivity(activity: Activity, controller: Controller, isUnsaved: boolean) {
      const ended = activity.kind === 'ended' && starts.get(nameOf(activity.run));
      if (ended) Object.assign(ended, { hasEnded: true, isUnsaved });
      if (activity.kind !== 'rang' && activity.kind !== 'warmed') return;
      if (activity.kind === 'rang') noteRing(activity, controller);
      else heatDeadline = Math.max(heatDeadline, clocks.now + activity.at - controller.now());
      assert(activity.at - controller.now() <= HALF_HOUR_MS, `${nameOf(activity)} began too soon`);
      starts.set(nameOf(activity), {
        when: clocks.now,
        ownTime: controller.now(),
        alarmAt: activity.kind === 'rang' ? activity.at : null,
        hasEnded: false,
        isUnsaved,
        isForgotten: false,
        isVoid: false,
      });
    },

    /** Called after each step of the controller. */
    look(controller: Controller) {
      const now = controller.now();
      if (Math.abs(now - clocks.now) > MINUTE_MS) {
        assert(mayBeMisled, 'the controller’s clock is wrong, though it could know better');
        beyondControl.misled = 1;
      }
      if (now < seenTime) followStepBack(now);
      for (const run of plainRuns(held, seenTime, now)) owed.set(nameOf(run), run);
      seenTime = now;
      held = controller.memory.plan?.schedules ?? [];
      if (cuts.length > 0) cuts.at(-1)!.heldAfter ??= held;

      const ringing = controller.memory.alarms.map(nameOf);
      assert.equal(new Set(ringing).size, ringing.length, 'an alarm is under way twice');
      for (const name of ringing.filter((each) => starts.get(each)!.hasEnded)) {
        assert(starts.get(name)!.isForgotten, `${name} came back after its end`);
        starts.get(name)!.hasEnded = false;
        beyondControl.rangAgainUnsaved++;
      }

      const { heaterOn, motionProgram } = controller.state;
      assert(
        !heaterOn || clocks.now < heatDeadline + heatAllowance,
        'the heat outlasts its length',
      );
      assert(
        motionProgram === 'none' || clocks.now < motionDeadline,
        'the motion outlasts its length',
      );
      if (heaterOn) counts.heatedEpochs++;
      else heatAllowance = 0;
      if (heaterOn && clocks.now >= heatDeadline) beyondControl.heatResumedLate = 1;
    },

    /** `asked` are the runs that were saved when their time came. */
    verify(history: any[], asked: any[]) {
      const lines = new Map(history.map((line) => [nameOf(line), line]));
      assert.equal(lines.size, history.length, 'a run has two lines');
      const hasLine = ({ type, at }: any) =>
        history.some((line) => line.type === type && Date.parse(line.at) === at);
      for (const [name, run] of owed) {
        if (starts.has(name) || run.at > clocks.now) continue;
        const outcome = lines.get(name)?.outcome;
        const hasReason = outcome ? ['noPower', 'clockJump'].includes(outcome) : hasLine(run);
        assert(hasReason || hasForgotten, `${name} was held, never began, and reads ${outcome}`);
      }
      for (const run of asked) assert(hasLine(run), `${nameOf(run)} was asked for and has no line`);
      for (const [name, line] of lines) checkReason(name, line);
      return { ...counts, ...beyondControl };
    },
  };
}

export type Observer = ReturnType<typeof createObserver>;
