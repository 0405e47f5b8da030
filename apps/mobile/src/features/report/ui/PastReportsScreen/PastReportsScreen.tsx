import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { TopBar } from '@/features/common/ui/TopBar';

import { ReportScreen } from '../ReportScreen';

function close(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function PastReportsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TopBar title={t('report.pastTitle')} kind="back" onPress={close} />
      <ReportScreen isReadOnly />
    </>
  );
}
