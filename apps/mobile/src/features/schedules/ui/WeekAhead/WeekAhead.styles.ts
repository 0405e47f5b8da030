import { CORNER, SPACE, themedStyles } from '@/theme';

export const useStyles = themedStyles((palette) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.block },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  mark: { width: 10, height: 10 },
  alarms: { borderRadius: CORNER.round, backgroundColor: palette.accent },
  warmUps: { backgroundColor: palette.awake },
  skipped: { borderRadius: CORNER.round, borderWidth: 1.5, borderColor: palette.controlEdge },
}));
