import { hasProvisionalPoints, nightBandOf } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { BandLabel } from '@/features/common/ui/BandLabel';
import { useNow } from '@/hooks/useNow';
import type { RatedNight } from '@/storage/nightReader';
import { BAND_TONES, useIsLargeText } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { ScoreRing } from '@/ui/ScoreRing';
import { Tappable } from '@/ui/Tappable';

import { useReportWords } from '../../lib/useReportWords';
import { ScoreSheet } from '../ScoreSheet';
import { styles } from './NightHeadline.styles';

interface INightHeadlineProps {
  /** It has at least one session. */
  night: RatedNight;
  /** Left out when the member cannot open Savings. */
  onOpenSavings: (() => void) | undefined;
}

/** The whole night at a glance: all the time slept, its score and its points. */
export function NightHeadline({ night, onOpenSavings }: INightHeadlineProps): ReactElement {
  const format = useFormat();
  const words = useReportWords();
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const isProvisional = hasProvisionalPoints(night, useNow());
  const [isExplaining, setIsExplaining] = useState(false);
  const { asleepMin, napMin, scored } = night;
  const own = night.sessions.filter(({ correction }) => !correction?.excluded);
  const lead = night.main ?? scored ?? own[0] ?? night.sessions[0]!;
  const band = nightBandOf(night);
  const duration = format.duration(asleepMin);
  const total = t(napMin > 0 ? 'report.totalWithNaps' : 'report.total');

  const tone = scored?.points ? 'accent' : 'soft';
  const earned = (
    <AppText variant="sentenceStrong" tone={tone} style={styles.earned}>
      {words.points(scored && scored.points, isProvisional)}
    </AppText>
  );
  const ring = <ScoreRing score={scored && scored.score} tone={band ? BAND_TONES[band] : 'soft'} />;

  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <View style={!isStacked && styles.words}>
        <AppText variant="note" tone="soft">
          {asleepMin > lead.asleepMin ? total : words.title(lead)}
        </AppText>
        {own.length > 0 ? (
          <AppText variant="headline" heading={2} aria-label={t('report.asleep', { duration })}>
            {duration}
          </AppText>
        ) : (
          <AppText variant="headline" heading={2}>
            {t('report.correction.notCounted')}
          </AppText>
        )}
        <View style={styles.outcome}>
          {band && <BandLabel band={band} />}
          {onOpenSavings && scored ? (
            <Tappable role="link" onPress={onOpenSavings} style={styles.points}>
              {earned}
              <Icon name="chevron-right" size={18} tone={tone} />
            </Tappable>
          ) : (
            earned
          )}
        </View>
      </View>
      {scored ? (
        <Tappable
          aria-label={t('report.score.title', { score: scored.score })}
          onPress={() => setIsExplaining(true)}
        >
          {ring}
          <View style={styles.hint}>
            <Icon name="info" size={14} tone="soft" />
          </View>
        </Tappable>
      ) : (
        ring
      )}
      {scored && isExplaining && (
        <ScoreSheet session={scored} band={band} onClose={() => setIsExplaining(false)} />
      )}
    </View>
  );
}
