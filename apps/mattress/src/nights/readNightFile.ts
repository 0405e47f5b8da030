import { readFileSync, statSync } from 'node:fs';

import { instant } from '@smart-mattress/contract';
import {
  EPOCH_MS,
  MAX_EPOCHS,
  MAX_MOVEMENT,
  SECOND_MS,
  STAGES_PATTERN,
} from '@smart-mattress/domain';
import { z } from 'zod';

import type { Night } from './night';

const MAX_BYTES = 1_000_000;
const BEDTIME_MIN = 23 * 60;
const EPOCH_SECONDS = EPOCH_MS / SECOND_MS;
const MOVEMENT_RULE = `must be a whole number from 0 to ${MAX_MOVEMENT}, or null`;

const nightFile = z.object(
  {
    stages: z
      .string('must be a string with one of a, l, d or - for each 30 seconds')
      .overwrite((stages) => stages.normalize('NFKC').replace(/\s/g, '').toLowerCase())
      .min(1, 'is empty')
      .max(MAX_EPOCHS, `is longer than 24 hours (${MAX_EPOCHS} epochs)`)
      .superRefine((stages, context) => {
        const codes = [...stages];
        const stray = codes.findIndex((code) => !STAGES_PATTERN.test(code));
        if (stray < 0) return;
        const found = `${JSON.stringify(codes[stray])} at epoch ${stray + 1}`;
        context.addIssue(`has ${found}; only a, l, d and - are stages`);
      }),
    movement: z
      .array(
        z.int(MOVEMENT_RULE).min(0, MOVEMENT_RULE).max(MAX_MOVEMENT, MOVEMENT_RULE).nullable(),
        'must be a list, or null',
      )
      .nullish(),
    epochSeconds: z.literal(EPOCH_SECONDS, `must be ${EPOCH_SECONDS}`).nullish(),
    inBedAt: z
      .string()
      .refine((text) => instant.safeParse(text).success, 'must be like 2027-01-10T23:00:00+09:00')
      .nullish(),
    simulated: z.boolean('must be true or false').nullish(),
  },
  'must hold one JSON object with a `stages` string',
);

export interface NightFile extends Night {
  /** Null leaves the date to whoever replays it. */
  inBedAt: string | null;
}

function readJson(path: string): unknown {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) throw new Error('there is no such file');
  if (!stats.isFile()) throw new Error('is not a file');
  if (stats.size > MAX_BYTES) throw new Error('is over 1 MB, too large to be one night');
  const text = new TextDecoder().decode(readFileSync(path));
  try {
    return JSON.parse(text);
  } catch (cause) {
    const detail = (cause as Error).message.replace(/[\p{Cc}\s]+/gu, ' ');
    throw new Error(`is not JSON in UTF-8 (${detail})`, { cause });
  }
}

function parseNight(json: unknown): NightFile {
  const parsed = nightFile.safeParse(json);
  if (!parsed.success) {
    const { path, message } = parsed.error.issues[0]!;
    throw new Error(`${z.core.toDotPath(path)} ${message}`.trim());
  }
  const { stages, movement, inBedAt, simulated } = parsed.data;
  if (movement && movement.length !== stages.length) {
    throw new Error(`has ${stages.length} stages but ${movement.length} movement values`);
  }
  return {
    stages,
    movement: Array.from(stages, (_, epoch) => movement?.[epoch] ?? 0),
    simulated: simulated ?? false,
    bedtimeMin: BEDTIME_MIN,
    inBedAt: inBedAt ?? null,
  };
}

/** Throws one line that names the file and its fault. */
export function readNightFile(path: string): NightFile {
  try {
    return parseNight(readJson(path));
  } catch (cause) {
    throw new Error(`${path}: ${(cause as Error).message}`, { cause });
  }
}
