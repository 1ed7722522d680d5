import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DatePicker } from '@/device/date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens the picker, and returns the options that the native control receives. */
function openPicker(initialDate: string, startsWithYear = true) {
  const onSelect = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <DatePicker
        isVisible
        title="Date of birth"
        initialDate={initialDate}
        maximumDate="2027-01-10"
        startsWithYear={startsWithYear}
        onSelect={onSelect}
        onClose={jest.fn()}
      />
    </SafeAreaInsetsContext>,
  );
  const options: any =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0]
      : screen.getByTestId('date-picker').props;
  return { options, onSelect };
}

describe.each([-12, -8, 0, 5.5, 14])('on a device at UTC offset %d', (offsetHours) => {
  beforeEach(() => {
    // A process cannot change its zone, so the local-time getters are shifted instead.
    for (const field of ['FullYear', 'Month', 'Date'] as const) {
      jest.spyOn(Date.prototype, `get${field}`).mockImplementation(function (this: Date) {
        return new Date(this.getTime() + offsetHours * 3_600_000)[`getUTC${field}`]();
      });
    }
  });
  afterEach(() => jest.restoreAllMocks());

  it('opens on the stored birth date', () => {
    const { options } = openPicker('2008-02-29');

    expect(options.value.toLocaleDateString('en-GB', { timeZone: options.timeZoneName })).toBe(
      '29/02/2008',
    );
  });

  it.each(['00:00', '23:59'])('reports the day that was picked at %s', (time) => {
    const { options, onSelect } = openPicker('1997-01-10');

    act(() => options.onValueChange({}, new Date(`1990-06-01T${time}:00Z`)));
    if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onSelect).toHaveBeenCalledWith('1990-06-01');
  });
});

it('allows a birth date before 1970', () => {
  expect(openPicker('1997-01-10').options.minimumDate.getUTCFullYear()).toBe(1900);
});

if (Platform.OS === 'android') {
  it.each([true, false])('passes startsWithYear=%s to the dialog', (startsWithYear) => {
    expect(openPicker('1997-01-10', startsWithYear).options.startOnYearSelection).toBe(
      startsWithYear,
    );
  });
}
