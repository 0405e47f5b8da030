import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { STAGES_PATTERN } from '@smart-mattress/domain';
import { z } from 'zod';

const referenceNight = z
  .object({
    source: z.string(),
    person: z.string(),
    psg: z.string().regex(/^[W123R]+$/),
    stages: z.string().regex(STAGES_PATTERN),
    sensorStages: z.string().regex(STAGES_PATTERN).nullish(),
    movement: z.array(z.number().nullable()).nullish(),
    expected: z.object({ cycleBounds: z.array(z.tuple([z.int(), z.int()])).min(1) }),
  })
  .refine(
    ({ stages, psg, sensorStages, movement }) =>
      [psg, sensorStages, movement].every((epochs) => !epochs || epochs.length === stages.length),
    'psg, sensorStages and movement must be as long as stages',
  );

export type ReferenceNight = z.infer<typeof referenceNight>;

function readNight(file: string): ReferenceNight {
  try {
    return referenceNight.parse(JSON.parse(readFileSync(file, 'utf8')));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`${file} is not a reference night.\n${cause}`);
  }
}

export function readNights(folder: string): ReferenceNight[] {
  const names = readdirSync(folder).filter((name) => name.endsWith('.json'));
  if (names.length === 0) throw new Error(`${folder} holds no .json nights.`);
  return names.sort().map((name) => readNight(join(folder, name)));
}

/** The nights that a sensor staged too, with its stages in place of the experts'. */
export function toSensorNights(nights: readonly ReferenceNight[]): ReferenceNight[] {
  return nights.flatMap((night) =>
    night.sensorStages ? [{ ...night, stages: night.sensorStages }] : [],
  );
}
