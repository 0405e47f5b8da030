import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { TextVariant, Tone } from '@/theme';

import { Announcement } from '../Announcement';
import { styles, useToneStyles } from './AppText.styles';

interface IAppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
  centered?: boolean;
}

/** Text that is large already grows less with the phone's text size, so that it still fits. */
const MAX_FONT_SCALE: Partial<Record<TextVariant, number>> = {
  clock: 1,
  display: 1.4,
  headline: 1.5,
};

export function AppText({
  variant = 'sentence',
  tone = 'ink',
  heading,
  centered,
  style,
  ...text
}: IAppTextProps): ReactElement {
  const tones = useToneStyles();
  const element = (
    <Text
      {...(heading && { role: 'heading', 'aria-level': heading })}
      // Text, unlike View, does not pass aria-live on to Android.
      accessibilityLiveRegion={text['aria-live'] && 'polite'}
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant]}
      lineBreakStrategyIOS="standard"
      style={[styles[variant], centered && styles.centered, tones[tone], style]}
      {...text}
    />
  );
  if (!text['aria-live'] || typeof text.children !== 'string') return element;
  return (
    <>
      {element}
      <Announcement text={text.children} isAlert={text.role === 'alert'} />
    </>
  );
}
