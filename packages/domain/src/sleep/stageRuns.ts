import { stageOf, type Stage } from './recording';

/** Epochs `[start, end)` of one stage; null where the sensor missed them. */
export interface StageRun {
  stage: Stage | null;
  start: number;
  end: number;
}

export function stageRunsOf(stages: string): StageRun[] {
  const runs: StageRun[] = [];
  for (let start = 0, end = 1; start < stages.length; end++) {
    if (stages[end] === stages[start]) continue;
    runs.push({ stage: stageOf(stages[start]), start, end });
    start = end;
  }
  return runs;
}
