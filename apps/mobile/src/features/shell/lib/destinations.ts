import type { IconName } from '@/ui/Icon';

/** The drawer's entries, in order. `area` is the copy area whose title names each. */
export const DESTINATIONS = [
  { route: 'index', area: 'home', icon: 'home' },
  { route: 'schedules', area: 'schedules', icon: 'clock' },
  { route: 'report', area: 'report', icon: 'bar-chart-2' },
  { route: 'savings', area: 'savings', icon: 'trending-up' },
  { route: 'control', area: 'control', icon: 'sliders' },
  { route: 'coach', area: 'coach', icon: 'message-circle' },
  { route: 'settings', area: 'settings', icon: 'settings' },
] as const satisfies readonly { route: string; area: string; icon: IconName }[];
