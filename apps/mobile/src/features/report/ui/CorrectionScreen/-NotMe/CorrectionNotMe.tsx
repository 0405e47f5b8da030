import type { SessionSummary } from '@smart-mattress/contract';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { closeScreen } from '@/features/common/lib/closeScreen';
import { Button } from '@/ui/Button';

import { useCorrectionActions } from '../../../lib/useCorrectionActions';

export function CorrectionNotMe({ session }: { session: SessionSummary }): ReactElement {
  const { t } = useTranslation();
  const { setExcluded, hasBegun } = useCorrectionActions();

  async function takeOut(): Promise<void> {
    if (await setExcluded([session], true)) closeScreen();
  }

  return (
    <Button
      variant="outline"
      label={t('report.correction.notMe')}
      busy={hasBegun}
      onPress={takeOut}
    />
  );
}
