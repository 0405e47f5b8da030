import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';

import { Fade } from '../Fade';
import { useStyles } from './Skeleton.styles';

interface ISkeletonProps {
  /** The height of the content that is loading, so that the page does not jump. */
  height: number;
}

export function Skeleton({ height }: ISkeletonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Fade
      kind="pulse"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.block, { height }]}
    />
  );
}
