import type { ViewProps } from 'react-native';

export interface IFadeProps extends ViewProps {
  /** `appear` fades in once, and `emerge` slowly. `pulse` dims and brightens while it is shown. */
  kind: 'appear' | 'emerge' | 'pulse';
}
