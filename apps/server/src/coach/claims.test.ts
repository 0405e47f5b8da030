// Reads each sentence back out of a comment's text, and checks it against the epochs.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { daysBetween, shiftDate, typicalClockTime } from '@smart-mattress/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { dayOf, daysInTheLifeOf, historyOf, type Day } from '../testing/histories';
import { HISTORY_NIGHTS } from './outlines';
import type { Advice } from './rules/chooseAdvice';
import { outlineComment, type Topic } from './rules/outlineComment';
import { PHRASEBOOKS, writeBuiltIn } from './writers/builtInWriter';

const { NIGHTS_DIR } = process.env;
const TIME_OF_DAY = /evening|night|morning|afternoon|夜|晩|夕|朝|昼/i;
const ADDS_TIME_IN_BED: Advice[] = ['makeTime', 'makeTimeOnShifts', 'evenOut'];

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const mean = (values: number[]) => Math.round(sum(values) / values.length);
const clock = (instant: string) => Math.floor(Date.parse(instant) / 60_000) % 1440;
const later = (time: number, other: number | null) => ((time - (other ?? NaN) + 2160) % 1440) - 720;
const minutesOf = (stages: string, codes: RegExp) =>
  Math.floor((stages.length - stages.replace(codes, '').length) / 2);

function measure(night: ReturnType<typeof historyOf>[number]) {
  const { stages } = night.main ?? night.scored!;
  const total = (sessions: typeof night.sessions, codes: RegExp) =>
    sum(sessions.map((session) => minutesOf(session.stages, codes)));
  const [inBed, slept, missed] = [/.+/g, /[ld]+/g, /-+/g].map((codes) => minutesOf(stages, codes));
  const [start, ...breaks] = stages.split(/[ld]+/);
  return {
    date: night.nightOf,
    rating: night.rating,
    score: night.scored!.score,
    isFull: night.main === night.scored,
    isNapOnly: night.main === null,
    asleep: total(night.sessions, /[ld]+/g),
    missing: total(night.sessions, /-+/g),
    nap: total(night.naps, /[ld]+/g),
    inBed,
    slept,
    awake: inBed - slept - missed,
    efficiency: slept && (100 * slept) / (inBed - missed),
    deep: minutesOf(stages, /d+/g),
    onset: slept > 0 && minutesOf(start, /-+/g) === 0 ? minutesOf(start, /a+/g) : NaN,
    wakings: breaks.slice(0, -1).filter((spell) => minutesOf(spell, /a+/g) > 0).length,
    bedtime: clock(night.sleeps[0]?.inBedAt),
    rising: clock(night.sleeps.at(-1)?.outOfBedAt),
  };
}
type Measured = ReturnType<typeof measure>;
type Claim = (figures: Record<'n' | 'time' | 'nap', number>) => boolean;

function claimsOf(night: Measured, earlier: Measured[]): Record<Topic, Claim> {
  const full = earlier.filter(({ isFull }) => isFull);
  const known = (figure: keyof Measured) =>
    full
      .slice(-30)
      .map((one) => one[figure] as number)
      .filter((value) => !Number.isNaN(value));
  const over = (figure: keyof Measured) =>
    full.length >= 5 && night.isFull ? (night[figure] as number) - mean(known(figure)) : NaN;
  const shift = (time: 'bedtime' | 'rising', one = night) =>
    later(one[time], typicalClockTime(known(time)));
  const aged = (from: number, to: number) =>
    [...earlier, night].filter(({ date }) => {
      const age = daysBetween(date, night.date);
      return age >= from && age < to;
    });
  const week = (from: number) =>
    mean(aged(from, from + 7).flatMap(({ isFull, score }) => (isFull ? score : [])));
  const { score, asleep, awake, onset, deep, missing, efficiency, rating } = night;
  const isWhole = missing < 15;
  return {
    noSleep: ({ time }) => asleep === 0 && time === night.inBed,
    napOnly: ({ time }) => night.isNapOnly && time === asleep,
    awake: ({ time }) => time === awake && efficiency < 85,
    slow: ({ time }) => time === onset && onset > 30,
    short: ({ time }) => time === asleep && asleep + missing < 360,
    missing: ({ time }) => time === missing,
    shorter: ({ time }) => isWhole && time === -over('asleep'),
    feltTired: ({ n }) => n === rating && n <= 2,
    feltRested: ({ n }) => n === rating && n >= 4,
    noDeep: () => deep === 0 && night.slept > 0,
    littleDeep: ({ time }) => time === deep && deep < 0.21 * night.slept,
    lieIn: ({ time }) => time === shift('rising') && over('asleep') > 0,
    best: ({ n }) => full.length >= n - 1 && full.slice(1 - n).every((one) => one.score < score),
    aboveUsual: ({ n }) => n === over('score'),
    longer: ({ time }) => isWhole && time === over('asleep'),
    lessAwake: ({ time }) => isWhole && time === -over('awake') && over('efficiency') > 0,
    deeper: ({ time }) => isWhole && time === over('deep'),
    quicker: ({ time }) => time === -over('onset'),
    fewerWakings: ({ n }) => n === -over('wakings') && efficiency >= 85,
    betterWeek: ({ n }) => n === week(0) - week(7),
    steadyRising: ({ n }) =>
      aged(0, n).filter((one) => Math.abs(shift('rising', one)) <= 30).length === n,
    steadyBedtime: () => Math.abs(shift('bedtime')) <= 15,
    quick: ({ time }) => time === onset && onset <= 15,
    deep: ({ time }) => time === deep && deep >= 0.2 * night.slept,
    efficient: ({ n }) => n === Math.round((100 * night.slept) / night.inBed) && n >= 90,
    totals: ({ n, time }) => n === score && time === asleep,
    totalsWithNap: ({ n, time, nap }) => n === score && time === asleep && nap === night.nap,
    scoreAlone: ({ n }) => n === score,
    scoreDespiteLength: ({ n }) => n === score && n >= 80 && asleep < 360,
  };
}

