import { HEALTHY_RANGES, type RangedFigure } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';

import { useReportWords } from '../../../lib/useReportWords';
import { Legend } from '../../Legend';
import { useStyles } from './NightFiguresRow.styles';

/** The values at the two ends of each bar. One beyond them is drawn at the end. */
const BAR_ENDS: Record<RangedFigure, [number, number]> = {
  asleepMin: [3 * 60, 11 * 60],
  efficiency: [50, 100],
  onsetMin: [0, 90],
};

interface INightFiguresRowProps {
  name: RangedFigure;
  label: string;
  value: number | null;
  usual: number | null;
  onPress: () => void;
}

/** A figure as a dot on a bar, with the healthy range and a tick for the usual. */
export function NightFiguresRow({
  name,
  label,
  value,
  usual,
  onPress,
}: INightFiguresRowProps): ReactElement {
  const styles = useStyles();
  const words = useReportWords();
  const { t } = useTranslation();
  const [first, last] = BAR_ENDS[name];
  const percentAt = (figure: number): number =>
    Math.min(100, Math.max(0, (100 * (figure - first)) / (last - first)));
  const { low, high } = HEALTHY_RANGES[name];
  return (
    <Tappable onPress={onPress} style={styles.figure}>
      <View style={styles.heading}>
        <AppText style={styles.name}>{label}</AppText>
        <View style={styles.value}>
          <AppText variant="section">{words.figure(name, value)}</AppText>
          <Icon name="chevron-right" size={18} tone="soft" />
        </View>
      </View>
      <View aria-hidden style={styles.bar}>
        <View style={styles.track} />
        <View
          style={[
            styles.healthy,
            { left: `${percentAt(low)}%`, right: `${100 - percentAt(high)}%` },
          ]}
        />
        {usual !== null && <View style={[styles.usual, { left: `${percentAt(usual)}%` }]} />}
        {value !== null && <View style={[styles.dot, { left: `${percentAt(value)}%` }]} />}
      </View>
      <Legend
        keys={[
          {
            shape: 'bar',
            colour: 'good',
            label: t('report.healthy', { range: words.range(name) }),
          },
          usual !== null && {
            shape: 'tick',
            colour: 'softInk',
            label: t('report.usual', { value: words.figure(name, usual) }),
          },
        ]}
      />
    </Tappable>
  );
}
