import type { Device } from '@smart-mattress/contract';
import { createContext } from 'react';

export const MattressContext = createContext<Device | null>(null);
