import type { RecordingUpload } from '@smart-mattress/contract';
import { joinRecordings, lastNightAt, middleOf, nightOf } from '@smart-mattress/domain';
import { daysBetween, shiftDate, spanOf, toIso } from '@smart-mattress/domain';
import type { Instant, LocalDate, Recording } from '@smart-mattress/domain';

import type { Memory } from '../controller/memory';
import { recordedSpans, type RecordingStore } from '../storage/recordings';
import { FORTNIGHT, generateLife } from './generateLife';
import type { NightOfLife } from './night';
import { placeOn, placeOnFreeNight, type Diary, type PlacedNight } from './placeNight';
import type { NightFile } from './readNightFile';
import type { Sleeper } from './sleepers';

export type { Sleeper };

export interface Recorded {
  keys: string[];
  nightOf: LocalDate;
  /** The main sleep, with its uploads joined as the server will join them. */
  recording: Recording;
}

function toRecording(upload: RecordingUpload): Recording {
  return { ...upload, inBedAt: Date.parse(upload.inBedAt) };
}

/** Records made-up and replayed nights for a controller, on dates that it has not used. */
export class Nightbook {
  private readonly store: RecordingStore;
  private readonly planVersion: string | undefined;
  private readonly time: Pick<Diary, 'now' | 'utcOffsets'>;

  constructor(store: RecordingStore, { plan }: Pick<Memory, 'plan'>, now: Instant) {
    // Until it is linked, the mattress is taken to stand where this computer does.
    const hostOffsets = [{ from: toIso(0), minutes: -new Date(now).getTimezoneOffset() }];
    this.store = store;
    this.planVersion = plan?.version;
    this.time = { now, utcOffsets: plan?.linkId ? plan.utcOffsets : hostOffsets };
  }

  get lastNight(): LocalDate {
    return lastNightAt(this.time.now, this.time.utcOffsets, null);
  }

  /** Ascending. */
  get usedDates(): LocalDate[] {
    return [...this.diary.usedDates].sort();
  }

  replay({ inBedAt, ...night }: NightFile): Recorded {
    if (inBedAt === null) {
      return this.add(placeOnFreeNight({ sleep: [night], others: [] }, this.diary));
    }
    const { stages, movement, simulated } = night;
    const upload = { inBedAt, stages, movement, simulated };
    const date = nightOf(middleOf(spanOf(toRecording(upload))), this.time.utcOffsets);
    return this.add({ nightOf: date, sleep: [upload], others: [] });
  }

  /** Makes up a night for each of these dates that is free. */
  makeUpOn(dates: readonly LocalDate[], seed: number): Recorded[] {
    const { diary } = this;
    return dates
      .flatMap((date) => placeOn(this.lifeOn(date, seed, 'ordinary'), date, diary) ?? [])
      .map((placed) => this.add(placed));
  }

  /** Makes up nights for the latest `count` free dates. Gives them newest first. */
  makeUp(count: number, seed: number, sleeper: Sleeper = 'ordinary'): Recorded[] {
    const { diary } = this;
    const made: Recorded[] = [];
    for (let date = this.lastNight; made.length < count; date = shiftDate(date, -1)) {
      if (diary.usedDates.has(date)) continue;
      const placed = placeOn(this.lifeOn(date, seed, sleeper), date, diary);
      if (placed) made.push(this.add(placed));
    }
    return made;
  }

  /** Brief beyond a fortnight, so that ten years are quick to upload and fit the server's quota. */
  private lifeOn(date: LocalDate, seed: number, sleeper: Sleeper): NightOfLife {
    return generateLife(seed, date, sleeper, daysBetween(date, this.lastNight) >= FORTNIGHT);
  }

  private get diary(): Diary {
    const recorded = recordedSpans(this.store);
    const dates = recorded.map((span) => nightOf(middleOf(span), this.time.utcOffsets));
    return { ...this.time, recorded, usedDates: new Set(dates) };
  }

  private add({ nightOf, sleep, others }: PlacedNight): Recorded {
    const keys = [...sleep, ...others].map((upload) =>
      this.store.add({ ...upload, planVersion: this.planVersion }),
    );
    const pieces = sleep.map(toRecording);
    const sessions = joinRecordings(pieces, this.time.utcOffsets);
    const [longest] = [...sessions, ...pieces].sort((a, b) => b.stages.length - a.stages.length);
    return { keys, nightOf, recording: longest! };
  }
}
