import type { ReactElement } from 'react';

import { Awaiting } from '@/features/common/ui/Awaiting';
import { useNightIndex } from '@/hooks/useNightIndex';
import { Page } from '@/ui/Page';

/** Stands in for a screen of savings until the nights have been read. */
export function SavingsPlaceholder(): ReactElement {
  return (
    <Page>
      <Awaiting query={useNightIndex()} height={440} />
    </Page>
  );
}
