import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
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

  return (
    <View role="banner" style={[styles.bar, { paddingTop: top }]}>
      <View style={styles.column}>
        <View style={styles.row}>
          <IconButton icon={BUTTONS[kind].icon} label={t(BUTTONS[kind].label)} onPress={onPress} />
          <AppText variant="section" heading={1} style={styles.title}>
            {title}
          </AppText>
        </View>
        {children}
        <TopBarBanners />
      </View>
    </View>
  );
}
