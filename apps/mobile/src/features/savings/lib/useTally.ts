import { earningsOf, tallyOf, type Ledger, type Tally } from '@smart-mattress/domain';
import { useQuery } from '@tanstack/react-query';

import { useNightIndex } from '@/hooks/useNightIndex';
import { useSavingsTerms } from '@/hooks/useSavingsTerms';
import { useSignedIn } from '@/hooks/useSignedIn';
import type { NightReader } from '@/storage/nightReader';
import { CACHED_NIGHTS_KEY } from '@/store/queryKeys';

async function readLedger(nights: NightReader): Promise<Ledger | null> {
  const overview = await nights.overview();
  return overview ? { balance: overview.balance, entries: earningsOf(await nights.all()) } : null;
}

/** From the same copy of the nights as Home and the report. Undefined until that is known. */
export function useTally(): Tally | undefined {
  const { nights } = useSignedIn();
  const index = useNightIndex().data;
  const away = useSavingsTerms().data?.away;
  const ledger = useQuery({
    queryKey: [...CACHED_NIGHTS_KEY, 'ledger'],
    queryFn: () => nights.read(readLedger),
  }).data;
  const tally = ledger ? tallyOf(ledger, away ?? []) : undefined;
  return index && tally;
}
