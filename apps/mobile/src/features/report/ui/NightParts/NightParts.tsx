import type { SessionSummary } from '@smart-mattress/contract';
import { isTrim } from '@smart-mattress/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat, useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Tappable } from '@/ui/Tappable';

import { useReportWords } from '../../lib/useReportWords';
import { useStyles } from './NightParts.styles';

interface INightPartsProps {
  sessions: readonly SessionSummary[];
  selectedId: string;
  onSelect: (id: string) => void;
}

/** The sessions of a night that has several. The selected one is graphed below. */
export function NightParts({ sessions, selectedId, onSelect }: INightPartsProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const words = useReportWords();
  const { t } = useTranslation();
  return (
    <View role="tablist" aria-label={t('report.parts')} style={styles.row}>
      {sessions.map((session) => {
        const { id, asleepMin, correction } = session;
        const isSelected = id === selectedId;
        const addsSleep = asleepMin > 0 && !correction?.excluded;
        return (
          <Tappable
            key={id}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(id)}
            style={[styles.part, isSelected && styles.selected]}
          >
            <AppText variant="noteStrong" tone={isSelected ? 'accent' : 'ink'}>
              {format.list(words.kind(session), addsSleep && format.duration(asleepMin))}
            </AppText>
            <AppText variant="note" tone="soft">
              {format.list(words.when(session), isTrim(correction) && t('report.correction.mark'))}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}
