import type { Figures } from '@smart-mattress/domain';
import { Fragment, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { Divider } from '@/ui/Divider';
import { ListRow } from '@/ui/ListRow';

import { useReportWords } from '../../lib/useReportWords';

interface IFigureRowsProps {
  names: readonly Exclude<keyof Figures, 'missingMin'>[];
  figures: Figures;
  isAverage?: boolean;
  /** Averages to show under each name. */
  compared: Figures | null;
  /** Words one of those, such as "Usual 1 h". */
  describeCompared: (value: string) => string;
}

export function FigureRows({
  names,
  figures,
  isAverage,
  compared,
  describeCompared,
}: IFigureRowsProps): ReactElement {
  const words = useReportWords();
  const { t } = useTranslation();
  return (
    <>
      {names.map((name) => (
        <Fragment key={name}>
          <Divider />
          <ListRow
            title={t(`report.figures.${name}`)}
            detail={
              compared ? describeCompared(words.figure(name, compared[name], true)) : undefined
            }
            value={words.figure(name, figures[name], isAverage)}
            valueTone="ink"
          />
        </Fragment>
      ))}
    </>
  );
}