const READERS = Object.entries(PHRASEBOOKS).map(([locale, { topics, advice, doctor }]) => ({
  locale: locale as keyof typeof PHRASEBOOKS,
  patterns: Object.entries({ ...topics, ...advice, doctor }).flatMap(([name, wordings]) =>
    wordings.map((wording) => {
      const source = wording
        .replace(/[.?]/g, '\\$&')
        .replace('{n}', '(?<n>\\d+)')
        .replace(/\{(\w+)\}/g, '(?<$1>(?: ?\\d+(?: h| min|時間|分))+)');
      return { name, pattern: new RegExp(`^${source} ?`) };
    }),
  ),
}));

function readSentences(text: string, patterns: (typeof READERS)[number]['patterns']) {
  const said = new Map<string, any>();
  while (text !== '') {
    const found = patterns.find(({ pattern }) => pattern.test(text));
    if (!found || said.has(found.name)) throw new Error(`Unknown or said twice: ${text}`);
    const match = found.pattern.exec(text)!;
    const figures = Object.entries(match.groups ?? {}).map(([name, figure]) => [
      name,
      sum([...figure.matchAll(/(\d+)( h|時間)?/g)].map(([, n, hours]) => +n * (hours ? 60 : 1))),
    ]);
    said.set(found.name, Object.fromEntries(figures));
    text = text.slice(match[0].length);
  }
  return said;
}

function findFaults(night: Measured, earlier: Measured[], said: Map<string, any>, text: string) {
  const claims = claimsOf(night, earlier);
  const week = [...earlier, night].filter(({ isNapOnly }) => !isNapOnly).slice(-7);
  const liesAwake = [week.slice(-1), week].some(
    (some) => sum(some.map(({ slept }) => slept)) < 0.85 * sum(some.map(({ inBed }) => inBed)),
  );
  const sleepsByDay = ({ bedtime }: Measured) => bedtime >= 8 * 60 && bedtime <= 12 * 60;
  const worksShifts = sleepsByDay(night) || earlier.slice(-14).filter(sleepsByDay).length >= 2;
  const hasSleep = night.asleep > 0 && !night.isNapOnly;
  const isShort = night.asleep + night.missing < 360;
  const isAwakeTold = said.has('awake') || 3 * said.get('slow')?.time >= 2 * night.awake;
  return Object.entries({
    ...Object.fromEntries(
      [...said].map(([name, figures]) => [name, claims[name as Topic]?.(figures) === false]),
    ),
    dropsTimeAwake: hasSleep && night.awake > 0 && night.efficiency < 85 && !isAwakeTold,
    dropsShortSleep:
      hasSleep && isShort && !said.has('short') && !(isAwakeTold && night.inBed >= 420),
    dropsSlowStart: hasSleep && night.onset >= 45 && !said.has('slow'),
    addsTimeInBed: liesAwake && ADDS_TIME_IN_BED.some((advice) => said.has(advice)),
    assumesTimeOfDay: worksShifts && TIME_OF_DAY.test(text),
    callsRisingSteady:
      said.has('keepRisingSteadily') && !claims.steadyRising({ n: 7, time: 0, nap: 0 }),
    callsPoorSleepGood: said.has('keepGoing') && (night.score < 70 || night.efficiency < 85),
  }).flatMap(([fault, isFound]) => (isFound ? `${night.date} ${fault}: ${text}` : []));
}

