import type { Sky } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';

import { SKY_COLORS } from '@/theme/skyColors';

import type { Constellation } from '../../lib/drawConstellation';
import { SKY_SVG } from '../../lib/skyCanvas';
import { SkyStars } from '../SkyStars';
import { StarHalos } from '../StarHalos';
import { SkyScenery } from './-Scenery';

interface ISkyPictureProps {
  sky: Sky;
  constellation: Constellation;
  /** Draws bolder lines and less detail. */
  isThumbnail?: boolean;
}

/** Fills a view that has the style `SKY_FRAME`. */
export function SkyPicture({ sky, constellation, isThumbnail }: ISkyPictureProps): ReactElement {
  const { stars, silhouette, lines, awayLines, folds, emptyPlaces } = constellation;
  const fullness = sky.starCount / sky.nights.length;
  return (
    <Svg {...SKY_SVG}>
      <StarHalos>
        {(halos) => (
          <>
            <SkyScenery month={sky.month} fullness={fullness} halos={halos} />
            <Path d={silhouette} fill={SKY_COLORS.coolHalo} fillOpacity={0.06 + 0.06 * fullness} />
            <G
              fill="none"
              stroke={SKY_COLORS.line}
              strokeWidth={isThumbnail ? 2.2 : 0.9}
              strokeLinecap="round"
            >
              <Path d={lines} strokeOpacity={0.7} />
              <Path d={folds} strokeOpacity={0.22} />
              <Path d={awayLines} strokeWidth={1.4} strokeDasharray="0.1 3.5" />
              <Path d={emptyPlaces} stroke={SKY_COLORS.coolHalo} strokeOpacity={0.65} />
            </G>
            <SkyStars stars={stars} halos={isThumbnail ? undefined : halos} />
          </>
        )}
      </StarHalos>
    </Svg>
  );
}
