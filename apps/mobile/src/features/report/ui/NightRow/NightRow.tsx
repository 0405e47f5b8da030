import { isByDay, nightBandOf, RATINGS } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import type { RatedNight } from '@/storage/nightReader';
import { BAND_TONES } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';

import { useReportWords } from '../../lib/useReportWords';
import { styles } from './NightRow.styles';

interface INightRowProps {
  night: RatedNight;
  /** It was slept while away, and nobody has said by whom. */
  isUnconfirmed: boolean;
  onPress: () => void;
}

export function NightRow({ night, isUnconfirmed, onPress }: INightRowProps): ReactElement {
  const format = useFormat();
  const words = useReportWords();
  const { t } = useTranslation();
  const { nightOf, main, asleepMin, napMin, rating } = night;
  const band = nightBandOf(night);
  const lead = main ?? night.scored ?? night.sessions[0];
  const slept = format.list(
    lead && (!main || isByDay(main)) && words.kind(lead),
    asleepMin > 0 && format.duration(asleepMin),
    main && napMin > 0 && t('report.ofWhichNaps', { duration: format.duration(napMin) }),
  );
  const notes = format.list(
    rating !== null && t('report.felt', { feeling: t(`checkIn.ratings.${RATINGS[rating - 1]!}`) }),
    night.isCorrected && t('report.correction.mark'),
    isUnconfirmed && t('report.owner.question'),
  );
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <View style={styles.words}>
        <AppText>{format.dateWithWeekday(nightOf)}</AppText>
        <AppText variant="note" tone="soft">
          {[slept, notes].filter(Boolean).join('\n')}
        </AppText>
      </View>
      {band && (
        <View style={styles.outcome}>
          <AppText variant="section" tone={BAND_TONES[band]}>
            {main?.score}
          </AppText>
          <AppText variant="axis" tone={BAND_TONES[band]}>
            {t(`report.bands.${band}`)}
          </AppText>
        </View>
      )}
      <Icon name="chevron-right" size={18} tone="soft" />
    </Tappable>
  );
}
