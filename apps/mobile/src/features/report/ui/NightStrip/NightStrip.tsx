import { isFullNight, nightBandOf, weekdayOf, type LocalDate } from '@smart-mattress/domain';
import type { ReactElement } from 'react';

import { useFormat, useTranslation } from '@/copy';
import type { RatedNight } from '@/storage/nightReader';
import { BAND_TONES } from '@/theme';
import { WeekRow } from '@/ui/WeekRow';

import { useReportWords } from '../../lib/useReportWords';

interface INightStripProps {
  /** Seven, oldest first. */
  nights: readonly RatedNight[];
  selected: LocalDate;
  /** Dates before this one cannot be chosen. */
  first: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function NightStrip({ nights, selected, first, onSelect }: INightStripProps): ReactElement {
  const format = useFormat();
  const words = useReportWords();
  const { t } = useTranslation();

  const days = nights.map((night) => {
    const { nightOf, sessions, scored, isCorrected } = night;
    const band = nightBandOf(night);
    const score = isFullNight(night) ? night.main.score : null;
    const other = scored ?? sessions[0];
    const unscored = other ? words.kind(other) : t('report.noData');
    const value = format.list(
      band && score !== null
        ? t(band === 'short' ? 'report.stripShortScore' : 'report.stripScore', {
            score,
            band: t(`report.bands.${band}`),
          })
        : unscored,
      isCorrected && t('report.correction.mark'),
    );
    const weekday = format.weekday(weekdayOf(nightOf));
    return {
      label: t('report.stripCell', { date: format.dateShort(nightOf), weekday, value }),
      heading: weekday,
      text: `${score ?? (other ? '○' : '–')}${isCorrected ? '*' : ''}`,
      // The score shows every other band, but a short sleep scores like a good one.
      note: band === 'short' ? t('report.stripShort') : undefined,
      tone: band ? BAND_TONES[band] : undefined,
      disabled: nightOf < first,
    };
  });

  return (
    <WeekRow
      label={t('report.strip')}
      role="tab"
      days={days}
      selected={[nights.findIndex(({ nightOf }) => nightOf === selected)]}
      onPress={(index) => onSelect(nights[index]!.nightOf)}
    />
  );
}
