import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { Button } from '@/ui/Button';

import { useCsvExport } from '../../lib/useCsvExport';

export function ExportButton(): ReactElement {
  const { t } = useTranslation();
  const { start, isBusy } = useCsvExport();
  return (
    <Button
      label={t('report.csv.action')}
      variant="quiet"
      icon="share"
      busy={isBusy}
      onPress={start}
    />
  );
}
