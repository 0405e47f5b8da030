import type { PackedSession } from '@smart-mattress/contract';
import { totalsOf } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';

import { useReportWords } from '../../lib/useReportWords';

export function CycleList({ session }: { session: PackedSession }): ReactElement {
  const format = useFormat();
  const words = useReportWords();
  const { t } = useTranslation();
  return (
    <Card>
      <SectionHeader title={t('report.cycles.title')} note={t('report.cycles.note')} inCard />
      <View>
        {session.cycleBounds.map(([start, end], index) => (
          <ListRow
            key={index}
            title={t('report.cycles.name', { number: index + 1 })}
            detail={words.span(session, start, end)}
            value={t('report.cycles.deep', {
              duration: format.duration(totalsOf(session.stages.slice(start, end)).deepMin),
            })}
          />
        ))}
      </View>
      <AppText variant="note" tone="soft">
        {t('report.cycles.about')}
      </AppText>
    </Card>
  );
}
