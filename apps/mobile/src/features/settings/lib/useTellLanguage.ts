import type { Locale } from '@smart-mattress/contract';
import { useEffect, useRef } from 'react';

import { useLocale } from '@/copy';
import { useAccount, useAccountPatch } from '@/hooks/useAccount';
import { useReachability } from '@/hooks/useReachability';

/** The coach writes in the account's language, so the server follows the app's. */
export function useTellLanguage(): void {
  const locale = useLocale();
  const account = useAccount().data;
  const isOnline = useReachability() === 'online';
  const { mutate } = useAccountPatch();
  // Told once per choice: two phones in different languages would otherwise take turns for ever.
  const told = useRef<Locale>(null);

  useEffect(() => {
    if (!isOnline || !account?.membershipActive || told.current === locale) return;
    told.current = locale;
    if (account.locale !== locale) mutate({ locale }, { onError: () => (told.current = null) });
  }, [account, isOnline, locale, mutate]);
}
