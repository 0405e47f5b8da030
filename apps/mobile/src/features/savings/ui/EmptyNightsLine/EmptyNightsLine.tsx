import type { EmptyNights, LocalDate } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import { useErrorText } from '@/hooks/useErrorText';
import { useSaveEdit } from '@/hooks/useOutbox';
import { useIsLargeText } from '@/theme';
import { Chip } from '@/ui/Chip';
import { showToast } from '@/ui/Toast';

import type { CardEnds } from '../../lib/historyRows';
import { awayMarks } from '../../lib/savingsEdits';
import { HistoryLine } from '../HistoryLine';
import { styles } from './EmptyNightsLine.styles';

interface IEmptyNightsLineProps extends CardEnds {
  nights: EmptyNights;
  today: LocalDate;
}

export function EmptyNightsLine({ nights, today, ...ends }: IEmptyNightsLineProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const errorText = useErrorText();
  const { mutate } = useSaveEdit(awayMarks);
  const { from, to, away, isCorrected } = nights;
  const dates = format.datesSeenFrom(from, to, today);
  const facts = [
    t(away ? 'savings.history.away' : 'savings.history.noScore'),
    isCorrected && t('report.correction.mark'),
  ];
  const onError = (error: Error): void => showToast({ message: errorText(error) });
  const label = t('savings.history.wasAway');
  return (
    <HistoryLine testID={`empty-${from}`} dates={dates} detail={format.list(...facts)} {...ends}>
      {away !== 'planned' && (
        <Chip
          label={label}
          aria-label={t('common.labelled', { label, value: dates })}
          selected={away === 'marked'}
          onPress={() => mutate({ from, to, isAway: away === null }, { onError })}
          style={isLargeText ? styles.ownLine : styles.choice}
        />
      )}
    </HistoryLine>
  );
}
