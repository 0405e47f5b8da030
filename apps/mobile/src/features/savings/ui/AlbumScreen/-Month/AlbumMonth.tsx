import type { LocalDate, Milestone, Sky } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';

import { usePointsText } from '../../../lib/usePointsText';
import { SkyCard } from '../../SkyCard';
import { styles } from './AlbumMonth.styles';

interface IAlbumMonthProps {
  sky: Sky;
  /** That month's, newest first. */
  milestones: readonly Milestone[];
  today: LocalDate;
}

const DIRECTIONS = ['fewer', 'same', 'more'] as const;

export function AlbumMonth({ sky, milestones, today }: IAlbumMonthProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const pointsText = usePointsText();
  const { best, change, wishes } = sky;
  const passed = milestones.map(({ points }) => format.number(points)).reverse();
  const recap = [
    best !== null &&
      t('savings.album.best', { night: format.night(best.nightOf), points: best.points }),
    change !== null &&
      t(`savings.album.${DIRECTIONS[Math.sign(change) + 1]!}`, {
        points: pointsText(Math.abs(change)),
      }),
    passed.length > 0 && t('savings.album.milestones', { points: format.list(...passed) }),
    ...wishes.map(({ name }) => t('savings.album.wish', { name })),
  ];
  return (
    <View style={styles.month}>
      <SkyCard sky={sky} today={today} notes={recap.filter((line) => line !== false)} />
    </View>
  );
}
