import type { ReactNode } from 'react';

export interface IFullScreenCoverProps {
  label: string;
  /** Android's back button, the Escape key and the escape gesture call it. */
  onClose: () => void;
  children: ReactNode;
}
