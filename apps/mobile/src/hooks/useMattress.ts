import type { Device } from '@smart-mattress/contract';
import { use } from 'react';

import { deviceEdits, withUnsentEdits } from '@/store/deviceEdits';
import { MattressContext } from '@/store/MattressContext';

import { useEdits } from './useOutbox';

/** The mattress as the server has it. Only for routes that need an active member with a mattress. */
export function useSavedMattress(): Device {
  const device = use(MattressContext);
  if (!device) throw new Error('Only a linked route has a mattress');
  return device;
}

/** The same, with this phone's unsent name and away dates laid over it. */
export function useMattress(): Device {
  return withUnsentEdits(useSavedMattress(), useEdits(deviceEdits));
}
