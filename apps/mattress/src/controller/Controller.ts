import { isDeepStrictEqual } from 'node:util';

import { MAX_EVENTS_PER_SYNC } from '@smart-mattress/contract';
import type { DeviceState, Plan, SyncAnswer, SyncRequest } from '@smart-mattress/contract';
import {
  HOUR_MS,
  MAX_WAIT_SECONDS,
  RING_MS,
  SECOND_MS,
  type Instant,
} from '@smart-mattress/domain';

import { adoptPlan } from './adoptPlan';
import { WELL_BEHAVED, type Behaviour } from './behaviour';
import { confirmAcks, receiveCommand, runDueCommands, unreportedAcks } from './commands';
import { correctClock } from './correctClock';
import { FACTORY_MEMORY, type Memory, type MemoryStore } from './memory';
import { endFinished, outputDeadlines, shiftRunning, stateOf } from './outputs';
import { nextStart, runTimetable, undoEarlyStarts, type Outcome, type Step } from './timetable';

const FIRMWARE = 'simulator-1.0.0';
/** A larger correction means that the clock was wrong, not that it drifted. */
const CLOCK_JUMP_MS = SECOND_MS;
const CLOCK_CHECK_EVERY_MS = HOUR_MS;

/** What somebody beside the mattress would notice. Told only once it is saved. */
export type Activity =
  | Outcome
  | { kind: 'state'; state: DeviceState; previous: DeviceState }
  | { kind: 'plan'; plan: Plan }
  | { kind: 'pairing'; pairingCode: string | null };

export interface ControllerOptions {
  /** The hardware clock, which may be wrong. */
  clock: () => Instant;
  store: MemoryStore;
  behaviour?: Partial<Behaviour>;
  onActivity?: (activity: Activity) => void;
}

export interface SyncCall {
  request: SyncRequest;
  waitSeconds: number;
  /** By the hardware clock. */
  sentAt: Instant;
}

/**
 * The controller's logic, with no timer or socket of its own. Whoever drives it calls `tick` by
 * `nextDueAt`, and carries each `beginSync` to the server and its answer to `finishSync`.
 * A new instance on the same store is a restart.
 */
export class Controller {
  behaviour: Behaviour;
  private readonly options: ControllerOptions;
  private saved: Memory;
  private shown = stateOf(FACTORY_MEMORY, 0);
  private openCall: SyncCall | null = null;
  private lastSent: SyncRequest | null = null;
  private clockCheckedAt = -Infinity;

  constructor(options: ControllerOptions) {
    this.options = options;
    this.behaviour = { ...WELL_BEHAVED, ...options.behaviour };
    this.saved = options.store.load() ?? FACTORY_MEMORY;
  }

  get memory(): Readonly<Memory> {
    return this.saved;
  }

  /** As of the last step. */
  get state(): DeviceState {
    return this.shown;
  }

  now(): Instant {
    return this.options.clock() + (this.saved.clockOffset ?? 0);
  }

  /** When `tick` next has work, by `now()`: at most a day ahead. Ask straight after a step. */
  nextDueAt(): Instant {
    const now = this.now();
    const from = Math.min(now, this.saved.checkedUntil);
    const commands = this.saved.commands.flatMap(({ runsAt }) => runsAt ?? []);
    const deadlines = outputDeadlines(this.saved).filter((deadline) => deadline > from);
    return Math.max(now, Math.min(nextStart(this.saved, from), ...commands, ...deadlines));
  }

  tick(): void {
    const now = this.now();
    const step = advance({ memory: this.saved, outcomes: [] }, now);
    // Time passing is not worth a write: a restart works the same span out again.
    const idle = { ...this.saved, checkedUntil: step.memory.checkedUntil };
    this.commit(step, now, !isDeepStrictEqual(step.memory, idle));
  }

  /** Whether there is something that the latest call did not carry. */
  hasNews(): boolean {
    const sent = this.lastSent;
    if (!sent) return true;
    const { state, held, acks, events } = this.report();
    const carried = this.openCall ? sent : { acks: [], events: [] };
    return !isDeepStrictEqual(
      [state, held?.version, acks, events],
      [sent.state, sent.held?.version, carried.acks, carried.events],
    );
  }

