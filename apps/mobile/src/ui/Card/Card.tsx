import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Tappable } from '../Tappable';
import { useStyles } from './Card.styles';

interface ICardProps extends ViewProps {
  variant?: 'plain' | 'wash';
  /** For a card of rows, which bring their own space above and below. */
  rows?: boolean;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
}

export function Card({
  variant = 'plain',
  rows,
  onPress,
  style,
  ...view
}: ICardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, styles[variant], rows && styles.rows, style];
  if (onPress) return <Tappable onPress={onPress} style={look} {...view} />;
  return <View style={look} {...view} />;
}
