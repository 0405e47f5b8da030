import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/theme';

import { KeyboardAwareScrollView, KeyboardStickyView } from '../Keyboard';
import { useStyles } from './Page.styles';
import { usePageContentStyle } from './usePageContentStyle';
import { useRefreshControl } from './useRefreshControl';

export type IPageScroll = ComponentRef<typeof KeyboardAwareScrollView>;

interface IPageProps {
  children: ReactNode;
  /** Pinned under the content and above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** Turns on pull to refresh; the spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** For a screen with no header above it, which must clear the status bar itself. */
  headerless?: boolean;
  /** Centres short content vertically. */
  centered?: boolean;
  /** For a screen that must scroll itself. */
  scrollRef?: Ref<IPageScroll>;
}

/** Keeps a focused field's error, and a footer, in view above the keyboard. */
const KEYBOARD_CLEARANCE = 128;

export function Page({
  children,
  footer,
  onRefresh,
  headerless = false,
  centered = false,
  scrollRef,
}: IPageProps): ReactElement {
  const styles = useStyles();

  const insets = useSafeAreaInsets();
  const content = usePageContentStyle();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <View role="main" style={[styles.page, headerless && { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrolled}
        refreshControl={refreshControl}
      >
        <View
          style={[
            content,
            styles.column,
            headerless && styles.headerless,
            centered && styles.centered,
          ]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[content, styles.footer, { paddingBottom: insets.bottom + SPACE.block }]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
