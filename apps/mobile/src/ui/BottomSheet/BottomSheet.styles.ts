import { COLUMN_WIDTH, CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  veil: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.veil },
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
    paddingTop: SPACE.block,
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.snug,
  },
  title: { flex: 1, paddingVertical: 10 },
  content: { gap: SPACE.block, paddingTop: SPACE.tight, paddingHorizontal: SPACE.gutter },
}));
