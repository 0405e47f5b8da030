import type { PushMessage } from '@smart-mattress/contract';

import { FORMATS, i18n, readLocale } from '@/copy';
import { reportLink } from '@/features/common/lib/nightLinks';
import { notifier } from '@/platform/notifier';

export function announceReport({ nightOf }: PushMessage): Promise<void> {
  const night = FORMATS[readLocale()].night(nightOf);
  return notifier
    .post({
      id: `report-${nightOf}`,
      kind: 'report',
      title: i18n.t('notifications.report.title'),
      body: i18n.t('notifications.report.body', { night }),
      path: reportLink(nightOf),
    })
    .catch(() => undefined);
}
