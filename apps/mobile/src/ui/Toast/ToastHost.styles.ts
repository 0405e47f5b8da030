import { COLUMN_WIDTH, CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  host: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // The wash stands out from page and card in both schemes, and does not dazzle in the dark.
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.roomy,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: SPACE.roomy,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.accentWash,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingVertical: SPACE.block },
  action: { justifyContent: 'center' },
}));
