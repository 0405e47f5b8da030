import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { closeScreen } from '@/features/common/lib/closeScreen';
import { linkedDate } from '@/features/common/lib/nightLinks';
import { TopBar } from '@/features/common/ui/TopBar';
import { AlarmCard } from '@/features/control/ui/AlarmCard';
import { Page } from '@/ui/Page';

import { usePlans } from '../../lib/usePlans';
import { SchedulesPlaceholder } from '../SchedulesPlaceholder';
import { EditorForm } from './-Form';

export function EditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, date } = useLocalSearchParams<{ id?: string; date?: string }>();
  const plans = usePlans();
  return (
    <>
      <TopBar
        title={t(id ? 'schedules.editor.editTitle' : 'schedules.editor.addTitle')}
        kind="back"
        onPress={closeScreen}
      >
        <AlarmCard />
      </TopBar>
      {plans ? (
        <EditorForm
          key={id}
          id={id}
          date={linkedDate(date) ?? null}
          items={plans.items}
          plan={plans.wanted}
          now={plans.now}
        />
      ) : (
        <Page>
          <SchedulesPlaceholder height={280} />
        </Page>
      )}
    </>
  );
}
