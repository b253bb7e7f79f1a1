import { render, screen } from '@testing-library/react-native';
import type { DateTimeInputProps } from '../types/services.type';
import {
  DialogDateTimeInput,
  InlineDateTimeInput,
} from './dateTimeInput.service';

// The device is at UTC+13:45, whatever the time zone of the JavaScript engine.
jest.mock('../../specs/NativeDeviceCalendar', () => ({
  getUtcOffsetMinutes: () => 825,
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { default: DateTimePicker, DateTimePickerAndroid } = jest.requireMock(
  '@react-native-community/datetimepicker',
);

const PROPS: DateTimeInputProps = {
  mode: 'date',
  value: '1990-05-20',
  accessibilityLabel: 'Date of birth',
  colorScheme: 'dark',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

describe('InlineDateTimeInput', () => {
  function renderWheel(props: Partial<DateTimeInputProps>) {
    render(<InlineDateTimeInput {...PROPS} {...props} />);
    return DateTimePicker.mock.lastCall[0];
  }

  it('shows a wheel in the given color scheme', () => {
    const wheel = renderWheel({ colorScheme: 'dark' });

    expect(wheel).toMatchObject({ display: 'spinner', themeVariant: 'dark' });
  });

  it("shows a date as noon in the device's time zone", () => {
    const wheel = renderWheel({ mode: 'date', value: '1990-05-20' });

    expect(wheel.value).toEqual(new Date('1990-05-20T12:00+13:45'));
  });

  it("shows a time in the device's time zone", () => {
    const wheel = renderWheel({ mode: 'time', value: '08:30' });

    expect(wheel.value).toEqual(new Date('2020-01-15T08:30+13:45'));
  });

  it("reports a date before 1970 in the device's time zone", () => {
    const wheel = renderWheel({ mode: 'date' });

    wheel.onValueChange({}, new Date('1955-03-01T00:00+13:45'));

    expect(PROPS.onChange).toHaveBeenCalledWith('1955-03-01');
  });

  it("reports a time in the device's time zone", () => {
    const wheel = renderWheel({ mode: 'time', value: '08:30' });

    wheel.onValueChange({}, new Date('2020-01-15T23:05+13:45'));

    expect(PROPS.onChange).toHaveBeenCalledWith('23:05');
  });

  it('offers dates from 1900 by default', () => {
    const wheel = renderWheel({ minimumDate: undefined });

    expect(wheel.minimumDate).toEqual(new Date('1900-01-01T12:00+13:45'));
  });

  it('clamps a minimum date that is after the maximum date', () => {
    const wheel = renderWheel({
      minimumDate: '2027-02-01',
      maximumDate: '2027-01-08',
    });

    expect(wheel.minimumDate).toEqual(new Date('2027-01-08T12:00+13:45'));
    expect(wheel.maximumDate).toEqual(wheel.minimumDate);
  });
});

describe('DialogDateTimeInput', () => {
  function renderDialog() {
    render(<DialogDateTimeInput {...PROPS} />);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  it('opens one dialog however often it renders', () => {
    renderDialog();

    screen.rerender(<DialogDateTimeInput {...PROPS} value="1991-01-01" />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the chosen date to the latest onChange', () => {
    const onChange = jest.fn();
    const dialog = renderDialog();
    screen.rerender(<DialogDateTimeInput {...PROPS} onChange={onChange} />);

    dialog.onValueChange({}, new Date('1985-12-31T12:00+13:45'));

    expect(onChange).toHaveBeenCalledWith('1985-12-31');
  });

  it.each(['onDismiss', 'onError'])('reports %s as a dismissal', eventName => {
    const dialog = renderDialog();

    dialog[eventName]();

    expect(PROPS.onDismiss).toHaveBeenCalledTimes(1);
  });

  it('closes an open dialog when unmounted', () => {
    renderDialog();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });

  it('reports nothing after it is unmounted', () => {
    const dialog = renderDialog();
    screen.unmount();

    dialog.onDismiss();

    expect(PROPS.onDismiss).not.toHaveBeenCalled();
  });
});
