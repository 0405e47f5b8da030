import { useQueue } from './useQueue';

/** How many schedule edits are still to be sent. A refused one waits for the sleeper instead. */
export function useUnsentEdits(): number {
  return useQueue<{ refusal: unknown }>('scheduleEdits').filter(({ refusal }) => !refusal).length;
}
