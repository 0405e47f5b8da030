import type { CSSProperties, ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/copy';
import { CORNER, SPACE, TYPE, usePalette } from '@/theme';

import { AppText } from '../AppText';
import { useStyles } from './TimeField.styles';
import type { ITimeFieldProps } from './TimeField.typings';

function optionsBelow(limit: number): ReactElement[] {
  return Array.from({ length: limit }, (_, index) => (
    <option key={index} style={{ fontSize: TYPE.section.fontSize }}>
      {String(index).padStart(2, '0')}
    </option>
  ));
}

/** Two lists, since a browser's time input shows AM and PM in some languages. */
export function TimeField({ label, value, onChange }: ITimeFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useTranslation();
  const [hour, minute] = value.split(':');
  const list: CSSProperties = {
    ...TYPE.display,
    lineHeight: 'normal',
    appearance: 'none',
    width: 112,
    padding: SPACE.snug,
    border: `1px solid ${palette.controlEdge}`,
    borderRadius: CORNER.card,
    background: palette.card,
    color: palette.ink,
    textAlign: 'center',
    cursor: 'pointer',
  };
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <select
        aria-label={t('common.hour')}
        value={hour}
        onChange={({ target }) => onChange(`${target.value}:${minute}`)}
        style={list}
      >
        {optionsBelow(24)}
      </select>
      <AppText variant="display" aria-hidden>
        :
      </AppText>
      <select
        aria-label={t('common.minute')}
        value={minute}
        onChange={({ target }) => onChange(`${hour}:${target.value}`)}
        style={list}
      >
        {optionsBelow(60)}
      </select>
    </View>
  );
}
