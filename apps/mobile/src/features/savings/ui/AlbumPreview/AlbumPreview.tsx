import { skyOf, type SavingsMonth, type Tally } from '@smart-mattress/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';

import { drawConstellation } from '../../lib/drawConstellation';
import { SKY_FRAME } from '../../lib/skyCanvas';
import { SkyPicture } from '../SkyPicture';
import { styles } from './AlbumPreview.styles';

interface IAlbumPreviewProps {
  tally: Tally;
  currentMonth: SavingsMonth;
}

const SHOWN_MONTHS = 3;

export function AlbumPreview({ tally, currentMonth }: IAlbumPreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const skies = tally.months
    .filter(({ month }) => month < currentMonth)
    .slice(0, SHOWN_MONTHS)
    .map(({ month }) => skyOf(month, tally, []));
  if (skies.length === 0) return null;
  return (
    <View>
      <Tappable onPress={() => router.navigate('/skies')} style={styles.header}>
        <AppText variant="section" style={styles.title}>
          {t('savings.album.title')}
        </AppText>
        <AppText variant="note" tone="soft">
          {t('savings.album.all')}
        </AppText>
        <Icon name="chevron-right" size={18} tone="soft" />
      </Tappable>
      <View style={styles.row}>
        {skies.map((sky) => (
          <Tappable
            key={sky.month}
            onPress={() => router.navigate(`/skies?month=${sky.month}`)}
            style={styles.cell}
          >
            <View style={[SKY_FRAME, styles.picture]}>
              <SkyPicture isThumbnail sky={sky} constellation={drawConstellation(sky)} />
            </View>
            <AppText variant="note" tone="soft" centered>
              {format.monthShort(sky.month)}
            </AppText>
          </Tappable>
        ))}
      </View>
    </View>
  );
}
