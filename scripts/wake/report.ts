import { ringsNow, STAGE_CODES } from '@smart-mattress/domain';
import { bootstrapIntervals, listPeople } from '../referenceNights/people';
import { formatPercent, printRow } from '../referenceNights/printRow';
import { toSensorNights, type ReferenceNight } from '../referenceNights/readNights';
import { TARGET_WINDOW_MIN } from './targets';
import {
  averageTrials,
  FIXED_ALARM,
  runTrials,
  type Figures,
  type Trial,
  type WakeRule,
} from './trials';

const WINDOWS_MIN = [10, 20, 30];
const COLUMNS = ['stirring', 'nearDeep', 'givenUpMin'] as const;
const OTHER_RULES: Record<string, WakeRule> = {
  'First epoch that is not deep': (stages) => !stages.endsWith(STAGE_CODES.deep),
  'First awake epoch': (stages) => stages.endsWith(STAGE_CODES.awake),
  'This rule without movement': (stages, epochsLeft) => ringsNow(stages, epochsLeft),
};

function formatFigure(name: keyof Figures, value: number): string {
  return name === 'givenUpMin' ? value.toFixed(2) : formatPercent(value);
}

function printFigures(label: string, trials: readonly Trial[]): void {
  if (trials.length === 0) return;
  const figures = averageTrials(trials);
  const intervalOf = bootstrapIntervals(trials, averageTrials);
  const cells = COLUMNS.map((name) => {
    const interval = intervalOf(name).map((value) => formatFigure(name, value));
    return `${formatFigure(name, figures[name])} (${interval.join('-')})`;
  });
  printRow(`  ${label}`, cells);
}

function printEachWindow(
  title: string,
  nights: readonly ReferenceNight[],
  seen: 'stages' | 'sensorStages' = 'stages',
): void {
  const runAll = (rule: WakeRule, windowMin: number): Trial[] =>
    nights.flatMap((night) => runTrials(night, rule, windowMin, night[seen]!));
  const fixed = runAll(FIXED_ALARM, 0);
  const tried = [...new Set(fixed.map(({ night }) => night))];
  const people = listPeople(tried).length;
  console.log(`\n${title}: ${fixed.length} trials, ${tried.length} nights, ${people} people`);
  printFigures('Fixed alarm', fixed);
  for (const windowMin of WINDOWS_MIN) {
    printFigures(`${windowMin}-minute window`, runAll(ringsNow, windowMin));
  }
}

export function printReport(nights: readonly ReferenceNight[]): void {
  printRow('With 95% intervals over people', ['Stirring', 'Near deep', 'Given up, min']);
  printEachWindow('Expert stages', nights);
  printEachWindow('Sensor stages', toSensorNights(nights));
  const withSensor = nights.filter(({ sensorStages }) => sensorStages);
  printEachWindow('Sensor stages, judged by expert stages', withSensor, 'sensorStages');

  const runAll = (rule: WakeRule): Trial[] =>
    nights.flatMap((night) => runTrials(night, rule, TARGET_WINDOW_MIN));
  console.log(`\nExpert stages, ${TARGET_WINDOW_MIN}-minute window`);
  for (const [label, rule] of Object.entries(OTHER_RULES)) printFigures(label, runAll(rule));
  const trials = runAll(ringsNow);
  for (const source of new Set(nights.map((night) => night.source))) {
    const inSource = trials.filter(({ night }) => night.source === source);
    printFigures(`This rule on ${source}`, inSource);
  }
}
