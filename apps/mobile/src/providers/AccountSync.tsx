import { useEffect, type ReactElement } from 'react';

import { useSendLanguage } from '@/features/settings/lib/useSendLanguage';
import { useDevice } from '@/hooks/useDevice';
import { useNightIndex } from '@/hooks/useNightIndex';
import { useMissingEpochs } from '@/hooks/useNights';
import { useServerChanges } from '@/hooks/useServerChanges';
import { watchConnection } from '@/store/watchConnection';
import { Deferred } from '@/ui/Deferred';
import { hideToast } from '@/ui/Toast';

import { useEditSender } from './useEditSender';

function ChangeFeed(): null {
  useServerChanges();
  return null;
}

/** Keeps the phone and the server in step while anyone is signed in, whatever the screen. */
export function AccountSync(): ReactElement {
  useEffect(() => watchConnection(), []);
  useEditSender();
  useSendLanguage();
  useDevice();
  useMissingEpochs(useNightIndex().data);
  // A toast, and its Undo, must not outlast the sign-in that it is about.
  useEffect(() => hideToast, []);
  // The first call starts the HTTP client, which the cached first screen need not wait for.
  return (
    <Deferred>
      <ChangeFeed />
    </Deferred>
  );
}
