import { Drawer, type DrawerHeaderProps } from 'expo-router/drawer';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { TopBar } from '@/features/common/ui/TopBar';
import { AlarmCard } from '@/features/control/ui/AlarmCard';
import { NotificationOffer } from '@/features/notifications/ui/NotificationOffer';
import { usePalette } from '@/theme';

import { DRAWER_ITEMS } from '../../lib/drawerItems';
import { MainDrawerMenu } from './-Menu';
import { styles } from './MainDrawer.styles';

function header({ navigation, options, route }: DrawerHeaderProps): ReactElement {
  const isInMenu = DRAWER_ITEMS.some((item) => item.route === route.name);
  return (
    <TopBar
      title={options.title ?? ''}
      kind={isInMenu ? 'menu' : 'back'}
      onPress={isInMenu ? navigation.openDrawer : navigation.goBack}
    >
      {/* On whichever screen the app was left the night before. */}
      <AlarmCard />
      {['index', 'schedules'].includes(route.name) && <NotificationOffer />}
    </TopBar>
  );
}

export function MainDrawer(): ReactElement {
  const { t } = useTranslation();
  const { veil } = usePalette();
  return (
    <Drawer
      backBehavior="history"
      drawerContent={(props) => <MainDrawerMenu {...props} />}
      screenOptions={{
        header,
        drawerType: 'front',
        drawerStyle: styles.drawer,
        overlayColor: veil,
        overlayAccessibilityLabel: t('shell.closeMenu'),
        // Narrower than the gutter, so that it never takes a swipe from a row or a graph.
        swipeEdgeWidth: 18,
      }}
    >
      {DRAWER_ITEMS.map(({ route, area }) => (
        <Drawer.Screen key={route} name={route} options={{ title: t(`${area}.title`) }} />
      ))}
      {/* Not in the menu. They open a night's report, from which Back must return to them. */}
      <Drawer.Screen name="skies" options={{ title: t('savings.album.title') }} />
      <Drawer.Screen name="records" options={{ title: t('savings.records') }} />
    </Drawer>
  );
}
