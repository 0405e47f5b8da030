import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import type { StartProblem } from '@/store/auth';
import { EmptyState } from '@/ui/EmptyState';
import { Page } from '@/ui/Page';

export function StartProblemScreen({ problem }: { problem: StartProblem }): ReactElement {
  const { t } = useTranslation();
  return (
    <Page headerless centered>
      <EmptyState
        icon="alert-circle"
        title={t('shell.cannotStart')}
        message={t(`shell.problems.${problem}`)}
        action={{ label: t('common.retry'), onPress: () => void reloadAppAsync() }}
      />
    </Page>
  );
}
