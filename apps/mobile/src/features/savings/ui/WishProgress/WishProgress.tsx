import type { FilledWish } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { ProgressBar } from '@/ui/ProgressBar';

import { styles } from './WishProgress.styles';

interface IWishProgressProps {
  wish: FilledWish;
  isQuiet?: boolean;
}

/** A wish's name and figures over its bar. It goes in a card. */
export function WishProgress({ wish, isQuiet }: IWishProgressProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, saved, points, reachedOn } = wish;
  const variant = isQuiet ? 'note' : 'sentenceStrong';
  const figures = { saved: format.number(saved), points: format.number(points) };
  return (
    <>
      <View style={styles.line}>
        <AppText variant={variant} style={styles.name}>
          {name}
        </AppText>
        <AppText variant={variant} tone="accent">
          {t(reachedOn ? 'savings.wish.reached' : 'savings.wish.figures', figures)}
        </AppText>
      </View>
      <ProgressBar value={saved / points} />
    </>
  );
}
