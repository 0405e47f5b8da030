import { isDeepStrictEqual } from 'node:util';

import type { DeviceState, SyncAnswer, SyncRequest } from '@smart-mattress/contract';
import { MAX_WAIT_SECONDS, type Instant } from '@smart-mattress/domain';

import type { RecordingStore } from '../storage/recordings';
import { listActivities, type Activity, type Snapshot } from './activity';
import { adoptPlan } from './adoptPlan';
import { advanceAlarms } from './alarms';
import { applyClockStep } from './applyClockStep';
import { WELL_BEHAVED, type Behaviour } from './behaviour';
import { Clock, type ClockSources, type Moment } from './Clock';
import { confirmAcks, receiveCommand, runDueCommands } from './commands';
import { toControllerTime, unreportedAcks } from './commands';
import { advanceHeat, endHeat } from './heat';
import { FACTORY_MEMORY, type Memory, type MemoryStore } from './memory';
import { advanceMotion, endMotion } from './motion';
import { confirmEvents, listUnreportedEvents } from './runs';
import { Saver } from './Saver';
import { closeRecording, closeSilentRecording, takeReading, type Reading } from './sensor';
import { listStateDeadlines, stateOf } from './state';
import { nextStart, runTimetable } from './timetable';
import { ringIfStirring } from './wakeWindow';

const FIRMWARE = 'simulator-2.0.0';

export interface ControllerOptions extends ClockSources {
  store: MemoryStore;
  /** Takes the recordings made from the sensor's readings. */
  recordings?: RecordingStore;
  behaviour?: Partial<Behaviour>;
  onActivity?: (activity: Activity) => void;
}

export interface SyncCall {
  request: SyncRequest;
  waitSeconds: number;
  /** The uptime at which the call was made. */
  sentAt: number;
}

/** Commands go before the timetable, so that a stop for something else cannot silence a new alarm. */
function advance(memory: Memory, moment: Moment): Memory {
  const { now } = moment;
  const running = advanceMotion(advanceHeat(advanceAlarms(memory, moment), moment), now);
  return runTimetable(runDueCommands(closeSilentRecording(running, now), now), moment);
}

/** With the clock lost, nobody knows how long heat, motion or the night have lasted. */
function endAfterUnknownOutage(memory: Memory): Memory {
  const commands = memory.commands.map((entry) => ({ ...entry, runsAt: null }));
  return endMotion(
    endHeat(closeRecording({ ...memory, commands }), 'powerCut', memory.checkedUntil),
  );
}

/**
 * The controller's logic, with no timer or socket of its own. Whoever drives it calls `tick` by
 * `nextDueAt`, gives each reading to `sense`, and carries each `beginSync` to the server and its
 * answer to `finishSync`. A new instance on the same store is a restart.
 */
export class Controller {
  behaviour: Behaviour;
  private readonly clock: Clock;
  private readonly saver: Saver;
  private readonly onActivity: ControllerOptions['onActivity'];
  private readonly lastSavedAt: Instant;
  private current: Snapshot;
  private openCall: SyncCall | null = null;
  private lastSent: SyncRequest | null = null;

  constructor(options: ControllerOptions) {
    const saved = options.store.load() ?? FACTORY_MEMORY;
    this.behaviour = { ...WELL_BEHAVED, ...options.behaviour };
    this.clock = new Clock(options, saved);
    this.saver = new Saver(options.store, options.recordings);
    this.onActivity = options.onActivity;
    this.lastSavedAt = saved.checkedUntil;
    this.current = {
      memory: this.clock.isGuessed ? endAfterUnknownOutage(saved) : saved,
      state: stateOf(FACTORY_MEMORY, this.now()),
    };
  }

  get memory(): Readonly<Memory> {
    return this.current.memory;
  }

  /** As of the last step. */
  get state(): DeviceState {
    return this.current.state;
  }

  now(): Instant {
    return this.clock.now();
  }

  /** When `tick` next has work, by `now()`: at most a day ahead. Ask straight after a step. */
  nextDueAt(): Instant {
    const { memory } = this;
    const now = this.now();
    const from = Math.min(now, memory.checkedUntil);
    const commands = memory.commands.flatMap(({ runsAt }) => runsAt ?? []);
    const deadlines = [nextStart(memory, from), ...commands, ...listStateDeadlines(memory, from)];
    return Math.max(now, Math.min(...deadlines));
  }

