import { useEffect } from 'react';

import { useSendLanguage } from '@/features/settings/lib/useSendLanguage';
import { useDevice } from '@/hooks/useDevice';
import { useNightIndex } from '@/hooks/useNightIndex';
import { useMissingEpochs } from '@/hooks/useNights';
import { useServerChanges } from '@/hooks/useServerChanges';
import { watchConnection } from '@/store/watchConnection';
import { hideToast } from '@/ui/Toast';

import { useEditSender } from './useEditSender';

/** Keeps the phone and the server in step while anyone is signed in, whatever the screen. */
export function AccountSync(): null {
  useEffect(() => watchConnection(), []);
  useEditSender();
  useServerChanges();
  useSendLanguage();
  useDevice();
  useMissingEpochs(useNightIndex().data);
  // A toast, and its Undo, must not outlast the sign-in that it is about.
  useEffect(() => hideToast, []);
  return null;
}
