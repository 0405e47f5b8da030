import type { IconName } from '@/ui/Icon';

/** In the menu's order. An item's label is the translation `<area>.title`. */
export const DRAWER_ITEMS = [
  { route: 'index', area: 'home', icon: 'home' },
  { route: 'schedules', area: 'schedules', icon: 'clock' },
  { route: 'report', area: 'report', icon: 'bar-chart-2' },
  { route: 'savings', area: 'savings', icon: 'trending-up' },
  { route: 'control', area: 'control', icon: 'sliders' },
  { route: 'coach', area: 'coach', icon: 'message-circle' },
  { route: 'settings', area: 'settings', icon: 'settings' },
] as const satisfies readonly { route: string; area: string; icon: IconName }[];
