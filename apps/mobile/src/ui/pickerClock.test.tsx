import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { setLanguage } from '@/copy';

jest.mock('./Icon', () => ({ Icon: () => null }));

// The props of the picker on screen: an element on iOS, a dialog on Android.
let mockPicker;
jest.mock('@react-native-community/datetimepicker', () => {
  const show = (props) => {
    mockPicker = props;
    return null;
  };
  return { __esModule: true, default: show, DateTimePickerAndroid: { open: show } };
});

/** A native picker shows and sets wall times in the zone that it is given, or else the phone's. */
function phoneIn(phoneZone) {
  const shown = () =>
    mockPicker.value.toLocaleString('sv', { timeZone: mockPicker.timeZoneName ?? phoneZone });
  return {
    shown,
    pick({ date = shown().slice(0, 10), time = shown().slice(11, 16) }) {
      const moved = Date.parse(`${date}T${time}Z`) - Date.parse(`${shown().replace(' ', 'T')}Z`);
      act(() => mockPicker.onValueChange({}, new Date(mockPicker.value.getTime() + moved)));
    },
  };
}

function renderField(Field, initial, props = {}) {
  const saved = [];
  function Form() {
    const [value, setValue] = useState(initial);
    const onChange = (next) => {
      saved.push(next);
      setValue(next);
    };
    return (
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <Field label="When" value={value} onChange={onChange} {...props} />
      </SafeAreaInsetsContext>
    );
  }
  render(<Form />);
  return saved;
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const open = () => press(/^When/);
const nothing = () => undefined;

const IOS = {
  name: 'iOS',
  TimeField: require('./TimeField/TimeField.ios.tsx').TimeField,
  DateField: require('./DateField/DateField.ios.tsx').DateField,
  openTime: nothing,
  confirmDate: () => press('Done'),
};
const ANDROID = {
  name: 'Android',
  TimeField: require('./TimeField/TimeField.tsx').TimeField,
  DateField: require('./DateField/DateField.tsx').DateField,
  openTime: open,
  confirmDate: nothing,
};

beforeEach(() => setLanguage('en'));

describe.each([IOS, ANDROID])('on $name', ({ TimeField, DateField, openTime, confirmDate }) => {
  describe.each(['America/Los_Angeles', 'Asia/Tokyo', 'Pacific/Kiritimati'])('in %s', (zone) => {
    const phone = phoneIn(zone);

    test('06:30 stays 06:30 when the picker is confirmed five times', () => {
      const saved = renderField(TimeField, '23:55');
      openTime();
      phone.pick({ time: '06:30' });
      for (let round = 0; round < 5; round += 1) {
        openTime();
        expect(phone.shown()).toContain(' 06:30');
        phone.pick({});
      }
      expect(saved).toEqual(Array(6).fill('06:30'));
    });

    test('11 January is picked as 2027-01-11', () => {
      const saved = renderField(DateField, '2027-01-05');
      open();
      expect(phone.shown()).toContain('2027-01-05');
      phone.pick({ date: '2027-01-11' });
      confirmDate();
      expect(saved).toEqual(['2027-01-11']);
    });
  });

  test.each([
    ['2027-01-02', '2027-01-03'],
    ['2027-01-12', '2027-01-11'],
  ])('%s, just past a limit, gives the limit', (date, limit) => {
    const saved = renderField(DateField, '2027-01-05', { min: '2027-01-03', max: '2027-01-11' });
    open();
    phoneIn('Asia/Tokyo').pick({ date });
    confirmDate();
    expect(saved).toEqual([limit]);
  });
});

test.each(['en', 'ja'] as const)(
  "iOS is given a Gregorian, 24-hour locale in %s, not the phone's Japanese-era one",
  (language) => {
    setLanguage(language);
    for (const show of [
      () => renderField(IOS.TimeField, '06:30'),
      () => (renderField(IOS.DateField, '2027-01-11'), open()),
    ]) {
      show();
      const locale = mockPicker.locale?.replace('_', '-') ?? 'ja-JP-u-ca-japanese';
      expect(new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions()).toMatchObject({
        calendar: 'gregory',
        hour12: false,
      });
    }
  },
);

test('closing the iOS calendar without Done changes nothing', () => {
  const saved = renderField(IOS.DateField, '2027-01-05');
  open();
  phoneIn('Asia/Tokyo').pick({ date: '2027-01-11' });
  press('Close');
  expect(saved).toEqual([]);
});
