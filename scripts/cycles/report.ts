import { assignFoldsByPerson, bootstrapIntervals } from '../referenceNights/people';
import { formatPercent, printRow } from '../referenceNights/printRow';
import type { ReferenceNight } from '../referenceNights/readNights';
import { crossValidate, estimateNights, poolResults } from './crossValidate';
import { measureAccuracy, type Accuracy, type EstimatedNight } from './measureAccuracy';
import { splitEvenly } from './splitEvenly';

const FOLD_SEEDS = [1, 2, 3];
const COLUMNS = ['exact', 'withinOne', 'boundaryF1'] as const;

/** A cell is one figure, or the two ends of a range. */
function printFigures(label: string, getCell: (name: keyof Accuracy) => number[]): void {
  const cells = COLUMNS.map((name) =>
    getCell(name)
      .map((value) => (name === 'boundaryF1' ? value.toFixed(3) : formatPercent(value)))
      .join('-'),
  );
  printRow(`  ${label}`, cells);
}

function printAccuracy(label: string, results: readonly EstimatedNight[]): void {
  const accuracy = measureAccuracy(results);
  printFigures(label, (name) => [accuracy[name]]);
}

export function printReport(nights: readonly ReferenceNight[]): void {
  const sources = [...new Set(nights.map(({ source }) => source))];
  const baseline = estimateNights(nights, splitEvenly);
  const bySeed = FOLD_SEEDS.map((seed) => crossValidate(nights, assignFoldsByPerson(nights, seed)));
  const withoutSource = sources.length > 1 ? crossValidate(nights, ({ source }) => source) : null;

  printRow('', ['Exact count', 'Within 1', 'Boundary F1']);
  for (const staging of ['expert', 'sensor'] as const) {
    for (const source of staging === 'expert' ? [null, ...sources] : [null]) {
      const isIncluded = ({ night }: EstimatedNight): boolean => !source || night.source === source;
      const evenlySplit = baseline[staging].filter(isIncluded);
      if (evenlySplit.length === 0) continue;
      const pooled = poolResults(bySeed)[staging].filter(isIncluded);
      const seeds = bySeed.map((results) => measureAccuracy(results[staging].filter(isIncluded)));

      console.log(`\n${source ?? 'All'}, ${staging} stages, ${evenlySplit.length} nights`);
      printAccuracy('Time asleep / 90', evenlySplit);
      printAccuracy('Model, cross-validated by person', pooled);
      printFigures(`  range over ${FOLD_SEEDS.length} fold seeds`, (name) => {
        const values = seeds.map((accuracy) => accuracy[name]);
        return [Math.min(...values), Math.max(...values)];
      });
      printFigures('  95% interval over people', bootstrapIntervals(pooled, measureAccuracy));
      if (withoutSource) {
        printAccuracy(
          "Model, without the night's dataset",
          withoutSource[staging].filter(isIncluded),
        );
      }
    }
  }
}
