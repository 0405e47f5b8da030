import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { IconButton } from '@/ui/IconButton';

import { TopBarBanners } from './-Banners';
import { useStyles } from './TopBar.styles';

const BUTTONS = {
  menu: { icon: 'menu', label: 'common.openMenu' },
  back: { icon: 'arrow-left', label: 'common.back' },
} as const;

/** With large text or a phone on its side, what is under the title scrolls and leaves the page room. */
const MOST_OF_SCREEN = 0.5;

interface ITopBarProps {
  title: string;
  kind: keyof typeof BUTTONS;
  onPress: () => void;
  /** Goes under the title. */
  children?: ReactNode;
}

/** The title of a signed-in screen, with the banners under it. */
export function TopBar({ title, kind, onPress, children }: ITopBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <View role="banner" style={[styles.bar, { paddingTop: top }]}>
      <View style={styles.column}>
        <View style={styles.row}>
          <IconButton icon={BUTTONS[kind].icon} label={t(BUTTONS[kind].label)} onPress={onPress} />
          <AppText variant="section" heading={1} style={styles.title}>
            {title}
          </AppText>
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          scrollsToTop={false}
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight: height * MOST_OF_SCREEN }}
        >
          {children}
          <TopBarBanners />
        </ScrollView>
      </View>
    </View>
  );
}