/** Gives the names of all that was said. */
function checkComments(days: Day[], firstNight: string) {
  const history = historyOf(days, firstNight);
  const nights = history.map(measure);
  const outlines = history.map((_, index) =>
    outlineComment(history.slice(0, index + 1).slice(-HISTORY_NIGHTS)),
  );
  return READERS.flatMap(({ locale, patterns }) => {
    const texts = outlines.map((outline) => writeBuiltIn(outline, locale).text);
    const said = texts.map((text) => readSentences(text, patterns));
    expect(
      nights.flatMap((night, at) => findFaults(night, nights.slice(0, at), said[at], texts[at])),
    ).toEqual([]);

    const repeats = texts.slice(1).flatMap((text, before) => {
      const isNextDay = daysBetween(nights[before].date, nights[before + 1].date) === 1;
      const split = (words: string) => words.split(/(?<=。)|(?<=\.) /);
      return split(text).filter((one) => isNextDay && split(texts[before]).includes(one));
    });
    expect(repeats).toEqual([]);

    const doctor = nights.filter((_, at) => said[at].has('doctor')).map(({ date }) => date);
    const marks = [shiftDate(firstNight, 6), ...doctor];
    expect(doctor.filter((date, at) => daysBetween(marks[at], date) < 14)).toEqual([]);
    return said.flatMap((sentences) => [...sentences.keys()]);
  });
}

const anyFirstNight = fc.nat(365).map((days) => shiftDate('2026-01-01', days));
const anyRating = fc.constantFrom(null, null, 1, 2, 3, 4, 5);
const anyBedtime = fc.constantFrom(23, 23, 23, 23, 23.5, 22, 25, 33).map((hours) => hours * 60);
const minutes = (...choices: number[]) => fc.constantFrom(...choices);
const anyOddDay = fc
  .tuple(
    fc.tuple(minutes(0, 0, 0, 70), minutes(1, 10, 35, 90), minutes(0, 30, 110)),
    fc.tuple(minutes(0, 70, 250, 340), minutes(0, 0, 0, 10, 19, 200), minutes(0, 20, 60, 200)),
    anyRating,
    fc.oneof(anyBedtime, fc.constant(38 * 60)),
  )
  .map(([[unseen, onset, deep], [light, missed, awake], rating, bedtime]) =>
    dayOf(`-${unseen} a${onset} d${deep} -${missed} a${awake} l${light}`, rating, bedtime),
  );

it('has a true use for every topic and every kind of advice', () => {
  const broken = dayOf(`a10 ${'d10 l32 a3 '.repeat(11)}`);
  const oddDays = [
    dayOf('a10 d50 a220 l200'),
    dayOf('a10 d110 l352 a33', 5),
    dayOf(`a5 ${'d9 l33 a1 '.repeat(11)}`),
    dayOf('a10 d100 l280 a10'),
    dayOf('a10 l450'),
    dayOf('a10 d110 l352', 1),
    dayOf('a10 d110 -60 l300'),
    dayOf('a300'),
    dayOf('a10 l70', null, 38 * 60),
  ];
  const lives = (['short', 'poor', 'shift'] as const).map((one) => daysInTheLifeOf(one, 30, 3));
  const seen = [...lives, [...Array(10).fill(broken), ...oddDays]].flatMap((days) =>
    checkComments(days, '2027-01-01'),
  );
  expect(READERS[0].patterns.filter(({ name }) => !seen.includes(name))).toEqual([]);
});

it('says only what is true and safe of made-up sleepers', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('ordinary', 'short', 'poor', 'shift'),
      fc.nat(),
      anyFirstNight,
      fc.array(fc.tuple(fc.nat(44), anyOddDay), { maxLength: 25, size: 'max' }),
      (sleeper, seed, firstNight, oddDays) => {
        const days = daysInTheLifeOf(sleeper, 45, seed);
        for (const [index, day] of oddDays) days[index] = day;
        checkComments(days, firstNight);
      },
    ),
    { numRuns: 12, endOnFailure: true },
  );
});

it.skipIf(!NIGHTS_DIR)('does so of the nights in NIGHTS_DIR too, in any order', () => {
  const all = readdirSync(NIGHTS_DIR!)
    .filter((name) => name.endsWith('.json'))
    .map((name) => JSON.parse(readFileSync(join(NIGHTS_DIR!, name), 'utf8')))
    .flatMap(({ stages, sensorStages }) => (sensorStages ? [stages, sensorStages] : [stages]));
  const everyOne = { minLength: all.length, maxLength: all.length };
  fc.assert(
    fc.property(
      fc.shuffledSubarray([...all.keys()], everyOne),
      fc.array(fc.tuple(anyBedtime, anyRating), everyOne),
      fc.boolean(),
      anyFirstNight,
      (order, habits, keepsHours, firstNight) => {
        const days = habits.map(([bedtimeMin, rating], index) => ({
          recordings: [{ bedtimeMin: keepsHours ? 1380 : bedtimeMin, stages: all[order[index]] }],
          rating,
        }));
        expect(checkComments(days, firstNight)).toContain('awake');
      },
    ),
    { numRuns: 10, endOnFailure: true },
  );
});
