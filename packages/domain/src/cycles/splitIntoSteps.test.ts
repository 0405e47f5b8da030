import { expect, it } from 'vitest';
import { splitIntoSteps } from './splitIntoSteps';

it.each([
  ['no sleep', 'aaaa----', []],
  ['time in bed around the sleep', 'a-llllllddddddll-a', ['llllll', 'ddddddll']],
  ['missed epochs within sleep', 'lll------lll', ['lll---', '---lll']],
  ['a short waking', 'lllaaaaaalll', ['lllaaa', 'aaalll']],
  ['a waking of over 4 minutes', 'llaaaaaaaaaaaaaall', ['llaaaa', 'aaaaaaaaaall']],
  ['missed epochs within a waking', 'lla------------all', ['lla---', '---------all']],
])('splits a night with %s', (_, stages, expected) => {
  expect(splitIntoSteps(stages).map((step) => step.stages)).toEqual(expected);
});
