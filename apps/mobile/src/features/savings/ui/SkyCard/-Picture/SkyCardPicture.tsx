import type { LocalDate, Sky } from '@smart-mattress/domain';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { openReport } from '@/features/common/lib/nightLinks';
import { Fade } from '@/ui/Fade';
import { TouchLayer } from '@/ui/TouchLayer';

import { drawConstellation } from '../../../lib/drawConstellation';
import { findStarAt } from '../../../lib/findStarAt';
import { SKY, SKY_FRAME, SKY_SVG } from '../../../lib/skyCanvas';
import { SkyPicture } from '../../SkyPicture';
import { SkyStars } from '../../SkyStars';
import { StarHalos } from '../../StarHalos';

interface ISkyCardPictureProps {
  sky: Sky;
  newNights: readonly LocalDate[] | undefined;
  /** The summary for screen readers, who reach each night through the history. */
  label: string;
}

export function SkyCardPicture({ sky, newNights, label }: ISkyCardPictureProps): ReactElement {
  const width = useRef<number>(SKY.width);
  const constellation = drawConstellation(sky);
  const newStars = constellation.stars.filter(({ nightOf }) => newNights?.includes(nightOf));
  const oldStars = constellation.stars.filter((star) => !newStars.includes(star));

  function openStarAt(x: number, y: number): void {
    const scale = SKY.width / width.current;
    const star = findStarAt({ x: x * scale, y: y * scale }, constellation.stars);
    if (star) openReport(star.nightOf);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={SKY_FRAME}
      onLayout={({ nativeEvent }) => {
        width.current = nativeEvent.layout.width;
      }}
    >
      <SkyPicture sky={sky} constellation={{ ...constellation, stars: oldStars }} />
      {newStars.length > 0 && (
        <Fade kind="emerge" testID="new-stars" style={StyleSheet.absoluteFill}>
          <Svg {...SKY_SVG}>
            <StarHalos>{(halos) => <SkyStars stars={newStars} halos={halos} />}</StarHalos>
          </Svg>
        </Fade>
      )}
      <TouchLayer onPoint={openStarAt} />
    </View>
  );
}
