import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/theme';
import { AppText } from '@/ui/AppText';
import { Tappable } from '@/ui/Tappable';

import { useStyles } from './RingingScreenButton.styles';

const LABEL_STYLES = {
  stop: { variant: 'figure', tone: 'ink' },
  snooze: { variant: 'headline', tone: 'accent' },
} as const;
/** The labels are large already, and must fit a height that does not grow with them. */
const MAX_TEXT_GROWTH = 1.2;

interface IRingingScreenButtonProps {
  kind: keyof typeof LABEL_STYLES;
  label: string;
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function RingingScreenButton({
  kind,
  label,
  busy,
  disabled,
  onPress,
}: IRingingScreenButtonProps): ReactElement {
  const styles = useStyles();
  const { accent } = usePalette();
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[kind]]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="large" color={accent} />
      ) : (
        <AppText {...LABEL_STYLES[kind]} centered maxFontSizeMultiplier={MAX_TEXT_GROWTH}>
          {label}
        </AppText>
      )}
    </Tappable>
  );
}
