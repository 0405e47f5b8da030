import { nextOfType } from '@smart-mattress/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { Notice } from '@/ui/Notice';

import { useMismatch } from '../../../lib/useMismatch';
import type { Plans } from '../../../lib/usePlans';
import { useWording } from '../../../lib/useWording';
import { MismatchNotice } from '../../MismatchNotice';

export function UpNextWarnings({ plans }: { plans: Plans }): ReactElement {
  const { t } = useTranslation();
  const words = useWording(plans);
  const mismatch = useMismatch(plans);
  const { items, held, mattress, now } = plans;
  const problems = items.flatMap((item) =>
    item.state === 'error' || item.state === 'refused'
      ? t(`schedules.truth.${item.state}`, {
          name: words.name(item),
          reason: item.saved?.syncError ?? '',
        })
      : [],
  );
  return (
    <>
      {problems.length > 0 && (
        <Notice
          tone="problem"
          message={problems.join('\n')}
          action={{
            label: t('schedules.truth.review'),
            onPress: () => router.navigate('/schedules'),
          }}
        />
      )}
      {mismatch && <MismatchNotice plans={plans} mismatch={mismatch} />}
      {!mattress.online && nextOfType(held, 'alarm', now) && (
        <Notice icon="power" message={t('schedules.truth.needsPower')} />
      )}
    </>
  );
}
