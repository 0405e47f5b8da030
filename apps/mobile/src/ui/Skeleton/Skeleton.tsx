import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';

import { Pulse } from '../Lively';
import { useStyles } from './Skeleton.styles';

interface ISkeletonProps {
  /** That of what it stands in for, so that nothing jumps. */
  height: number;
}

export function Skeleton({ height }: ISkeletonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Pulse
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.block, { height }]}
    />
  );
}
