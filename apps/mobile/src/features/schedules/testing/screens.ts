import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { i18n } from '@/copy';
import { phone, press, wire } from '@/testing/app';

// The props of the picker on screen: an element on iOS, a dialog on Android.
let mockPicker;
jest.mock('@react-native-community/datetimepicker', () => {
  const show = (props) => {
    mockPicker = props;
    return null;
  };
  return { __esModule: true, default: show, DateTimePickerAndroid: { open: show } };
});

export const nextAlarm = (pattern, name = /^Next alarm/) =>
  waitFor(() => {
    const found = screen.getByRole('button', { name });
    expect(found).toHaveTextContent(pattern);
    return found;
  });
// By its hint, since Home stays mounted behind the list and shows times too.
export const row = (time, state = '') =>
  waitFor(() => {
    const rows = screen.getAllByHintText(/^(Alarm|Heater timer|アラーム)$/);
    const found = rows.find((each) => within(each).queryByText(time));
    expect(found).toHaveTextContent(new RegExp(`^${time}.*${state}`));
    return found;
  });
export const deleteRow = async (time, state = '') =>
  fireEvent(await row(time, state), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
export const gone = (text) => waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
export const shown = (text) => screen.findAllByText(text);
export const isWrite = ({ method, path }) => method !== 'GET' && path.startsWith('/schedules');
export const breakWrites = (fate) => (wire.fate = (call) => (isWrite(call) ? fate : 'pass'));

/** Drags the list's only row, and ends the drag with `end`. */
export const swipe = (end) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId('swipe-to-delete'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, ...end },
    ]),
  );

/** The last, since Home offers to add one too. */
export const pressAdd = async () =>
  fireEvent.press((await screen.findAllByRole('button', { name: /^Add/ })).at(-1));

/** Confirms the picker, as a native one would: in the zone it is given, or else the phone's. */
export async function pick(time?) {
  await screen.findByRole('button', { name: i18n.t('common.save') });
  if (Platform.OS === 'android') await press(/^(Alarm time|Warm by)/);
  const { value, timeZoneName = phone.timeZone, onValueChange } = mockPicker;
  const before = value.toLocaleTimeString('sv', { timeZone: timeZoneName }).slice(0, 5);
  const moved = Date.parse(`2001-01-01T${time ?? before}Z`) - Date.parse(`2001-01-01T${before}Z`);
  act(() => onValueChange({}, new Date(value.getTime() + moved)));
}

export async function addAlarm(time) {
  await pressAdd();
  await pick(time);
  await press('Save');
}
