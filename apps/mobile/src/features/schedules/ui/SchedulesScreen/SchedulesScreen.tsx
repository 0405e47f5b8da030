import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { useIsLargeText } from '@/theme';
import { Button } from '@/ui/Button';
import { Page } from '@/ui/Page';

import { openEditor } from '../../lib/routes';
import { useAlarmHeadline } from '../../lib/useAlarmHeadline';
import { useMismatch } from '../../lib/useMismatch';
import { usePlans } from '../../lib/usePlans';
import { SchedulesPlaceholder } from '../SchedulesPlaceholder';
import { SchedulesOverview } from './-Overview';

export function SchedulesScreen(): ReactElement {
  const { t } = useTranslation();
  const plans = usePlans();
  const mismatch = useMismatch(plans);
  const headline = useAlarmHeadline(plans);
  const isLargeText = useIsLargeText();
  const addLabel = t(plans?.items.length ? 'schedules.add' : 'schedules.addShort');
  const add = plans && (
    <Button
      label={isLargeText ? t('schedules.addShort') : addLabel}
      aria-label={addLabel}
      icon="plus"
      onPress={() => openEditor()}
    />
  );
  return (
    <Page onRefresh={useRefreshAll()} footer={add}>
      {plans && headline ? (
        <SchedulesOverview
          headline={headline.text}
          items={plans.items}
          wanted={plans.wanted}
          now={plans.now}
          mismatch={mismatch}
          isMattressOnline={plans.mattress.online}
        />
      ) : (
        <SchedulesPlaceholder height={280} />
      )}
    </Page>
  );
}
