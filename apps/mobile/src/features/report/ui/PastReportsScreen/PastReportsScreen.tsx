import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { closeScreen } from '@/features/common/lib/closeScreen';
import { TopBar } from '@/features/common/ui/TopBar';

import { ReportScreen } from '../ReportScreen';

export function PastReportsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TopBar title={t('report.pastTitle')} kind="back" onPress={closeScreen} />
      <ReportScreen isReadOnly />
    </>
  );
}
