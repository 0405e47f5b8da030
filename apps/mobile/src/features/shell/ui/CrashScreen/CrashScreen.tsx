import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';

/** Each drawer route exports it too, so that the menu still works after one screen crashes. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page centered>
      <EmptyState
        icon="alert-circle"
        title={t('shell.crashed')}
        message={t('shell.crashedHelp')}
        action={{ label: t('common.retry'), onPress: () => void retry() }}
      />
    </Page>
  );
}
