import { HOUR_MS, MINUTE_MS, SECOND_MS, type Instant } from '@smart-mattress/domain';

import type { Memory } from './memory';

/** A larger difference means that a clock was wrong, not that it drifted. */
export const DRIFT_MS = SECOND_MS;
const MAX_TRUSTED_STEP_MS = MINUTE_MS;
const MAX_DISAGREEMENT_MS = HOUR_MS;
const CHECK_EVERY_MS = HOUR_MS;
const HARDWARE_AGREEMENT_MS = 5 * SECOND_MS;

export interface ClockSources {
  /** The hardware clock. It runs through a power cut, but may be wrong or step at any time. */
  clock: () => Instant;
  /** Milliseconds from any origin that never step. Without it, `clock` must never step. */
  uptime?: () => number;
}

/** The time that the controller spent switched off, from its last save to its boot. */
export interface Outage {
  from: Instant;
  to: Instant;
}

export interface Moment {
  now: Instant;
  /** Null once the server has been heard since the boot. */
  outage: Outage | null;
}

export interface ClockStep {
  byMs: number;
  /** Times noted from here on were wrong by `byMs`. Earlier ones were right. */
  wrongSince: Instant;
  /** The hardware clock agreed with the old time, so what ran by that time probably ran rightly. */
  isDoubtful: boolean;
}

/** How far the server's clock may be ahead of the controller's. */
export interface ServerLead {
  least: number;
  most: number;
}

function distanceTo({ least, most }: ServerLead, value: number): number {
  return Math.min(most, Math.max(least, value)) - value;
}

/** The controller's time: read from the hardware clock at boot, and counted from there on. */
export class Clock {
  /** Whether the server has been heard since the boot. */
  isSet = false;
  /** The hardware clock was behind the last save, so time is counted on from that save. */
  isGuessed: boolean;
  readonly uptime: () => number;
  private readonly readHardware: () => Instant;
  private readonly bootUptime: number;
  private offset: number;
  private disagreesSince: number | null = null;
  private checkedAt = -Infinity;

  constructor(
    { clock, uptime = clock }: ClockSources,
    { clockOffset, checkedUntil }: Pick<Memory, 'clockOffset' | 'checkedUntil'>,
  ) {
    this.readHardware = clock;
    this.uptime = () => Math.floor(uptime());
    this.bootUptime = this.uptime();
    const bootedAt = clock() + clockOffset;
    this.isGuessed = bootedAt < checkedUntil - DRIFT_MS;
    this.offset = (this.isGuessed ? checkedUntil + 1 : bootedAt) - this.bootUptime;
  }

  now(): Instant {
    return this.uptime() + this.offset;
  }

  get bootedAt(): Instant {
    return this.bootUptime + this.offset;
  }

  get hardwareOffset(): number {
    return this.now() - this.readHardware();
  }

  /** Only a call that the server does not hold measures the time closely. */
  get needsCheck(): boolean {
    return this.uptime() - this.checkedAt > CHECK_EVERY_MS;
  }

  /**
   * Takes in the time of an answer to a call made at the uptime `sentAt`. The server read its clock
   * at some point of the round trip, so a clock within that range is left alone. Gives the step that
   * was made, and the lead that the server still has.
   */
  follow(
    serverTime: Instant,
    sentAt: number,
    wasHeld: boolean,
  ): { step: ClockStep; serverLead: ServerLead } {
    const answeredAt = this.uptime();
    const least = serverTime - answeredAt - this.offset;
    const lead = { least, most: least + Math.max(0, answeredAt - sentAt) };
    const difference = distanceTo(lead, 0);
    const isDrift = Math.abs(difference) <= DRIFT_MS;
    const isSmall = Math.abs(difference) <= MAX_TRUSTED_STEP_MS;
    this.disagreesSince = isSmall ? null : (this.disagreesSince ?? answeredAt);

    // A held call can make a large step look small, so a small one is measured again first.
    const isUnclear = wasHeld && isSmall && !isDrift;
    const wrongSince = isUnclear ? null : this.judgeDifference(difference, lead);
    const byMs = wrongSince === null ? 0 : difference;
    if (wrongSince !== null) this.disagreesSince = null;
    if (!wasHeld) this.checkedAt = answeredAt;
    else if (isUnclear || Math.abs(byMs) > DRIFT_MS) this.checkedAt = -Infinity;
    const isDoubtful = this.isSet && Math.abs(this.hardwareOffset) <= HARDWARE_AGREEMENT_MS;
    this.offset += byMs;
    this.isSet = true;
    this.isGuessed = false;
    return {
      step: { byMs, wrongSince: wrongSince ?? Infinity, isDoubtful },
      serverLead: isDrift
        ? { least: 0, most: 0 }
        : { least: lead.least - byMs, most: lead.most - byMs },
    };
  }

  /** Since when the controller's time has been wrong, or null when it is trusted over the server's. */
  private judgeDifference(difference: number, lead: ServerLead): Instant | null {
    if (!this.isSet) return this.bootedAt;
    if (this.disagreesSince === null) return -Infinity;
    // Two clocks outvote the count. It stands still while a computer sleeps, so when it is behind,
    // the missing time may really have passed.
    if (Math.abs(distanceTo(lead, -this.hardwareOffset)) <= HARDWARE_AGREEMENT_MS) {
      return difference > 0 ? Infinity : -Infinity;
    }
    return this.uptime() - this.disagreesSince > MAX_DISAGREEMENT_MS ? -Infinity : null;
  }
}
