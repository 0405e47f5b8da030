import type { Band } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { BAND_TONES, usePalette, WASHES } from '@/theme';
import { AppText } from '@/ui/AppText';

import { styles } from './BandLabel.styles';

/** The word for how a night went, in its colour. It goes in a row, where it is as wide as the word. */
export function BandLabel({ band }: { band: Band }): ReactElement {
  const { t } = useTranslation();
  const tone = BAND_TONES[band];
  const backgroundColor = usePalette()[WASHES[tone]];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <AppText variant="noteStrong" tone={tone}>
        {t(`report.bands.${band}`)}
      </AppText>
    </View>
  );
}
