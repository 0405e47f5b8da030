import { withoutExceptionOn, type Occurrence, type ScheduleFields } from '@smart-mattress/domain';
import { Fragment, type ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';

import { useScheduleWords } from '../../../lib/useScheduleWords';
import { RunRow } from '../../RunRow';

interface IEditorExceptionsProps {
  draft: ScheduleFields;
  /** The draft's skipped and moved runs. */
  runs: readonly Occurrence[];
  onChange: (changes: Partial<ScheduleFields>) => void;
}

export function EditorExceptions({ draft, runs, onChange }: IEditorExceptionsProps): ReactElement {
  const { t } = useTranslation();
  const words = useScheduleWords();
  const label = t('schedules.editor.asUsual');
  return (
    <Card rows>
      {runs.map((run, index) => (
        <Fragment key={run.date}>
          {index > 0 && <Divider />}
          <RunRow
            actions={[
              {
                label,
                'aria-label': t('common.labelled', { label, value: words.exception(run) }),
                onPress: () => onChange(withoutExceptionOn(draft, run.date)),
              },
            ]}
          >
            <AppText>{words.exception(run)}</AppText>
          </RunRow>
        </Fragment>
      ))}
    </Card>
  );
}
