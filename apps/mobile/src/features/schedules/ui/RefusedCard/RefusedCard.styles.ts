import { themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  card: { borderColor: palette.problem },
}));
