import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import { TONES, usePalette, type Tone } from '@/theme';

export type IconName = keyof typeof Feather.glyphMap;

interface IIconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Hidden from screen readers: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'ink' }: IIconProps): ReactElement {
  const color = usePalette()[TONES[tone]];
  const box = { width: size, height: size, flexShrink: 0 };
  return <Feather aria-hidden name={name} size={size} color={color} style={box} />;
}
