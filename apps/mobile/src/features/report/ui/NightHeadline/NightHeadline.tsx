import type { SessionSummary } from '@smart-mattress/contract';
import {
  isShortSleep,
  MIN_SCORED_MIN,
  SHORT_SLEEP_MIN,
  type Averages,
} from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { useIsLargeText } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { ScoreRing } from '@/ui/ScoreRing';
import { Tappable } from '@/ui/Tappable';

import { useReportWords } from '../../lib/useReportWords';
import { styles } from './NightHeadline.styles';

/** A smaller difference from the usual time asleep is not worth a remark. */
const NOTABLE_MIN = 10;

interface INightHeadlineProps {
  session: SessionSummary;
  usual: Averages | null;
  /** Left out when the member cannot open Savings. */
  onOpenSavings?: () => void;
}

export function NightHeadline({
  session,
  usual,
  onOpenSavings,
}: INightHeadlineProps): ReactElement {
  const format = useFormat();
  const words = useReportWords();
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const { asleepMin, inBedMin, score, points } = session;

  function versus(usualMin: number): string {
    const change = asleepMin - Math.round(usualMin);
    if (Math.abs(change) < NOTABLE_MIN) return t('report.versusUsual.same');
    const duration = format.duration(Math.abs(change));
    return t(`report.versusUsual.${change > 0 ? 'more' : 'less'}`, { duration });
  }

  function remark(): string | null {
    const limit = (minutes: number): { duration: string } => ({
      duration: format.duration(minutes),
    });
    if (inBedMin < MIN_SCORED_MIN) return t('report.tooShort', limit(MIN_SCORED_MIN));
    if (score === null) return t('report.notLongest');
    return isShortSleep(session) ? t('report.shortSleep', limit(SHORT_SLEEP_MIN)) : null;
  }

  const note = remark();
  const earned = (
    <AppText variant="sentenceStrong" tone={points ? 'accent' : 'soft'} style={styles.earned}>
      {words.points(points)}
    </AppText>
  );

  return (
    <>
      <View style={isStacked ? styles.stack : styles.row}>
        <View style={!isStacked && styles.words}>
          <AppText variant="note" tone="soft">
            {words.span(session)}
            {session.simulated && t('common.separator') + t('report.simulated')}
          </AppText>
          <AppText
            variant="headline"
            heading={2}
            aria-label={t('report.asleep', { duration: format.duration(asleepMin) })}
          >
            {format.duration(asleepMin)}
          </AppText>
          <AppText variant="note" tone="soft">
            {usual ? versus(usual.asleepMin) : t('report.measures.asleepMin')}
          </AppText>
          {onOpenSavings && points !== null ? (
            <Tappable role="link" onPress={onOpenSavings} style={styles.points}>
              {earned}
              <Icon name="chevron-right" size={18} tone={points ? 'accent' : 'soft'} />
            </Tappable>
          ) : (
            <View style={styles.points}>{earned}</View>
          )}
        </View>
        <ScoreRing score={score} />
      </View>
      {note !== null && <Notice message={note} />}
    </>
  );
}
