import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTranslation } from '@/copy';
import { usePalette } from '@/theme';
import { Announcement } from '@/ui/Announcement';
import { AppText } from '@/ui/AppText';

import { useMattressTime } from '../../lib/useMattressTime';
import { styles } from './FunctionStatus.styles';

interface IFunctionStatusProps {
  name: string;
  /** What the mattress last reported, never what was only asked for. */
  status: string;
  endsAt: string | null;
  isPending: boolean;
  /** A control at the end of the row. */
  children?: ReactNode;
}

export function FunctionStatus({
  name,
  status,
  endsAt,
  isPending,
  children,
}: IFunctionStatusProps): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const timeOf = useMattressTime();
  return (
    <View style={styles.row}>
      <View aria-live="polite" style={styles.words}>
        <AppText variant="note" tone="soft" heading={2}>
          {name}
        </AppText>
        <Announcement text={status} />
        <AppText variant="figure">{status}</AppText>
        {endsAt !== null && (
          <AppText variant="note" tone="soft">
            {t('control.endsAt', { time: timeOf(endsAt) })}
          </AppText>
        )}
      </View>
      {isPending && <ActivityIndicator aria-label={t('control.waiting')} color={accent} />}
      {children}
    </View>
  );
}
