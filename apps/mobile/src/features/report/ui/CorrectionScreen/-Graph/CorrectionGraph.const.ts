import { STAGES } from '@smart-mattress/domain';

import { SPACE } from '@/theme';

export const LANE_HEIGHT = 36;
export const FRAME_HEIGHT = STAGES.length * LANE_HEIGHT + 2 * SPACE.snug;
export const HEIGHT = FRAME_HEIGHT + 22;
export const HANDLE = { width: 14, height: 44, grip: 8 };
/** The plot leaves room at each side for half a handle. */
export const INSET = HANDLE.width / 2;
