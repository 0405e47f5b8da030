import { useId, type ReactElement, type ReactNode } from 'react';
import { Defs, RadialGradient, Stop } from 'react-native-svg';

import { SKY_COLORS } from '@/theme/skyColors';

/** Fills that fade from the middle of a shape to its edge. */
export interface IHalos {
  warm: string;
  cool: string;
}

/** Goes inside an `Svg`, and gives its children the fills that make things glow. */
export function StarHalos({ children }: { children: (halos: IHalos) => ReactNode }): ReactElement {
  // A browser shares ids among all pictures, and cannot use a gradient of a hidden screen.
  const id = useId();
  return (
    <>
      <Defs>
        {(['warmHalo', 'coolHalo'] as const).map((name) => (
          <RadialGradient key={name} id={id + name}>
            <Stop offset={0} stopColor={SKY_COLORS[name]} stopOpacity={0.9} />
            <Stop offset={0.25} stopColor={SKY_COLORS[name]} stopOpacity={0.42} />
            <Stop offset={0.55} stopColor={SKY_COLORS[name]} stopOpacity={0.12} />
            <Stop offset={1} stopColor={SKY_COLORS[name]} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {children({ warm: `url(#${id}warmHalo)`, cool: `url(#${id}coolHalo)` })}
    </>
  );
}
