import { MINUTE_MS, type Instant } from '@smart-mattress/domain';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { usePreferences } from '@/store/preferences';
import { serverNow } from '@/store/serverClock';

/** The server's time, renewed as each minute turns. For an exact moment call `serverNow`. */
export function useNow(): Instant {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const renew = (): void => setNow(serverNow());
    const timer = setTimeout(renew, MINUTE_MS - (now % MINUTE_MS));
    const foreground = AppState.addEventListener('change', renew);
    const stopWatchingSkew = usePreferences.subscribe(({ clockSkew }, before) => {
      if (clockSkew !== before.clockSkew) renew();
    });
    return () => {
      clearTimeout(timer);
      foreground.remove();
      stopWatchingSkew();
    };
  }, [now]);
  return now;
}
