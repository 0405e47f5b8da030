import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette, type Palette } from '@/theme';
import { AppText } from '@/ui/AppText';

import { styles } from './Legend.styles';

interface ILegendKey {
  shape: 'bar' | 'tick' | 'dot' | 'ring' | 'line';
  colour: keyof Palette;
  label: string;
}

/** Says what a graph's marks mean. A key that is false is left out. */
export function Legend({ keys }: { keys: readonly (ILegendKey | false)[] }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.legend}>
      {keys.map(
        (key) =>
          key && (
            <View key={key.label} style={styles.key}>
              <View
                style={[
                  styles[key.shape],
                  key.shape === 'ring'
                    ? { borderColor: palette[key.colour] }
                    : { backgroundColor: palette[key.colour] },
                ]}
              />
              <AppText variant="axis" tone="soft" style={styles.label}>
                {key.label}
              </AppText>
            </View>
          ),
      )}
    </View>
  );
}
