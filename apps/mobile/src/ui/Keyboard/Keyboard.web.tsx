// A browser keeps the focused field in view by itself, so it is spared the keyboard library.
import type { ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView } from 'react-native';

export function KeyboardAwareScrollView(props: ScrollViewProps): ReactElement {
  // Focusable, so that arrow keys can scroll a page that has no controls.
  return <ScrollView tabIndex={0} {...props} />;
}

export function KeyboardStickyView(props: ViewProps): ReactElement {
  return <View {...props} />;
}
