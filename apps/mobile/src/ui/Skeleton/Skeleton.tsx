import type { ReactElement } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTranslation } from '@/copy';

import { PULSE, useStyles } from './Skeleton.styles';

interface ISkeletonProps {
  /** The height of the content that is loading, so that the page does not jump. */
  height: number;
}

export function Skeleton({ height }: ISkeletonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.block, { height }, !isMotionReduced && PULSE]}
    />
  );
}