  /** Drops any open call: its answer, should it still come, is ignored. */
  beginSync(): SyncCall {
    const now = this.now();
    // Following the server's time keeps `seq` rising after a reset, which forgets the count.
    const floor = this.saved.clockOffset === null ? 0 : Math.floor(now);
    const memory = { ...this.saved, seq: Math.max(this.saved.seq + 1, floor) };
    this.commit(advance({ memory, outcomes: [] }, now), now);
    const request = this.report();
    const sentAt = this.options.clock();
    // Only a call that the server does not hold bounds the clock closely, or confirms at once.
    const isClockDue = sentAt - this.clockCheckedAt > CLOCK_CHECK_EVERY_MS;
    const isUrgent = isClockDue || request.acks.length + request.events.length > 0;
    this.lastSent = request;
    this.openCall = { request, waitSeconds: isUrgent ? 0 : MAX_WAIT_SECONDS, sentAt };
    return this.openCall;
  }

  finishSync(call: SyncCall, answer: SyncAnswer): void {
    if (call !== this.openCall) return;
    this.openCall = null;

    const answeredAt = this.options.clock();
    const offset = this.saved.clockOffset ?? 0;
    const serverTime = Date.parse(answer.serverTime);
    const clockOffset = correctClock(offset, serverTime, call.sentAt, answeredAt);
    const now = answeredAt + clockOffset;
    const hasJumped = Math.abs(clockOffset - offset) > CLOCK_JUMP_MS;
    if (hasJumped) this.clockCheckedAt = -Infinity;
    else if (call.waitSeconds === 0) this.clockCheckedAt = answeredAt;

    const setBackBy = Math.min(0, clockOffset - offset);
    // An alarm that came a few minutes early has done its job; to ring it again would double it.
    const kept = -setBackBy > RING_MS ? undoEarlyStarts(this.saved, now) : this.saved;
    const confirmed = new Set(call.request.events.map(({ id }) => id));
    const memory: Memory = {
      ...confirmAcks(shiftRunning(kept, setBackBy), call.request.acks),
      clockOffset,
      pairingCode: answer.pairingCode,
      checkedUntil: Math.min(this.saved.checkedUntil, now),
      events: this.saved.events.filter(({ id }) => !confirmed.has(id)),
    };
    // The old plan answers for the time up to now, so the new one is never blamed for the past.
    let step = advance({ memory, outcomes: [] }, now);
    if (answer.plan) {
      const adopted = adoptPlan(step.memory, answer.plan, this.behaviour, now);
      step = { memory: adopted.memory, outcomes: [...step.outcomes, ...adopted.outcomes] };
    }
    // A clock that has just jumped cannot judge expiry. Unacknowledged commands come again.
    for (const command of hasJumped ? [] : answer.commands) {
      step = { ...step, memory: receiveCommand(step.memory, command, this.behaviour, now) };
    }
    this.commit(advance(step, now), now);
  }

  private report(): SyncRequest {
    const { seq, plan, refused, events } = this.saved;
    return {
      firmware: FIRMWARE,
      seq,
      state: this.shown,
      held: plan && {
        version: plan.version,
        timeZone: plan.timeZone,
        away: plan.away,
        schedules: plan.schedules,
      },
      refused,
      acks: unreportedAcks(this.saved),
      events: events.slice(0, MAX_EVENTS_PER_SYNC),
    };
  }

  private commit({ memory, outcomes }: Step, now: Instant, mustSave = true): void {
    if (mustSave) this.options.store.save(memory);
    const { plan, pairingCode } = this.saved;
    const previous = this.shown;
    this.saved = memory;
    this.shown = stateOf(memory, now);

    const tell = this.options.onActivity;
    if (!tell) return;
    if (memory.pairingCode !== pairingCode) {
      tell({ kind: 'pairing', pairingCode: memory.pairingCode });
    }
    if (memory.plan && memory.plan.version !== plan?.version) {
      tell({ kind: 'plan', plan: memory.plan });
    }
    for (const outcome of outcomes) tell(outcome);
    if (!isDeepStrictEqual(this.shown, previous)) {
      tell({ kind: 'state', state: this.shown, previous });
    }
  }
}

/** Commands go first, so that a stop meant for something else cannot silence an alarm now due. */
function advance({ memory, outcomes }: Step, now: Instant): Step {
  const step = runTimetable(runDueCommands(endFinished(memory, now), now), now);
  return { memory: step.memory, outcomes: [...outcomes, ...step.outcomes] };
}
