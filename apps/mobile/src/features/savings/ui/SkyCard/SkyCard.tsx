import type { LocalDate, Sky } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';

import { constellationOf } from '../../lib/constellations';
import { useGoalIn } from '../../lib/useGoalIn';
import { SkyCardPicture } from './-Picture';
import { useStyles } from './SkyCard.styles';

interface ISkyCardProps {
  sky: Sky;
  today: LocalDate;
  /** Their stars fade in. */
  newNights?: readonly LocalDate[];
  /** Lines under the caption. */
  notes: readonly string[];
}

/** A month's sky, with its caption on the ground below. */
export function SkyCard({ sky, today, newNights, notes }: ISkyCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { month, starCount, points, best } = sky;
  const goal = useGoalIn(month, today);
  const name = t(`savings.constellations.${constellationOf(month).name}`);
  const stars = t('savings.sky.stars', { count: starCount });
  const saved = t(goal === null ? 'savings.points' : 'savings.month.ofGoal', {
    count: points,
    points: format.number(points),
    goal: format.number(goal ?? 0),
  });
  const summary = [
    t('savings.sky.summary', {
      month: format.month(month),
      name,
      lit: starCount,
      all: sky.nights.length,
    }),
    best && t('savings.sky.brightest', { night: format.night(best.nightOf), points: best.points }),
  ];

  return (
    <View testID={`sky-${month}`} style={styles.card}>
      <SkyCardPicture sky={sky} newNights={newNights} label={summary.filter(Boolean).join(' ')} />
      <View style={styles.ground}>
        <View style={styles.titles}>
          <AppText variant="section" heading={2} style={styles.ink}>
            {format.month(month)}
          </AppText>
          <AppText variant="note" style={styles.name}>
            {name}
          </AppText>
        </View>
        <AppText variant="note" style={styles.softInk}>
          {format.list(stars, saved)}
        </AppText>
        {notes.length > 0 && (
          <AppText variant="note" style={[styles.ink, styles.notes]}>
            {notes.join('\n')}
          </AppText>
        )}
      </View>
    </View>
  );
}
