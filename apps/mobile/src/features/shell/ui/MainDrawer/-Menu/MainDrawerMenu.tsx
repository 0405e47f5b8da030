import {
  DrawerContentScrollView,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { useAccount } from '@/hooks/useAccount';
import { AppText } from '@/ui/AppText';
import { BrandMark } from '@/ui/BrandMark';
import { Deferred } from '@/ui/Deferred';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';

import { DRAWER_ITEMS } from '../../../lib/drawerItems';
import { useStyles } from './MainDrawerMenu.styles';

/** The menu is closed at the start, so it is drawn after the first screen. */
export function MainDrawerMenu({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const account = useAccount().data;
  const isOpen = useDrawerStatus() === 'open';
  const current = state.routes[state.index]?.name;

  return (
    <Deferred>
      <DrawerContentScrollView aria-hidden={!isOpen}>
        <View role="navigation" style={styles.menu}>
          <View style={styles.member}>
            <BrandMark size={44} />
            <AppText variant="section">{account?.displayName}</AppText>
            <AppText variant="note" tone="soft">
              {account?.email}
            </AppText>
          </View>
          {DRAWER_ITEMS.map(({ route, area, icon }) => {
            const isCurrent = route === current;
            const tone = isCurrent ? 'accent' : 'ink';
            return (
              <Tappable
                key={route}
                role="link"
                aria-current={isCurrent ? 'page' : undefined}
                tabIndex={isOpen ? 0 : -1}
                onPress={() => (isCurrent ? navigation.closeDrawer() : navigation.navigate(route))}
                style={[styles.item, isCurrent && styles.current]}
              >
                <Icon name={icon} tone={tone} />
                <AppText
                  variant={isCurrent ? 'sentenceStrong' : 'sentence'}
                  tone={tone}
                  style={styles.label}
                >
                  {t(`${area}.title`)}
                </AppText>
              </Tappable>
            );
          })}
        </View>
      </DrawerContentScrollView>
    </Deferred>
  );
}
