import type { Earning } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { openReport } from '@/features/common/lib/nightLinks';

import type { CardEnds } from '../../lib/historyRows';
import { HistoryCardPart } from '../HistoryCardPart';

interface IHistoryLineProps extends CardEnds {
  entry: Earning;
  isNew: boolean;
  isProvisional: boolean;
}

export function HistoryLine({
  entry,
  isNew,
  isProvisional,
  ...ends
}: IHistoryLineProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { nightOf, score, points, kind, isCorrected, replacedShorter } = entry;
  const facts = [
    kind !== 'sleep' && t(`report.kinds.${kind}`),
    t('savings.history.score', { score }),
    isProvisional && t('savings.history.provisional'),
    isCorrected && t('report.correction.mark'),
    isNew && t('savings.history.new'),
  ];
  const detail = facts.filter(Boolean).join(t('common.separator'));
  return (
    <HistoryCardPart
      testID={`entry-${nightOf}`}
      title={format.night(nightOf)}
      detail={replacedShorter ? `${detail}\n${t('savings.history.replaced')}` : detail}
      value={points > 0 ? `+${points}` : '0'}
      valueTone={points > 0 && !isProvisional ? 'accent' : 'soft'}
      onPress={() => openReport(nightOf)}
      {...ends}
    />
  );
}
