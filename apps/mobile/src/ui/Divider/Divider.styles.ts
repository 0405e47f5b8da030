import { themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  line: { height: 1, backgroundColor: palette.hairline },
}));
