import type { Earning } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { openReport } from '@/features/common/lib/nightLinks';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';

import type { CardEnds } from '../../lib/historyRows';
import { HistoryLine } from '../HistoryLine';

interface IEntryLineProps extends CardEnds {
  entry: Earning;
  isNew: boolean;
  isProvisional: boolean;
}

export function EntryLine({ entry, isNew, isProvisional, ...ends }: IEntryLineProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { nightOf, score, points, kind, isCorrected, replacedShorter } = entry;
  const facts = [
    kind !== 'sleep' && t(`report.kinds.${kind}`),
    t('report.scoreOf', { score }),
    isProvisional && t('savings.history.provisional'),
    isCorrected && t('report.correction.mark'),
    isNew && t('savings.history.new'),
  ];
  const isEarned = points > 0 && !isProvisional;
  const detail = format.list(...facts);
  return (
    <HistoryLine
      testID={`entry-${nightOf}`}
      dates={format.night(nightOf)}
      detail={replacedShorter ? `${detail}\n${t('savings.history.replaced')}` : detail}
      onPress={() => openReport(nightOf)}
      {...ends}
    >
      <AppText
        variant={isEarned ? 'sentenceStrong' : 'sentence'}
        tone={isEarned ? 'accent' : 'soft'}
      >
        {points > 0 ? `+${points}` : '0'}
      </AppText>
      <Icon name="chevron-right" size={18} tone="soft" />
    </HistoryLine>
  );
}
