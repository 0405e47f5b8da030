import type { MonthProgress } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useFormat, useTranslation } from '@/copy';
import { usePalette } from '@/theme';
import { AppText } from '@/ui/AppText';

import { GraphFrame } from '../GraphFrame';

interface IMonthGraphProps {
  progress: MonthProgress;
  label: string;
}

export function MonthGraph({ progress, label }: IMonthGraphProps): ReactElement {
  const palette = usePalette();
  const { t } = useTranslation();
  const format = useFormat();
  const { nightCount, total, saved, pace } = progress;
  const ticks = [1, 10, 20, nightCount].map((day) => ({ share: day / nightCount, text: `${day}` }));
  return (
    <>
      <GraphFrame label={label} max={Math.max(total, pace?.at(-1) ?? 0)} ticks={ticks}>
        {({ x, y }) => {
          const line = (totals: number[]): string =>
            `M${[0, ...totals].map((points, day) => `${x(day / nightCount)} ${y(points)}`).join('L')}`;
          return (
            <>
              <Path d={`${line(saved)}V${y(0)}Z`} fill={palette.accentWash} />
              {pace && (
                <Path
                  d={line(pace)}
                  fill="none"
                  stroke={palette.controlEdge}
                  strokeWidth={1.5}
                  strokeDasharray="4 4"
                />
              )}
              <Path
                d={line(saved)}
                fill="none"
                stroke={palette.accent}
                strokeWidth={2.5}
                strokeLinejoin="round"
              />
              <Circle cx={x(saved.length / nightCount)} cy={y(total)} r={4} fill={palette.accent} />
            </>
          );
        }}
      </GraphFrame>
      {pace && (
        <AppText variant="axis" tone="soft" centered>
          {t('savings.month.legend', { goal: format.number(pace.at(-1)!) })}
        </AppText>
      )}
    </>
  );
}
