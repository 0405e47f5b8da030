import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { View } from 'react-native';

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
  // The box holds the icon's place while its font loads.
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={color} />
    </View>
  );
}
