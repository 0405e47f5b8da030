import type { RecordingUpload } from '@smart-mattress/contract';
import { shiftDate, lastNightAt, nightOf, toIso } from '@smart-mattress/domain';
import type { Instant, LocalDate } from '@smart-mattress/domain';

import type { Memory } from '../controller/memory';
import { recordedSpans, type RecordingStore } from '../storage/recordings';
import { generateNight } from './generateNight';
import { placeOn, placeOnFreeNight, type Diary } from './placeNight';
import type { NightFile } from './readNightFile';

export interface Recorded {
  key: string;
  nightOf: LocalDate;
  recording: RecordingUpload;
}

/** Records made-up and replayed nights for a controller, on dates that it has not used. */
export class Nightbook {
  private readonly store: RecordingStore;
  private readonly time: Omit<Diary, 'recorded'>;

  constructor(store: RecordingStore, { plan }: Pick<Memory, 'plan'>, now: Instant) {
    // Until it is linked, the mattress is taken to stand where this computer does.
    const hostOffsets = [{ from: toIso(0), minutes: -new Date(now).getTimezoneOffset() }];
    this.store = store;
    this.time = { now, utcOffsets: plan?.linkId ? plan.utcOffsets : hostOffsets };
  }

  get lastNight(): LocalDate {
    return lastNightAt(this.time.now, this.time.utcOffsets, null);
  }

  /** Ascending. */
  get usedDates(): LocalDate[] {
    return this.diary.recorded.map(({ from }) => nightOf(from, this.time.utcOffsets)).sort();
  }

  replay({ inBedAt, ...night }: NightFile): Recorded {
    if (inBedAt === null) return this.add(placeOnFreeNight(night, this.diary));
    const { stages, movement, simulated } = night;
    return this.add({ inBedAt, stages, movement, simulated });
  }

  /** Makes up a night for each of these dates that is free. */
  makeUpOn(dates: readonly LocalDate[], seed: number): Recorded[] {
    const { diary } = this;
    return dates
      .flatMap((date) => placeOn(generateNight(seed, date), date, diary) ?? [])
      .map((recording) => this.add(recording));
  }

  /** Makes up nights for the latest `count` free dates. Gives them newest first. */
  makeUp(count: number, seed: number): Recorded[] {
    const { diary } = this;
    const used = new Set(this.usedDates);
    const made: Recorded[] = [];
    for (let date = this.lastNight; made.length < count; date = shiftDate(date, -1)) {
      const recording = used.has(date) ? null : placeOn(generateNight(seed, date), date, diary);
      if (recording) made.push(this.add(recording));
    }
    return made;
  }

  private get diary(): Diary {
    return { ...this.time, recorded: recordedSpans(this.store) };
  }

  private add(recording: RecordingUpload): Recorded {
    const date = nightOf(Date.parse(recording.inBedAt), this.time.utcOffsets);
    return { key: this.store.add(recording), nightOf: date, recording };
  }
}
