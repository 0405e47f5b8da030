import type { DrawerHeaderProps } from 'expo-router/drawer';
import type { ReactElement } from 'react';

import { TopBar } from '@/features/common/ui/TopBar';
import { AlarmCard } from '@/features/control/ui/AlarmCard';
import { NotificationOffer } from '@/features/notifications/ui/NotificationOffer';

import { DRAWER_ITEMS } from '../../../lib/drawerItems';

export function MainDrawerHeader({ navigation, options, route }: DrawerHeaderProps): ReactElement {
  const isInMenu = DRAWER_ITEMS.some((item) => item.route === route.name);
  const offersNotifications = route.name === 'index' || route.name === 'schedules';
  return (
    <TopBar
      title={options.title ?? ''}
      kind={isInMenu ? 'menu' : 'back'}
      onPress={isInMenu ? navigation.openDrawer : navigation.goBack}
    >
      {/* On whichever screen the app was left the night before. */}
      <AlarmCard />
      {offersNotifications && <NotificationOffer />}
    </TopBar>
  );
}
