import type { ReactElement } from 'react';
import { formatRelativeDate } from '../../helpers/date.helper';
import type { LocalDate } from '../../types/primitive.type';
import { DateTimeField } from '../Form/DateTimeField';

interface UpcomingDateFieldProps {
  label: string;
  value: LocalDate;
  today: LocalDate;
  maximumDate?: LocalDate;
  error?: string;
  onChange: (date: LocalDate) => void;
}

/** A date from `today` on. */
export function UpcomingDateField({
  today,
  ...fieldProps
}: UpcomingDateFieldProps): ReactElement {
  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      text={formatRelativeDate(fieldProps.value, today)}
      minimumDate={today}
    />
  );
}
