import { POINTS_THRESHOLD, type Earning } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { openReport } from '@/features/common/lib/nightLinks';
import { ListRow } from '@/ui/ListRow';

import { useStyles } from './HistoryLine.styles';

interface IHistoryLineProps {
  entry: Earning;
  /** A month's lines together make one card. */
  isFirst: boolean;
  isLast: boolean;
  isNew: boolean;
}

export function HistoryLine({ entry, isFirst, isLast, isNew }: IHistoryLineProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { nightOf, score, points, replacedShorter } = entry;
  const detail = [
    t(isNew ? 'savings.history.newScore' : 'savings.history.score', { score }),
    score === 0 && t('savings.history.noSleep'),
    score > 0 && points === 0 && t('savings.history.noPoints', { threshold: POINTS_THRESHOLD }),
    replacedShorter && t('savings.history.replaced'),
  ];
  return (
    <View style={[styles.line, isFirst && styles.first, isLast && styles.last]}>
      <ListRow
        testID={`entry-${nightOf}`}
        title={format.night(nightOf)}
        detail={detail.filter(Boolean).join('\n')}
        value={points > 0 ? `+${points}` : '0'}
        valueTone={points > 0 ? 'accent' : 'soft'}
        onPress={() => openReport(nightOf)}
        style={!isLast && styles.divided}
      />
    </View>
  );
}
