import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import type { SessionWithEpochs } from '@/storage/nightReader';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { TimeField } from '@/ui/TimeField';

import { clockAt, clockSpan } from '../../../lib/nightClock';
import { limitsOfEnd, setTrimTime, type Trim, type TrimEnd } from '../../../lib/trim';
import { styles } from './CorrectionTime.styles';

interface ICorrectionTimeProps {
  session: SessionWithEpochs;
  trim: Trim;
  end: TrimEnd;
  onChange: (trim: Trim) => void;
}

/** One end of the part kept, as a time that can be set to the minute. */
export function CorrectionTime({
  session,
  trim,
  end,
  onChange,
}: ICorrectionTimeProps): ReactElement {
  const { t } = useTranslation();
  const { recording, recorded, utcOffsets } = session;
  const whole = { ...session, ...recorded };
  const time = clockAt(whole, trim[end]);
  const [sheet, setSheet] = useState({ isOpen: false, time, isRefused: false });
  const close = (): void => setSheet({ ...sheet, isOpen: false });

  function confirm(): void {
    const changed = setTrimTime({ ...recording, utcOffsets }, trim, end, sheet.time);
    if (!changed) return setSheet({ ...sheet, isRefused: true });
    onChange(changed);
    close();
  }

  return (
    <View style={styles.field}>
      <Button
        variant="outline"
        label={t(`report.correction.${end}`, { time })}
        onPress={() => setSheet({ isOpen: true, time, isRefused: false })}
        style={styles.button}
      />
      {sheet.isOpen && (
        <BottomSheet title={t(`report.correction.${end}Title`)} onClose={close}>
          <TimeField
            label={t(`report.correction.${end}Title`)}
            value={sheet.time}
            onChange={(picked) => setSheet({ isOpen: true, time: picked, isRefused: false })}
          />
          <Notice
            tone={sheet.isRefused ? 'problem' : 'info'}
            message={t(
              'report.correction.limits',
              clockSpan(whole, ...limitsOfEnd(recording, trim, end)),
            )}
          />
          <Button label={t('common.done')} onPress={confirm} />
        </BottomSheet>
      )}
    </View>
  );
}
