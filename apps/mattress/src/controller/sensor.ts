import { EPOCH_MS, EPOCHS_PER_MINUTE, HOUR_MS, MAX_EPOCHS } from '@smart-mattress/domain';
import { outOfBedAt, STAGE_CODES, type Instant, type Stage } from '@smart-mattress/domain';

import type { Memory, SensedRecording } from './memory';

/** What the sensor found in the 30 seconds that have just ended. */
export type Reading = 'empty' | 'missed' | { stage: Stage; movement: number; simulated?: boolean };

/** After this long with no reading, the last one says nothing about the bed. */
const READING_LIFETIME_MS = 3 * EPOCH_MS;
/** A longer silence, such as a power cut, ends the recording. A shorter one is missed epochs. */
const MAX_SILENCE_MS = 3 * HOUR_MS;
/** After this many missed epochs in a row, it is not known whether the bed is occupied. */
const MAX_UNSURE_EPOCHS = 5 * EPOCHS_PER_MINUTE;
const HAS_STAGE = /[^-]/;

function hasFreshReading({ sensor }: Memory, now: Instant): boolean {
  return Math.abs(now - sensor.readAt) < READING_LIFETIME_MS;
}

export function readsEmpty(memory: Memory, now: Instant): boolean {
  return hasFreshReading(memory, now) && memory.sensor.emptyEpochs > 0;
}

/** A missed reading counts as occupied. With no reading, neither this nor `readsEmpty` is true. */
export function readsOccupied(memory: Memory, now: Instant): boolean {
  return hasFreshReading(memory, now) && memory.sensor.emptyEpochs === 0;
}

export function hasBeenEmptyForAMinute({ sensor }: Memory): boolean {
  return sensor.emptyEpochs >= EPOCHS_PER_MINUTE;
}

/** What the server is told: null when the sensor does not know. */
export function occupancyOf(memory: Memory, now: Instant): boolean | null {
  if (!hasFreshReading(memory, now)) return null;
  if (!memory.recording) return readsEmpty(memory, now) ? false : null;
  return HAS_STAGE.test(memory.recording.stages.slice(-MAX_UNSURE_EPOCHS)) || null;
}

/** A recording of nothing but missed epochs is a faulty sensor, not a night, and is dropped. */
export function closeRecording(memory: Memory): Memory {
  const { recording, unstoredRecordings } = memory;
  if (!recording) return memory;
  const finished = HAS_STAGE.test(recording.stages) ? [recording] : [];
  return { ...memory, recording: null, unstoredRecordings: [...unstoredRecordings, ...finished] };
}

export function closeSilentRecording(memory: Memory, now: Instant): Memory {
  const isSilent = memory.recording && now >= outOfBedAt(memory.recording) + MAX_SILENCE_MS;
  return isSilent ? closeRecording(memory) : memory;
}

export function listSensorDeadlines({ sensor, recording }: Memory): Instant[] {
  const staleAt = sensor.readAt + READING_LIFETIME_MS;
  return recording ? [staleAt, outOfBedAt(recording) + MAX_SILENCE_MS] : [staleAt];
}

/**
 * The place of the epoch that ends at `now`. Going by the time keeps a night right across gaps. A
 * reading that comes early goes one place on, so that it does not replace the one before.
 */
function epochIndexAt({ inBedAt, stages }: SensedRecording, now: Instant): number {
  const index = Math.round((now - inBedAt) / EPOCH_MS) - 1;
  return index < stages.length ? index + 1 : index;
}

function canTakeEpoch(recording: SensedRecording, now: Instant): boolean {
  const index = epochIndexAt(recording, now);
  return index >= recording.stages.length - 1 && index < MAX_EPOCHS;
}

function recordEpoch(before: Memory, reading: Exclude<Reading, 'empty'>, now: Instant): Memory {
  const isOpen = before.recording !== null && canTakeEpoch(before.recording, now);
  const memory = isOpen ? closeSilentRecording(before, now) : closeRecording(before);
  const recording = memory.recording ?? {
    inBedAt: now - EPOCH_MS,
    stages: '',
    movement: [],
    simulated: false,
    planVersion: memory.plan?.version,
  };
  const index = epochIndexAt(recording, now);
  const sensed = reading === 'missed' ? null : reading;
  // Half a minute out of bed is time awake. Any other gap was missed.
  const earlier =
    recording.stages + STAGE_CODES.awake.repeat(Math.min(1, memory.sensor.emptyEpochs));
  const stages = earlier.slice(0, index).padEnd(index, STAGE_CODES.missed);
  const movement = recording.movement.slice(0, index);
  while (movement.length < index) movement.push(0);
  return {
    ...memory,
    recording: {
      ...recording,
      stages: stages + STAGE_CODES[sensed?.stage ?? 'missed'],
      movement: [...movement, sensed?.movement ?? 0],
      simulated: recording.simulated || sensed?.simulated === true,
    },
    hasSlept: memory.hasSlept || (sensed !== null && sensed.stage !== 'awake'),
  };
}

export function takeReading(memory: Memory, reading: Reading, now: Instant): Memory {
  if (reading === 'empty') {
    const emptyEpochs = Math.min(EPOCHS_PER_MINUTE, memory.sensor.emptyEpochs + 1);
    const emptier = { ...memory, sensor: { readAt: now, emptyEpochs } };
    return hasBeenEmptyForAMinute(emptier) ? closeRecording(emptier) : emptier;
  }
  return {
    ...recordEpoch(memory, reading, now),
    sensor: { readAt: now, emptyEpochs: 0 },
    alarms: memory.alarms.map((alarm) => ({ ...alarm, wasOccupied: true })),
  };
}
