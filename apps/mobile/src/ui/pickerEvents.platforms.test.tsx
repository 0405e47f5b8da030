// The picker library's own script runs here, on stand-ins for its native view and dialogs.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { closeSheets, isAnySheetOpen } from './BottomSheet';
import { DateField } from './DateField';
import { TimeField } from './TimeField';

const mockOpenDialog = jest.fn();
const mockDismissDialog = jest.fn(async () => true);
jest.unmock('@react-native-community/datetimepicker');
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options) => mockOpenDialog(options),
  dismiss: () => mockDismissDialog(),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options) => mockOpenDialog(options),
}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock('./Icon', () => ({ Icon: () => null }));

const isAndroid = Platform.OS === 'android';
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

function renderField(Field, props) {
  const onChange = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Field label="When" onChange={onChange} {...props} />
    </SafeAreaInsetsContext>,
  );
  return onChange;
}

function answerDialog(action: string, shiftMs: number) {
  mockOpenDialog.mockImplementation(async ({ value }) => ({ action, timestamp: value + shiftMs }));
  return press(/^When/);
}

function turnPicker(shiftMs: number) {
  const { props } = screen.UNSAFE_root.find(({ type }) => type === 'RNDateTimePicker');
  expect(props.timeZoneName).toBe('GMT');
  act(() => props.onChange({ nativeEvent: { timestamp: props.date + shiftMs, utcOffset: 0 } }));
}

test('a time comes from the native event, and a dismissed dialog changes nothing', async () => {
  const onChange = renderField(TimeField, { value: '06:30' });
  if (isAndroid) {
    await answerDialog('dismissedAction', 60_000);
    await answerDialog('timeSetAction', -390 * 60_000);
    expect(mockOpenDialog.mock.lastCall).toMatchObject([{ is24Hour: true, timeZoneName: 'GMT' }]);
  } else turnPicker(-390 * 60_000);
  expect(onChange.mock.calls).toEqual([['00:00']]);
  expect(isAnySheetOpen()).toBe(false);
});

test('what must not be covered waits until Android’s dialog is dismissed', async () => {
  renderField(TimeField, { value: '06:30' });
  mockOpenDialog.mockReturnValue(new Promise(() => {}));
  if (isAndroid) await press(/^When/);
  await new Promise(closeSheets);
  expect(mockDismissDialog).toHaveBeenCalledTimes(Number(isAndroid));
});

test('a double tap leaves nothing open once the dialog has closed', async () => {
  renderField(TimeField, { value: '06:30' });
  if (!isAndroid) return expect(isAnySheetOpen()).toBe(false);
  let answer;
  mockOpenDialog.mockReturnValue(new Promise(() => {}));
  mockOpenDialog.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
  await press(/^When/);
  await press(/^When/);
  await act(async () => answer({ action: 'dismissedAction' }));
  expect(isAnySheetOpen()).toBe(false);
});

test('a date comes from the native event once it is confirmed', async () => {
  const onChange = renderField(DateField, { value: '2027-01-30', max: '2027-02-10' });
  if (isAndroid) {
    await answerDialog('dismissedAction', 86_400_000);
    await answerDialog('dateSetAction', 3 * 86_400_000);
  } else {
    await press(/^When/);
    turnPicker(86_400_000);
    turnPicker(2 * 86_400_000);
    await press('Done');
  }
  expect(onChange.mock.calls).toEqual([['2027-02-02']]);
});
