import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';

import { addOpenSheet } from './BottomSheet';

let noteClosed = (): void => {};

/** The dialog counts as a sheet while it is open, so a tapped notification closes it too. */
export function openAndroidPicker(props: AndroidNativeProps): void {
  // A double tap opens one dialog, and the second call never gets an answer.
  noteClosed();
  noteClosed = addOpenSheet(() => {
    DateTimePickerAndroid.dismiss(props.mode).then(noteClosed, noteClosed);
  });
  DateTimePickerAndroid.open({
    ...props,
    onValueChange(event, picked) {
      props.onValueChange?.(event, picked);
      noteClosed();
    },
    onDismiss: () => noteClosed(),
    onError: () => noteClosed(),
  });
}
