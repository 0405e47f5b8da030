import { streaksOf, type LocalDate, type Tally } from '@smart-mattress/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

interface IRecordsLinkProps {
  tally: Tally;
  heardUpTo: LocalDate | null;
}

export function RecordsLink({ tally, heardUpTo }: IRecordsLinkProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const nights = streaksOf(tally, heardUpTo).current?.nights ?? 0;
  return (
    <Card rows>
      <ListRow
        icon="flag"
        title={t('savings.records')}
        detail={
          nights > 1 ? t('savings.streak.inARow', { nights: format.number(nights) }) : undefined
        }
        onPress={() => router.navigate('/records')}
      />
    </Card>
  );
}
