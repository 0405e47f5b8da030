import { overNightAt } from '@smart-mattress/domain';
import { useEffect, useRef } from 'react';

import { useMattress } from '@/hooks/useMattress';
import { useNow } from '@/hooks/useNow';
import { useSignedIn } from '@/hooks/useSignedIn';
import { DEVICE_KEY, NIGHT_SYNC_KEY } from '@/store/queryKeys';
import { refresh } from '@/store/refresh';

/** No change announces that a night stayed empty, so each noon the phone asks. */
export function useRefreshAtNoon(): void {
  const { queries } = useSignedIn();
  const night = overNightAt(useNow(), useMattress().utcOffsets);
  const askedOn = useRef(night);
  useEffect(() => {
    if (askedOn.current === night) return;
    askedOn.current = night;
    for (const key of [DEVICE_KEY, NIGHT_SYNC_KEY]) void refresh(queries, key);
  }, [night, queries]);
}
