import type { CoachComment } from '@smart-mattress/contract';

const FIRST_SENTENCE = /^.+?(。|\.(?= )|$)/;

/**
 * The part of a comment that suits the hour before sleep. A short form that opens with a problem
 * goes on to the suggestion, which also ends the full text. Any other opens with its good news.
 */
export function shortenForBedtime({
  summary,
  text,
}: Pick<CoachComment, 'summary' | 'text'>): string {
  const opening = FIRST_SENTENCE.exec(summary)?.[0] ?? summary;
  const rest = summary.slice(opening.length).trim();
  return rest !== '' && text.endsWith(rest) ? rest : opening;
}
