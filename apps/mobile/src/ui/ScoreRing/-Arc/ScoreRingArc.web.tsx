import type { ReactElement } from 'react';

import { FADE_MS, TONES, usePalette, type Tone } from '@/theme';

import { DIAMETER, STROKE } from '../ScoreRing.styles';

const CENTRE = DIAMETER / 2 + STROKE;
const CIRCLE = { r: CENTRE - STROKE / 2, strokeWidth: STROKE, fill: 'none' };

/** The phone's ring as plain SVG, because its library would bring Reanimated into the web build. */
export function ScoreRingArc({ percent, tone }: { percent: number; tone: Tone }): ReactElement {
  const palette = usePalette();
  return (
    <svg viewBox={`${-CENTRE} ${-CENTRE} ${2 * CENTRE} ${2 * CENTRE}`}>
      <circle {...CIRCLE} stroke={palette.hairline} />
      <circle
        {...CIRCLE}
        stroke={percent > 0 ? palette[TONES[tone]] : palette.hairline}
        strokeLinecap="round"
        pathLength={100}
        strokeDasharray={`${percent} 100`}
        transform="rotate(-90)"
        style={{ transition: `stroke-dasharray ${FADE_MS}ms` }}
      />
    </svg>
  );
}
