import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/copy';
import { SPACE } from '@/theme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { KeyboardAvoidingView } from '../Keyboard';
import { useStyles } from './BottomSheet.styles';
import { countOpenSheet } from './openSheets';

interface IBottomSheetProps {
  visible: boolean;
  title: string;
  /** The close button, a tap outside, Android's back button and the escape gesture all call it. */
  onClose: () => void;
  /** Holds it open while a call that cannot be taken back is under way. */
  busy?: boolean;
  children: ReactNode;
}

export function BottomSheet({
  visible,
  title,
  onClose,
  busy = false,
  children,
}: IBottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const close = busy ? () => undefined : onClose;
  useEffect(() => (visible ? countOpenSheet() : undefined), [visible]);
  return (
    <Modal
      visible={visible}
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
            <AppText variant="figure" heading={2} style={styles.title}>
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
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.wide }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