  tick(): void {
    const moment = this.moment(this.clock.isSet);
    this.commit(advance(this.memory, moment), moment.now);
  }

  /** Takes the sensor's reading, which comes every 30 seconds, and ticks. */
  sense(reading: Reading): void {
    const moment = this.moment(this.clock.isSet);
    const memory = advance(takeReading(this.memory, reading, moment.now), moment);
    const hasStage = typeof reading === 'object';
    this.commit(hasStage ? ringIfStirring(memory, moment.now) : memory, moment.now);
  }

  /** Whether there is something that the latest call did not carry. */
  hasNews(): boolean {
    const sent = this.lastSent;
    if (!sent) return true;
    const { seq, state, held, acks, events } = this.report();
    const carried = this.openCall ? sent : { acks: [], events: [] };
    return !isDeepStrictEqual(
      [seq, state, held?.version, acks, events],
      [sent.seq, sent.state, sent.held?.version, carried.acks, carried.events],
    );
  }

  /** Drops any open call: its answer, should it still come, is ignored. */
  beginSync(): SyncCall {
    const { isSet } = this.clock;
    const moment = this.moment(isSet);
    // Following the time keeps `seq` rising after a reset, which forgets the count.
    const memory = { ...this.memory, seq: Math.max(this.memory.seq + 1, isSet ? moment.now : 0) };
    // The first call starts nothing, so a quick answer can put a wrong clock right before it rings.
    this.commit(isSet ? advance(memory, moment) : memory, moment.now);
    const request = this.report();
    const isUrgent = this.clock.needsCheck || request.acks.length + request.events.length > 0;
    this.lastSent = request;
    this.openCall = {
      request,
      waitSeconds: isUrgent ? 0 : MAX_WAIT_SECONDS,
      sentAt: this.clock.uptime(),
    };
    return this.openCall;
  }

  finishSync(call: SyncCall, answer: SyncAnswer): void {
    if (call !== this.openCall) return;
    this.openCall = null;
    const { request, sentAt, waitSeconds } = call;
    const wasSet = this.clock.isSet;
    const serverTime = Date.parse(answer.serverTime);
    const { step, serverLead } = this.clock.follow(serverTime, sentAt, waitSeconds > 0);
    const moment = this.moment(wasSet);
    const { now } = moment;

    const storedEvents = answer.overtakenBy === undefined ? request.events : [];
    let memory: Memory = {
      ...confirmEvents(confirmAcks(this.memory, request.acks), storedEvents),
      pairingCode: answer.pairingCode,
      seq: Math.max(this.memory.seq, answer.overtakenBy ?? 0),
    };
    // The old plan runs up to now first, so that nothing is missed between the two plans.
    memory = advance(applyClockStep(memory, step, now), moment);
    const begun = [...this.memory.alarms, ...this.memory.timers];
    if (answer.plan) memory = adoptPlan(memory, answer.plan, this.behaviour, begun, now);
    for (const command of answer.commands) {
      memory = receiveCommand(memory, toControllerTime(command, serverLead), this.behaviour, now);
    }
    this.commit(advance(memory, moment), now);
  }

  private moment(isOutageSettled: boolean): Moment {
    const outage = isOutageSettled ? null : { from: this.lastSavedAt, to: this.clock.bootedAt };
    return { now: this.now(), outage };
  }

  private report(): SyncRequest {
    const { seq, plan, refused } = this.memory;
    return {
      firmware: FIRMWARE,
      seq,
      state: this.state,
      held: plan && {
        version: plan.version,
        timeZone: plan.timeZone,
        away: plan.away,
        schedules: plan.schedules,
      },
      refused,
      acks: unreportedAcks(this.memory),
      // The first answer may show that their times are wrong, or that a miss was none.
      events: this.clock.isSet ? listUnreportedEvents(this.memory) : [],
    };
  }

  private commit(next: Memory, now: Instant): void {
    const before = this.current;
    const wasFailing = this.saver.trouble !== null;
    const { hardwareOffset: clockOffset, isSet } = this.clock;
    const memory = this.saver.save({ ...next, clockOffset }, isSet);
    this.current = { memory, state: stateOf(memory, now) };

    if (!this.onActivity) return;
    const { trouble } = this.saver;
    if ((trouble !== null) !== wasFailing) this.onActivity({ kind: 'disk', trouble });
    for (const activity of listActivities(before, this.current)) this.onActivity(activity);
  }
}
