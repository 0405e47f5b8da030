import type { Locale } from '@smart-mattress/contract';
import { daysBetween } from '@smart-mattress/domain';

import { PRAISE_SCORE } from '../facts';
import { english } from './english';
import { japanese } from './japanese';
import { isConcern, isSameMatter, observe, type Observation, type Topic } from './observations';
import { durationIn, REMEDIES, type Phrasebook } from './phrasebook';
import type { Brief, Draft } from './writer';

const PHRASEBOOKS: Record<Locale, Phrasebook> = { en: english, ja: japanese };
/** No night is earlier. */
const FIRST_DATE = '1899-01-01';

/** The lead suits the tone. Both avoid what the nearby nights say, as far as the night allows. */
function choose({ facts, nearbyTopics }: Brief): [Observation, Observation?] {
  const all = observe(facts);
  if (all[0]!.topic === 'noSleep') return [all[0]!];
  // Good news may follow a concern about the same thing: that is a recovery.
  const isFresh = ({ topic }: Observation): boolean =>
    !nearbyTopics.some((said) => isSameMatter(said, topic) && isConcern(said) === isConcern(topic));
  const leads = all.filter(({ topic }) => isConcern(topic) === (facts.tone === 'advice'));
  const lead =
    leads.find(isFresh) ?? leads.find(({ topic }) => !nearbyTopics.includes(topic)) ?? leads[0]!;
  const others = all.filter((other) => isFresh(other) && !isSameMatter(other.topic, lead.topic));
  const second =
    others.find(({ weight }) => weight >= 1) ??
    others.find(({ topic, weight }) => !isConcern(topic) && weight > 0);
  return second ? [lead, second] : [lead];
}

function totalsIn(book: Phrasebook, topics: Topic[], score: number): string[] {
  if (!topics.includes('short')) return book.totals;
  return score >= PRAISE_SCORE ? book.scoreDespiteLength : book.scoreAlone;
}

export async function builtInWriter(brief: Brief): Promise<Draft> {
  const { locale, nightOf, night } = brief.facts;
  const book = PHRASEBOOKS[locale];
  const day = daysBetween(FIRST_DATE, nightOf);
  const say = (wordings: string[], value = 0): string =>
    wordings[day % wordings.length]!.replace('{n}', String(value))
      .replace('{time}', durationIn(locale, value))
      .replace('{score}', String(night.score))
      .replace('{asleep}', durationIn(locale, night.asleepMin));

  const [lead, second] = choose(brief);
  const topics = second ? [lead.topic, second.topic] : [lead.topic];
  const summary = say(book.observations[lead.topic], lead.value);
  const aside = second && say(book.observations[second.topic], second.value);
  const concern = topics.find(isConcern);
  const totals = concern !== 'noSleep' && say(totalsIn(book, topics, night.score));
  // A suggestion comes straight after the concern that it answers.
  const sentences = [
    ...(isConcern(lead.topic) ? [totals, aside, summary] : [summary, totals, aside]),
    say(concern ? book.suggestions[REMEDIES[concern]] : book.encouragements),
  ];
  return { source: 'rules', summary, text: sentences.filter(Boolean).join(book.gap), topics };
}
