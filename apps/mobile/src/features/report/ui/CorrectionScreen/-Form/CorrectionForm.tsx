import { isTrim, keptEpochs, sliceRecording } from '@smart-mattress/domain';
import { measureSession } from '@smart-mattress/domain/cycles';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { closeScreen } from '@/features/common/lib/closeScreen';
import type { RatedNight, SessionWithEpochs } from '@/storage/nightReader';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Page } from '@/ui/Page';

import { trimToCorrection, type Trim } from '../../../lib/trim';
import { useCorrectionActions } from '../../../lib/useCorrectionActions';
import { CorrectionGraph } from '../-Graph';
import { CorrectionNotMe } from '../-NotMe';
import { CorrectionPreview } from '../-Preview';
import { CorrectionTime } from '../-Time';
import { styles } from './CorrectionForm.styles';

interface ICorrectionFormProps {
  session: SessionWithEpochs;
  night: RatedNight;
}

export function CorrectionForm({ session, night }: ICorrectionFormProps): ReactElement {
  const { t } = useTranslation();
  const actions = useCorrectionActions();
  const { recording } = session;
  const [from, to] = keptEpochs(recording, session.correction);
  const [chosen, setChosen] = useState<Trim>();
  const trim = chosen ?? { from, to };
  const kept = sliceRecording(recording, trim.from, trim.to);

  async function save(): Promise<void> {
    const correction = trimToCorrection(recording, trim);
    const figures = { ...measureSession(kept), digest: JSON.stringify(correction) };
    const saving = isTrim(correction)
      ? actions.trim(session, correction, figures)
      : actions.restore(session);
    if (await saving) closeScreen();
  }

  return (
    <Page
      footer={
        <Button
          label={t('common.save')}
          disabled={trim.from === from && trim.to === to}
          busy={actions.hasBegun}
          onPress={save}
        />
      }
    >
      <AppText variant="headline" heading={2}>
        {t('report.correction.question')}
      </AppText>
      <Card>
        <CorrectionGraph session={session} trim={trim} onChange={setChosen} />
        <View style={styles.times}>
          <CorrectionTime session={session} trim={trim} end="from" onChange={setChosen} />
          <CorrectionTime session={session} trim={trim} end="to" onChange={setChosen} />
        </View>
      </Card>
      <CorrectionPreview night={night} session={session} kept={kept} />
      <AppText variant="note" tone="soft">
        {t('report.correction.reassurance')}
      </AppText>
      <CorrectionNotMe session={session} />
    </Page>
  );
}
