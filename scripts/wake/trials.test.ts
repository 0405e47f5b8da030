import { expect, it } from 'vitest';
import { averageTrials, FIXED_ALARM, runTrials } from './trials';

const firstAwake = (stages) => stages.endsWith('a');
// Awake at epochs 580 and 581, and deep at 620. Sleep ends at 630, so the set times are 600 and 630.
const night: any = {
  stages: 'l'.repeat(580) + 'aa' + 'l'.repeat(38) + 'd' + 'l'.repeat(9) + 'a'.repeat(60),
};

it('judges the ring of each set time up to the end of sleep', () => {
  const trials = runTrials(night, firstAwake, 20);
  expect(trials).toMatchObject([
    { stirring: 1, nearDeep: 0, givenUpMin: 9 },
    { stirring: 0, nearDeep: 1, givenUpMin: 0 },
  ]);
  expect(averageTrials(trials)).toEqual({ stirring: 0.5, nearDeep: 0.5, givenUpMin: 4.5 });
  expect(runTrials(night, FIXED_ALARM, 20)[0]).toMatchObject({ stirring: 0, givenUpMin: 0 });
});

it("rings by the sensor's stages and judges by the night's", () => {
  const [trial] = runTrials(night, firstAwake, 20, 'l'.repeat(589) + 'a'.repeat(101));
  expect(trial).toMatchObject({ stirring: 0, givenUpMin: 5 });
});

it('shows the rule nothing of the future', () => {
  const calls: any[] = [];
  const record = (stages, left, movement) => calls.push([stages.length, left, movement.length]) > 0;
  runTrials({ ...night, movement: Array(690).fill(null) }, record, 10);
  expect(calls).toEqual([
    [580, 20, 580],
    [610, 20, 610],
  ]);
});
