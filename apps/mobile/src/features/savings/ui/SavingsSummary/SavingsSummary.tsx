import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { useNightIndex } from '@/hooks/useNightIndex';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';

/** Home's line about savings. */
export function SavingsSummary(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const balance = useNightIndex().data?.balance;
  if (!balance) return null;
  return (
    <Card rows>
      <ListRow
        icon="star"
        title={t('savings.title')}
        value={t('savings.points', { count: balance, points: format.number(balance) })}
        onPress={() => router.navigate('/savings')}
      />
    </Card>
  );
}
