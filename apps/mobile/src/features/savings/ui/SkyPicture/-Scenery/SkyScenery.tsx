import type { SavingsMonth } from '@smart-mattress/domain';
import { useId, type ReactElement } from 'react';
import { Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useIsDark } from '@/theme';
import { SKY_COLORS, SKY_GRADIENTS } from '@/theme/skyColors';

import { drawScenery } from '../../../lib/drawScenery';
import { SKY } from '../../../lib/skyCanvas';
import type { IHalos } from '../../StarHalos';

interface ISkySceneryProps {
  month: SavingsMonth;
  /** The share of the month's nights that have a star. The Milky Way comes out with it. */
  fullness: number;
  halos: IHalos;
}

/** Both are drawn from the point on the lower edge under the house. */
const HOUSE_ON_KNOLL =
  'M-110 1Q-50 -1 -26 -6T28 -6T110 1ZM-9 -5v-11h-3l12 -10l5 4v-4h3v6.5l4 3.5h-3v11Z' +
  'M-29 -4l4 -9h-2l4.5 -12l4.5 12h-2l4 9ZM-39 -2l3 -7h-1.5l3.5 -9l3.5 9h-1.5l3 7Z' +
  'M18 -4l3 -8h-1.5l3.5 -9l3.5 9h-1.5l3 8Z';
const WINDOW = 'M-4.5 -15.5h4.5v4.5h-4.5Z';

export function SkyScenery({ month, fullness, halos }: ISkySceneryProps): ReactElement {
  const id = useId();
  const isDark = useIsDark();
  const [zenith, low, glow] = SKY_GRADIENTS[Number(month.slice(5)) - 1]!;
  const { bandAngle, dust, farRidge, nearRidge, houseX } = drawScenery(month);
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0.05} stopColor={zenith} />
          <Stop offset={0.68} stopColor={low} />
          <Stop offset={0.98} stopColor={glow} />
        </LinearGradient>
      </Defs>
      <Rect {...SKY} fill={`url(#${id})`} />
      {isDark && <Rect {...SKY} fill={SKY_COLORS.dimming} fillOpacity={0.32} />}
      <G transform={`translate(${SKY.width / 2} ${SKY.height * 0.4}) rotate(${bandAngle})`}>
        <Ellipse rx={340} ry={90} fill={halos.cool} fillOpacity={0.1 + 0.16 * fullness} />
      </G>
      <Path
        d={dust}
        stroke={SKY_COLORS.coolHalo}
        strokeOpacity={0.42 + 0.2 * fullness}
        strokeWidth={0.9}
        strokeLinecap="round"
      />
      <Path d={farRidge} fill={low} />
      <Path d={farRidge} fill={SKY_COLORS.ground} fillOpacity={isDark ? 0.45 : 0.15} />
      <Path d={nearRidge} fill={SKY_COLORS.ground} fillOpacity={0.5} />
      <G transform={`translate(${houseX} ${SKY.height})`}>
        <Path d={HOUSE_ON_KNOLL} fill={SKY_COLORS.ground} />
        <Ellipse cx={-2} cy={-13} rx={11} ry={11} fill={halos.warm} />
        <Path d={WINDOW} fill={SKY_COLORS.warmHalo} />
      </G>
    </>
  );
}
