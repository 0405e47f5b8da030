import { SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  card: { borderColor: palette.problem },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.snug, marginTop: SPACE.tight },
  choice: { flexGrow: 1 },
}));
