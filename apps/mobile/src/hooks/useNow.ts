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
    // The server's time may have arrived between the render and this effect.
    const sinceMinuteMs = serverNow() - (now - (now % MINUTE_MS));
    const isSameMinute = sinceMinuteMs >= 0 && sinceMinuteMs < MINUTE_MS;
    const timer = setTimeout(renew, isSameMinute ? MINUTE_MS - sinceMinuteMs : 0);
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
