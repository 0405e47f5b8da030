import { CORNER, SPACE, themedStyles } from '@/theme';

import { PLOT_BOTTOM } from '../NightGraphs.const';

export const useStyles = themedStyles((palette) => ({
  line: {
    position: 'absolute',
    top: 0,
    width: 2,
    height: PLOT_BOTTOM,
    backgroundColor: palette.accent,
    pointerEvents: 'none',
  },
  flagRow: {
    position: 'absolute',
    top: -SPACE.tight,
    left: -SPACE.snug,
    right: -SPACE.snug,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  flag: {
    flexShrink: 1,
    paddingHorizontal: SPACE.snug,
    paddingVertical: SPACE.tight,
    borderRadius: CORNER.mark * 2,
    backgroundColor: palette.accent,
  },
  steps: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACE.block,
    marginBottom: -SPACE.snug,
  },
  reading: { flex: 1 },
}));
