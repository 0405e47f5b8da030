import type { SessionSummary } from '@smart-mattress/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';

import { useCorrectionActions } from '../../lib/useCorrectionActions';
import { useReportWords } from '../../lib/useReportWords';
import { styles } from './OwnerQuestion.styles';

/** Asks whose the sessions of one night away were. */
export function OwnerQuestion({ sessions }: { sessions: SessionSummary[] }): ReactElement {
  const format = useFormat();
  const words = useReportWords();
  const { t } = useTranslation();
  const { setExcluded } = useCorrectionActions();
  return (
    <Card>
      <AppText variant="figure" heading={2}>
        {t('report.owner.question')}
      </AppText>
      <AppText>
        {t('report.owner.facts', {
          dates: format.night(sessions[0]!.nightOf),
          spans: sessions.map((session) => words.span(session)).join(t('common.comma')),
        })}
      </AppText>
      <View style={styles.answers}>
        {[false, true].map((excluded) => (
          <Button
            key={String(excluded)}
            variant="outline"
            label={t(excluded ? 'report.owner.no' : 'report.owner.yes')}
            onPress={() => void setExcluded(sessions, excluded)}
            style={styles.answer}
          />
        ))}
      </View>
    </Card>
  );
}
