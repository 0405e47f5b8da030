import { isShortSleep } from '@smart-mattress/domain';

import type { Facts } from '../facts';

/** The figure that its sentence gives and how notable it is; 1 is just worth saying. */
type Finding = { value: number; weight: number } | null;
type Rule = (facts: Facts) => Finding;

/** Notable from `step` up, and the more so the further it goes. */
function beyond(amount: number | null | undefined, step: number): Finding {
  return amount && amount >= step ? { value: amount, weight: amount / step } : null;
}

function when(isTrue: boolean | null, value: number, weight: number): Finding {
  return isTrue ? { value, weight } : null;
}

/** A week's change lasts for days, so it never outweighs much, and needs a night that bears it out. */
function drift(change: number, isBorneOut: boolean): Finding {
  return when(isBorneOut && change >= 4, change, 1.2);
}

/** A weight under 1 marks what is said only when nothing stands out. */
const PLAIN = 0.5;

function percentOf(part: number, whole: number): number {
  return whole === 0 ? 0 : Math.round((part / whole) * 100);
}

/** 0 unless both are known. */
function onsetChange({ night, usual }: Facts): number {
  return night.onsetMin === null ? 0 : night.onsetMin - (usual?.onsetMin ?? night.onsetMin);
}

const GOOD_NEWS = {
  best: ({ night, usual }) =>
    usual && when(usual.nights >= 7 && night.score > usual.bestScore, usual.nights + 1, 4),
  aboveUsual: ({ night, usual }) => beyond(usual && night.score - usual.score, 6),
  longer: ({ night, usual }) => beyond(usual && night.asleepMin - usual.asleepMin, 30),
  deeper: ({ night, usual }) => beyond(usual && night.deepMin - usual.deepMin, 15),
  quicker: (facts) => beyond(-onsetChange(facts), 8),
  calmer: ({ night, usual }) => beyond(usual && usual.awakenings - night.awakenings, 3),
  rising: ({ night, trend }) =>
    trend && drift(trend.thisWeek - trend.weekBefore, night.score >= trend.thisWeek),
  feltRested: ({ rating }) => when(rating !== null && rating >= 4, rating!, 2),
  restedLately: ({ recentRating: mean }) => when(mean !== null && mean >= 4, mean!, 1),
  steadyBedtime: ({ usual }) => when(Math.abs(usual?.bedtimeShiftMin ?? Infinity) <= 15, 15, 0.8),
  quick: ({ night: { onsetMin } }) => (onsetMin ? when(onsetMin <= 15, onsetMin, PLAIN) : null),
  deep: ({ night }) => when(night.deepMin >= 60 && night.deepPercent >= 20, night.deepMin, PLAIN),
  efficient: ({ night }) => when(night.efficiency >= 88, night.efficiency, PLAIN),
  sound: ({ tone }) => when(tone === 'praise', 0, 0),
} satisfies Record<string, Rule>;

const CONCERNS = {
  noSleep: ({ night }) => when(night.asleepMin === 0, night.inBedMin, Infinity),
  missing: ({ night }) => when(night.missingMin > 0, night.missingMin, night.missingMin / 20),
  short: ({ night }) => when(isShortSleep(night), night.asleepMin, 5),
  shorter: ({ night, usual }) => beyond(usual && usual.asleepMin - night.asleepMin, 40),
  lighter: ({ night, usual }) => beyond(usual && usual.deepMin - night.deepMin, 15),
  slower: (facts) => beyond(onsetChange(facts), 12),
  restless: ({ night, usual }) => beyond(usual && night.awakenings - usual.awakenings, 3),
  lateBedtime: ({ usual }) => beyond(usual?.bedtimeShiftMin, 45),
  falling: ({ night, trend }) =>
    trend && drift(trend.weekBefore - trend.thisWeek, night.score <= trend.thisWeek),
  feltTired: ({ rating }) => when(rating !== null && rating <= 2, rating!, 3),
  tiredLately: ({ recentRating: mean }) => when(mean !== null && mean <= 2.5, mean!, 1.5),
  slow: ({ night: { onsetMin } }) =>
    onsetMin === null ? null : when(onsetMin >= 25, onsetMin, onsetMin / 35),
  // A night that the sensor covered and that scores under 80 always has one of these, or `slow`.
  shallow: ({ night: { deepPercent } }) =>
    when(deepPercent <= 20, deepPercent, (25 - deepPercent) / 15),
  awake: ({ night: { awakeMin, inBedMin } }) => {
    const percent = percentOf(awakeMin, inBedMin);
    return when(percent >= 10, awakeMin, percent / 22);
  },
} satisfies Record<string, Rule>;

export type Concern = keyof typeof CONCERNS;
export type Topic = Concern | keyof typeof GOOD_NEWS;

/** Topics of one group are about the same thing, so a comment takes at most one of them. */
const GROUPS: Topic[][] = [
  ['best', 'aboveUsual', 'sound'],
  ['longer', 'short', 'shorter'],
  ['deeper', 'deep', 'lighter', 'shallow'],
  ['quicker', 'quick', 'slower', 'slow'],
  ['calmer', 'efficient', 'restless', 'awake'],
  ['steadyBedtime', 'lateBedtime'],
  ['rising', 'falling'],
  ['feltRested', 'restedLately', 'feltTired', 'tiredLately'],
];

export function isSameMatter(a: Topic, b: Topic): boolean {
  return a === b || GROUPS.some((group) => group.includes(a) && group.includes(b));
}

export function isConcern(topic: Topic): topic is Concern {
  return topic in CONCERNS;
}

export interface Observation extends NonNullable<Finding> {
  topic: Topic;
}

/** All that is true of the night, most notable first. */
export function observe(facts: Facts): Observation[] {
  return Object.entries<Rule>({ ...GOOD_NEWS, ...CONCERNS })
    .flatMap(([topic, rule]) => {
      const finding = rule(facts);
      return finding ? { topic: topic as Topic, ...finding } : [];
    })
    .sort((a, b) => b.weight - a.weight);
}
