import type { ReactElement } from 'react';
import { getLaterDate } from '../../domain/common/localDate';
import { formatRelativeDate } from '../../helpers/date.helper';
import type { LocalDate, OpenDateRange } from '../../types/primitive.type';
import { IconButton } from '../Controls/IconButton';
import { DateTimeField } from './DateTimeField';

interface EndDateFieldProps {
  label: string;
  /** Shown without an end date. */
  emptyText: string;
  dates: OpenDateRange;
  today: LocalDate;
  minimumDate?: LocalDate;
  error: string | undefined;
  onChange: (endDate: LocalDate | null) => void;
}

/** The optional end of `dates`, with a button that removes it. */
export function EndDateField({
  emptyText,
  dates: { startDate, endDate },
  today,
  ...fieldProps
}: EndDateFieldProps): ReactElement {
  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      text={endDate ? formatRelativeDate(endDate, today) : emptyText}
      value={endDate ?? getLaterDate(startDate, today)}
      trailing={
        endDate !== null && (
          <IconButton
            icon="close"
            color="textSecondary"
            accessibilityLabel="Remove the end date"
            onPress={() => fieldProps.onChange(null)}
          />
        )
      }
    />
  );
}
