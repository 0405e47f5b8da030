import { SPACE, TAP_SIZE, themedStyles } from '@/theme';

/** A day is no wider with large text. */
export const MAX_TEXT_GROWTH = 1.2;

export const useStyles = themedStyles((palette) => ({
  cell: { flexGrow: 1, minHeight: TAP_SIZE },
  target: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, minWidth: 0, padding: 1.5 },
  contents: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: 26,
    paddingBottom: 6,
    pointerEvents: 'none',
  },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACE.tight,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: palette.ink },
  set: { fontWeight: '700' },
  moved: { fontWeight: '700', textDecorationLine: 'underline' },
  skipped: { textDecorationLine: 'line-through' },
  faint: {},
}));
