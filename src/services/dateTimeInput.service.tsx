import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { toLocalDateTime, toTimestamp } from '../domain/common/localTime';
import type { LocalDate, LocalTime } from '../types/primitive.type';
import type { DateTimeInputProps } from '../types/services.type';
import { clock } from './clock.service';

type PickerMode = DateTimeInputProps['mode'];

interface PickerOptions {
  mode: PickerMode;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

const DEFAULT_MINIMUM_DATE = '1900-01-01';
/** No time zone changed its offset on this date, so every time exists on it. */
const TIME_PICKER_DATE = '2020-01-15';

/**
 * The native picker uses the device's current time zone, while the local-time
 * methods of `Date` use the one that Hermes cached. Convert only through `clock`.
 */
function toPickerDate(date: LocalDate, time: LocalTime = '12:00'): Date {
  return new Date(toTimestamp({ date, time }, clock));
}

function fromPickerDate(date: Date, mode: PickerMode): LocalDate | LocalTime {
  const timestamp = date.getTime();
  return toLocalDateTime(timestamp, clock.getUtcOffsetMinutes(timestamp))[mode];
}

function toPickerOptions({
  mode,
  value,
  minimumDate = DEFAULT_MINIMUM_DATE,
  maximumDate,
}: DateTimeInputProps): PickerOptions {
  if (mode === 'time') {
    return { mode, value: toPickerDate(TIME_PICKER_DATE, value) };
  }
  // The library throws when `minimumDate` is after `maximumDate`.
  const clampedMinimumDate =
    maximumDate && maximumDate < minimumDate ? maximumDate : minimumDate;
  return {
    mode,
    value: toPickerDate(value),
    minimumDate: toPickerDate(clampedMinimumDate),
    maximumDate: maximumDate ? toPickerDate(maximumDate) : undefined,
  };
}

/** The iOS wheel. */
export function InlineDateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, accessibilityLabel, colorScheme, onChange } = props;
  return (
    <DateTimePicker
      {...toPickerOptions(props)}
      display="spinner"
      accessibilityLabel={accessibilityLabel}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(fromPickerDate(date, mode))}
      style={styles.wheel}
    />
  );
}

/** The Android dialog. Mounting opens it, and unmounting closes it. */
export function DialogDateTimeInput(props: DateTimeInputProps): null {
  const [options] = useState(() => toPickerOptions(props));
  const reportResult = useEffectEvent((date: Date | null) => {
    if (date) {
      props.onChange(fromPickerDate(date, options.mode));
    } else {
      props.onDismiss();
    }
  });

  useEffect(() => {
    let isOpen = true;
    function handleClose(date: Date | null): void {
      if (isOpen) {
        isOpen = false;
        reportResult(date);
      }
    }

    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(null),
      onError: () => handleClose(null),
    });
    return () => {
      if (isOpen) {
        isOpen = false;
        void DateTimePickerAndroid.dismiss(options.mode);
      }
    };
  }, [options]);

  return null;
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
});
