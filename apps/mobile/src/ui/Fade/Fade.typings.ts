import type { ViewProps } from 'react-native';

export interface IFadeProps extends ViewProps {
  /** `appear` fades in once. `pulse` dims and brightens for as long as it is shown. */
  kind: 'appear' | 'pulse';
}
