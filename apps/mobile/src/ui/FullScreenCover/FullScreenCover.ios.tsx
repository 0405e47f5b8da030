import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { IFullScreenCoverProps } from './FullScreenCover.typings';

/** iOS presents no second modal beside an open sheet, so this is added to the window itself. */
export function FullScreenCover({ label, onClose, children }: IFullScreenCoverProps): ReactElement {
  return (
    <FullWindowOverlay>
      <View aria-label={label} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
