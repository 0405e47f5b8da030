import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { keepRepeating } from './keepRepeating';
import { noteOutcome, useNetwork } from './network';

let running: AbortController;
beforeEach(() => {
  vi.useFakeTimers();
  useNetwork.setState(useNetwork.getInitialState());
  running = new AbortController();
});
afterEach(() => running.abort());

function startFailing(outcome: 'answered' | 'unanswered') {
  const step = vi.fn(async () => {
    noteOutcome(outcome);
    throw new Error('Failed');
  });
  void keepRepeating('scheduleEdits', running.signal, step);
  return step;
}

test('it never gives up, and settles at a try every 7.5 to 15 seconds', async () => {
  const step = startFailing('unanswered');
  await vi.advanceTimersByTimeAsync(60_000);
  step.mockClear();
  await vi.advanceTimersByTimeAsync(150_000);
  expect(step.mock.calls.length).toBeGreaterThanOrEqual(10);
  expect(step.mock.calls.length).toBeLessThanOrEqual(20);
  expect(useNetwork.getState().failing.scheduleEdits).toBe(true);
});

test('a pause ends as soon as a server that was out of reach answers', async () => {
  const step = startFailing('unanswered');
  await vi.advanceTimersByTimeAsync(60_000);
  step.mockClear();
  step.mockResolvedValueOnce(undefined as never).mockReturnValue(new Promise(() => undefined));
  noteOutcome('answered');
  await vi.advanceTimersByTimeAsync(0);
  expect(step).toHaveBeenCalledTimes(2);
  expect(useNetwork.getState().failing.scheduleEdits).toBe(false);
});

test('a server that answers with a fault is still given its pauses', async () => {
  const step = startFailing('answered');
  await vi.advanceTimersByTimeAsync(100);
  expect(step).toHaveBeenCalledTimes(1);
});

test('aborting ends it and leaves no timer', async () => {
  const step = startFailing('unanswered');
  await vi.advanceTimersByTimeAsync(0);
  running.abort();
  expect(vi.getTimerCount()).toBe(0);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(step).toHaveBeenCalledTimes(1);
});
