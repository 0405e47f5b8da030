import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from './Divider.styles';

export function Divider(): ReactElement {
  return <View style={useStyles().line} />;
}
