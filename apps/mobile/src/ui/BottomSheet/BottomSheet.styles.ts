import { COLUMN_WIDTH, CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  outside: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    backgroundColor: palette.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: SPACE.md,
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.sm,
  },
  title: { flex: 1, paddingVertical: 10 },
  content: { gap: SPACE.md, paddingTop: SPACE.xs, paddingHorizontal: SPACE.gutter },
}));
