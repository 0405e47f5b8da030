import type { SessionSummary } from '@smart-mattress/contract';
import type { ReactElement } from 'react';

import { useTranslation } from '@/copy';
import { Notice } from '@/ui/Notice';

import { useCorrectionActions } from '../../lib/useCorrectionActions';
import { useReportWords } from '../../lib/useReportWords';

interface ICorrectionNoticeProps {
  session: SessionSummary;
  /** The server has yet to hear of it. */
  isUnsent: boolean;
  isReadOnly: boolean;
}

export function CorrectionNotice({
  session,
  isUnsent,
  isReadOnly,
}: ICorrectionNoticeProps): ReactElement {
  const words = useReportWords();
  const { t } = useTranslation();
  const { restore } = useCorrectionActions();
  const span = words.span({ ...session, ...session.recorded });
  const undo = { label: t('report.correction.undo'), onPress: () => void restore(session) };
  return (
    <Notice
      icon="edit-2"
      title={isUnsent ? t('report.correction.unsent') : undefined}
      message={
        session.correction?.excluded
          ? t('report.correction.isExcluded')
          : t('report.correction.isTrimmed', { span })
      }
      action={isReadOnly ? undefined : undo}
    />
  );
}
