import { RUN_CAUSES, RUN_OUTCOMES } from '@smart-mattress/domain';
import { expect, test, vi } from 'vitest';

import { i18n } from '@/copy/i18n';

import { describeRun } from './describeRun';

vi.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

function tell(run: object, language = 'en') {
  const whole: any = {
    type: 'alarm',
    at: '06:30',
    startedAt: null,
    endedAt: null,
    cause: null,
    snoozes: 0,
    ...run,
  };
  return describeRun(whole, i18n.getFixedT(language), (time) => time);
}

test.each([
  [
    { outcome: 'unanswered', startedAt: '06:30', endedAt: '07:00' },
    'Rang at 06:30. Not answered by 07:00.',
  ],
  [
    { outcome: 'stopped', startedAt: '06:10', endedAt: '06:20', cause: 'lateArrival', snoozes: 1 },
    'Rang late, at 06:10, when it reached the mattress. Snoozed once. Stopped at 06:20.',
  ],
  [{ outcome: 'noPower' }, 'Didn’t ring: the mattress had no power.'],
  [{ outcome: 'started' }, 'Rang.'],
  [{ type: 'heater', outcome: 'underWay', startedAt: '22:00' }, 'Warming since 22:00.'],
  [
    { type: 'heater', outcome: 'stopped', startedAt: '22:00', endedAt: '22:05' },
    'Warmed from 22:00 to 22:05. Cut short from the app.',
  ],
])('%j reads "%s"', (run, text) => {
  expect(tell(run)).toBe(text);
});

test.each(['en', 'ja'])('every outcome and cause has whole sentences in %s', (language) => {
  const runs = ['alarm', 'heater'].flatMap((type) =>
    RUN_OUTCOMES.flatMap((outcome) =>
      RUN_CAUSES.flatMap((cause) => [
        { type, outcome, cause },
        { type, outcome, cause, startedAt: '06:00', endedAt: '06:10' },
      ]),
    ),
  );
  const texts = runs.map((run) => tell(run, language));
  expect(texts.filter((text) => /history\.|{{|null/.test(text) || !/[.。]$/.test(text))).toEqual(
    [],
  );
});
