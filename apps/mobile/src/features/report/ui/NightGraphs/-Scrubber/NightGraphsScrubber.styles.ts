import { CORNER, SPACE, themedStyles } from '@/theme';

import { FLOOR } from '../NightGraphs.const';

export const useStyles = themedStyles((palette) => ({
  line: {
    position: 'absolute',
    top: 0,
    width: 2,
    height: FLOOR,
    backgroundColor: palette.accent,
    pointerEvents: 'none',
  },
  flagRow: {
    position: 'absolute',
    top: -SPACE.xs,
    left: -SPACE.sm,
    right: -SPACE.sm,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  flag: {
    flexShrink: 1,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.mark * 2,
    backgroundColor: palette.accent,
  },
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACE.md,
    marginBottom: -SPACE.sm,
  },
  reading: { flex: 1 },
}));
