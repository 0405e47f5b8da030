import type { Device } from '@smart-mattress/contract';
import { use } from 'react';

import { MattressContext } from '@/store/MattressContext';

/** For everything behind the guard that asks for an active member with a linked mattress. */
export function useMattress(): Device {
  const device = use(MattressContext);
  if (!device) throw new Error('Only a linked route has a mattress');
  return device;
}
