import type { ReactElement } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTranslation } from '@/copy';

import { useStyles } from './Skeleton.styles';

interface ISkeletonProps {
  /** That of what it stands in for, so that nothing jumps. */
  height: number;
}

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function Skeleton({ height }: ISkeletonProps): ReactElement {
  const styles = useStyles();
  const isStill = useReducedMotion();
  const { t } = useTranslation();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.block, { height }, !isStill && PULSE]}
    />
  );
}
