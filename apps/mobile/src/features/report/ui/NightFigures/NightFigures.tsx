import { nightFiguresOf } from '@smart-mattress/domain';
import type { FullNight, NightAverages, RangedFigure } from '@smart-mattress/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';

import { useReportWords } from '../../lib/useReportWords';
import { NightFiguresRow } from './-Row';
import { NightFiguresSheet } from './-Sheet';
import { styles } from './NightFigures.styles';

const RANGED: RangedFigure[] = ['asleepMin', 'efficiency', 'onsetMin'];
const PLAIN = ['inBedMin', 'cycles'] as const;

interface INightFiguresProps {
  night: FullNight;
  usual: NightAverages | null;
}

export function NightFigures({ night, usual }: INightFiguresProps): ReactElement {
  const words = useReportWords();
  const { t } = useTranslation();
  const [explained, setExplained] = useState<RangedFigure | null>(null);
  const figures = nightFiguresOf(night);
  const hasOtherSleep = night.asleepMin > night.main.asleepMin;
  return (
    <Card style={styles.card}>
      {RANGED.map((name) => (
        <NightFiguresRow
          key={name}
          name={name}
          label={t(
            name === 'asleepMin' && hasOtherSleep ? 'report.total' : `report.figures.${name}`,
          )}
          value={figures[name]}
          usual={usual && usual[name]}
          onPress={() => setExplained(name)}
        />
      ))}
      <Divider />
      <View style={styles.totals}>
        {PLAIN.map((name) => (
          <View key={name} accessible style={styles.total}>
            <AppText variant="note" tone="soft">
              {t(
                name === 'inBedMin' && hasOtherSleep
                  ? 'report.mainInBed'
                  : `report.figures.${name}`,
              )}
            </AppText>
            <AppText variant="sentenceStrong">{words.figure(name, figures[name])}</AppText>
          </View>
        ))}
      </View>
      {explained && (
        <NightFiguresSheet
          name={explained}
          night={night}
          usual={usual}
          onClose={() => setExplained(null)}
        />
      )}
    </Card>
  );
}
