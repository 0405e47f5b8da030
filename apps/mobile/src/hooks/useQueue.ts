import { useStore } from 'zustand';

import type { QueueName } from '@/storage/outbox';

import { useMember } from './useMember';

export function useQueue<T>(name: QueueName): readonly T[] {
  const { outbox } = useMember();
  return useStore(outbox.queues, () => outbox.read<T>(name));
}
