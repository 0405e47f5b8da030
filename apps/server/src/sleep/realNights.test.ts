import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { deepMinBetween, shiftDate } from '@smart-mattress/domain';
import { expect, it, onTestFinished } from 'vitest';

import { startTestServer } from '../testing/server';

const { NIGHTS_DIR } = process.env;
const TOTALS = ['inBedMin', 'asleepMin', 'deepMin', 'onsetMin'];

it.skipIf(!NIGHTS_DIR)('gives each night file in NIGHTS_DIR its expected totals', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { member, mattress } = await server.addSleeper();
  const files = readdirSync(NIGHTS_DIR!).filter((name) => name.endsWith('.json'));
  expect(files).not.toEqual([]);
  for (const [index, name] of files.entries()) {
    const { stages, movement, expected } = JSON.parse(
      readFileSync(join(NIGHTS_DIR!, name), 'utf8'),
    );
    const date = shiftDate('2027-01-01', -index);
    await mattress.upload({
      inBedAt: `${date}T22:00:00+09:00`,
      stages,
      movement: Array.from(stages, (_, epoch) => movement?.[epoch] ?? 0),
    });
    const { sessions } = await member.read(`/sessions?from=${date}&to=${date}&epochs=none`);
    // The files count half minutes; the report rounds down.
    expect
      .soft(sessions, name)
      .toMatchObject([
        Object.fromEntries(TOTALS.map((total) => [total, Math.floor(expected[total])])),
      ]);
    const [{ cycleBounds, deepMin }] = sessions;
    const deepByCycle = cycleBounds.map(([start, end]) => deepMinBetween(stages, start, end));
    expect
      .soft(
        deepByCycle.reduce((sum, minutes) => sum + minutes),
        name,
      )
      .toBe(deepMin);
  }
});
