import { Drawer } from 'expo-router/drawer';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { usePalette } from '@/theme';

import { DRAWER_ITEMS } from '../../lib/drawerItems';
import { MainDrawerHeader } from './-Header';
import { MainDrawerMenu } from './-Menu';
import { styles } from './MainDrawer.styles';

export function MainDrawer(): ReactElement {
  const { t } = useTranslation();
  const { veil } = usePalette();
  return (
    <Drawer
      backBehavior="history"
      drawerContent={(props) => <MainDrawerMenu {...props} />}
      screenOptions={{
        header: (props) => <MainDrawerHeader {...props} />,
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
