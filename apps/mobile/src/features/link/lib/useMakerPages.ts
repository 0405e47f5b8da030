import type { MakerPages } from '@smart-mattress/contract';
import { useQuery } from '@tanstack/react-query';

import { isTransient } from '@/api/ApiError';
import { createClient } from '@/api/client';
import { retryDelay } from '@/api/retryDelay';
import { serverUrl } from '@/api/serverUrl';

/** Needs no sign-in. Undefined until the server has answered. */
export function useMakerPages(): MakerPages | undefined {
  return useQuery({
    queryKey: ['makerPages'],
    queryFn: ({ signal }) =>
      createClient({ baseUrl: serverUrl()! })('GET /maker-pages', { signal }),
    gcTime: Infinity,
    networkMode: 'always',
    retry: (_, error) => isTransient(error),
    retryDelay,
  }).data;
}
