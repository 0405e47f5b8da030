import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/copy';
import { SPACE } from '@/theme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { KeyboardAvoidingView } from '../Keyboard';
import { Notice } from '../Notice';
import { useStyles } from './BottomSheet.styles';
import { addOpenSheet } from './openSheets';

/** The title does not scroll, so above a keyboard it must leave room for a field. */
const MAX_TITLE_GROWTH = 1.4;

interface IBottomSheetProps {
  title: string;
  /** The close button, a tap outside, Android's back button and the escape gesture all call it. */
  onClose: () => void;
  /** Holds it open while a call that cannot be taken back is under way. */
  busy?: boolean;
  /** Makes it ask before it closes. */
  hasUnsavedText?: boolean;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function BottomSheet({
  title,
  onClose,
  busy = false,
  hasUnsavedText = false,
  children,
}: IBottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const scroll = useRef<ScrollView>(null);
  const [isAsking, setIsAsking] = useState(false);

  function close(): void {
    if (busy) return;
    if (!hasUnsavedText) return onClose();
    setIsAsking(true);
    scroll.current?.scrollTo({ y: 0 });
  }
  const closeFromOutside = useEffectEvent(close);
  useEffect(() => addOpenSheet(() => closeFromOutside()), []);
  return (
    <Modal
      visible
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={close}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.veil, { paddingTop: insets.top + SPACE.wide }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={close} style={styles.outside} />
        <View onAccessibilityEscape={close} style={styles.sheet}>
          <View style={styles.header}>
            <AppText
              variant="figure"
              heading={2}
              maxFontSizeMultiplier={MAX_TITLE_GROWTH}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon="x"
              label={t('common.close')}
              tone="soft"
              disabled={busy}
              onPress={close}
            />
          </View>
          <ScrollView
            ref={scroll}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.wide }]}
          >
            {isAsking && hasUnsavedText && (
              <Notice
                tone="caution"
                message={t('common.unsaved')}
                action={{ label: t('common.discard'), onPress: onClose }}
              />
            )}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
