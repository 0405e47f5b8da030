import type { Locale } from '@smart-mattress/contract';
import { useEffect, useRef } from 'react';

import { useLocale } from '@/copy';
import { useAccount } from '@/hooks/useAccount';
import { useSaveEdit } from '@/hooks/useOutbox';
import { accountEdits } from '@/store/accountEdits';

/** The coach writes in the account's language, so the account follows the app's. */
export function useSendLanguage(): void {
  const locale = useLocale();
  const account = useAccount().data;
  const { mutate } = useSaveEdit(accountEdits);
  // Once for each choice: two phones in different languages would otherwise take turns for ever.
  const sent = useRef<Locale>(null);

  useEffect(() => {
    if (!account?.membershipActive || sent.current === locale) return;
    sent.current = locale;
    if (account.locale !== locale) mutate({ locale });
  }, [account, locale, mutate]);
}
