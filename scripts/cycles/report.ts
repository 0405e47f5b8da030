import { measure, type Measures, type Outcome } from './measure';
import type { ReferenceNight } from '../referenceNights/readNights';
import { assignFoldsByPerson, bootstrapIntervals } from '../referenceNights/people';
import { crossValidate, usualRule } from './validate';

const FOLD_SEEDS = [1, 2, 3];

type Runs = Outcome[][];

function printRow(label: string, cell: (name: keyof Measures) => string): void {
  const cells = (['exact', 'withinOne', 'boundaryF1'] as const).map(cell);
  console.log(label.padEnd(44) + cells.map((text) => text.padEnd(16)).join(''));
}

function show(name: keyof Measures, value: number): string {
  return name === 'boundaryF1' ? value.toFixed(3) : `${(100 * value).toFixed(1)}%`;
}

function printPooled(label: string, outcomes: Outcome[]): void {
  const measures = measure(outcomes);
  printRow(label, (name) => show(name, measures[name]));
}

/** The span of the runs' measures, less the share `trim` at each end. */
function printSpan(label: string, runs: Runs, trim = 0): void {
  const measures = runs.map(measure);
  const cut = Math.floor(trim * runs.length);
  printRow(label, (name) => {
    const sorted = measures.map((run) => run[name]).sort((a, b) => a - b);
    return `${show(name, sorted[cut]!)}-${show(name, sorted.at(-1 - cut)!)}`;
  });
}

export function printReport(nights: readonly ReferenceNight[]): void {
  const headings = { exact: 'Exact count', withinOne: 'Within 1', boundaryF1: 'Boundary F1' };
  printRow('', (name) => headings[name]);
  const baseline = nights.map((night) => ({ night, estimate: usualRule(night.stages) }));
  printPooled('Time asleep / 90', baseline);

  const runs = FOLD_SEEDS.map((seed) => crossValidate(nights, assignFoldsByPerson(nights, seed)));
  printPooled('Model, cross-validated by person', runs.flat());
  printSpan(`  range over ${FOLD_SEEDS.length} fold seeds`, runs);
  const intervalOf = bootstrapIntervals(runs.flat(), measure);
  printRow('  95% interval over people', (name) =>
    intervalOf(name)
      .map((value) => show(name, value))
      .join('-'),
  );

  const sources = [...new Set(nights.map(({ source }) => source))];
  if (sources.length < 2) return;
  const unseen = crossValidate(nights, ({ source }) => source);
  printPooled("Model, without the night's dataset", unseen);
  for (const source of sources) {
    const inSource = ({ night }: Outcome): boolean => night.source === source;
    console.log(`\n${source}, ${baseline.filter(inSource).length} nights`);
    printPooled('  time asleep / 90', baseline.filter(inSource));
    printPooled('  cross-validated by person', runs.flat().filter(inSource));
    printPooled('  fitted without this dataset', unseen.filter(inSource));
  }
}
