import { themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
}));
