import { hash } from 'node:crypto';
import type { ReferenceNight } from './readNights';

const FOLDS = 5;
const RESAMPLES = 1000;
/** The share of the resamples that a 95% interval leaves out at each end. */
const TAIL = 0.025;

/** A whole number that looks random and is the same for the same seed. */
function hashToNumber(...seed: (string | number)[]): number {
  return hash('sha256', seed.join(), 'buffer').readUInt32BE();
}

export function listPeople(nights: readonly ReferenceNight[]): string[] {
  return [...new Set(nights.map(({ person }) => person))];
}

/** Gives each night its fold. A person's nights share one, so nobody is both fitted and tested. */
export function assignFoldsByPerson(
  nights: readonly ReferenceNight[],
  seed: number,
): (night: ReferenceNight) => number {
  const people = listPeople(nights).sort((a, b) => hashToNumber(seed, a) - hashToNumber(seed, b));
  return ({ person }) => people.indexOf(person) % FOLDS;
}

/**
 * The 95% bootstrap interval of each figure that `measure` gives. People are resampled whole,
 * because the results of one person are not independent.
 */
export function bootstrapIntervals<Result extends { night: ReferenceNight }, Name extends string>(
  results: readonly Result[],
  measure: (sample: readonly Result[]) => Record<Name, number>,
): (name: Name) => [low: number, high: number] {
  const byPerson = listPeople(results.map(({ night }) => night)).map((person) =>
    results.filter(({ night }) => night.person === person),
  );
  const samples = Array.from({ length: RESAMPLES }, (_, sample) =>
    measure(byPerson.flatMap((__, at) => byPerson[hashToNumber(sample, at) % byPerson.length]!)),
  );
  const cut = Math.floor(TAIL * RESAMPLES);
  return (name) => {
    const sorted = samples.map((figures) => figures[name]).sort((a, b) => a - b);
    return [sorted[cut]!, sorted.at(-1 - cut)!];
  };
}
