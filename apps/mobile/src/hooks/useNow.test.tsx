import { DAY_MS } from '@smart-mattress/domain';
import { renderHook, waitFor } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';

import { usePreferences } from '@/store/preferences';

import { useNow } from './useNow';

test.each([2, -2])('a correction of %i days just after the render is not missed', async (days) => {
  usePreferences.setState({ clockSkew: 0 });
  const { result, unmount } = renderHook(() => {
    useLayoutEffect(() => void usePreferences.setState({ clockSkew: days * DAY_MS }), []);
    return useNow();
  });
  await waitFor(() => expect(Math.round((result.current - Date.now()) / DAY_MS)).toBe(days));
  unmount();
});
