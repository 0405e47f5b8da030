import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { circlePath } from '@/features/report/lib/svgPaths';
import { SKY_COLORS } from '@/theme/skyColors';

import type { Star } from '../../lib/drawConstellation';
import { drawStar, haloRadiusOf } from '../../lib/drawStar';
import type { IHalos } from '../StarHalos';

interface ISkyStarsProps {
  stars: readonly Star[];
  /** Left out in a thumbnail, where they would hardly show. */
  halos?: IHalos;
}

const WARM_FROM_BRIGHTNESS = 0.3;
const WISH_RING_RADIUS = 13.5;

export function SkyStars({ stars, halos }: ISkyStarsProps): ReactElement {
  const settled = stars.filter(({ state }) => state === 'star');
  const rings = stars.flatMap(({ x, y, radius, state, reachedWish }) => {
    if (state === 'provisional') return circlePath(x, y, radius + 1);
    return reachedWish ? circlePath(x, y, WISH_RING_RADIUS) : [];
  });
  return (
    <>
      {halos &&
        settled.map((star, index) => (
          <Circle
            key={index}
            cx={star.x}
            cy={star.y}
            r={haloRadiusOf(star)}
            fill={star.isBest || star.brightness >= WARM_FROM_BRIGHTNESS ? halos.warm : halos.cool}
          />
        ))}
      <Path d={settled.map(drawStar).join('')} fill={SKY_COLORS.star} />
      {rings.length > 0 && (
        <Path d={rings.join('')} fill="none" stroke={SKY_COLORS.warmHalo} strokeWidth={0.8} />
      )}
    </>
  );
}
