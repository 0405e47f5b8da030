import { SPACE, TAP_SIZE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  target: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, minWidth: 0, padding: 1.5 },
  face: {
    flexGrow: 1,
    overflow: 'hidden',
    paddingTop: SPACE.tight,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: 'transparent',
    textAlign: 'center',
  },
  today: { borderColor: palette.ink },
  contents: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'flex-start',
    justifyContent: 'center',
    columnGap: 1,
    rowGap: SPACE.hair,
    minHeight: TAP_SIZE,
    // Leaves the first line to the day's number.
    paddingTop: 27,
    paddingBottom: 7,
    pointerEvents: 'none',
  },
  time: { width: '100%', textAlign: 'center' },
  set: { fontWeight: '700' },
  moved: { fontWeight: '700', textDecorationLine: 'underline' },
  skipped: { textDecorationLine: 'line-through' },
  faint: {},
}));
