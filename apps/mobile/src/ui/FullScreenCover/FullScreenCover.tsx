import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import type { IFullScreenCoverProps } from './FullScreenCover.typings';

/** Covers every route and every sheet that is open when it mounts, so mount it only to show it. */
export function FullScreenCover({ label, onClose, children }: IFullScreenCoverProps): ReactElement {
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
