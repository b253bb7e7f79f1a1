import type { ReactElement } from 'react';
import { formatDate } from '../../helpers/date.helper';
import type { DateRange, LocalDate } from '../../types/primitive.type';
import { DateTimeField } from '../Form/DateTimeField';
import { FieldRow } from '../Form/FieldRow';

const MIN_DATE = '2000-01-01';

interface RangeFieldsProps {
  range: DateRange;
  today: LocalDate;
  error: string | undefined;
  onChange: (range: DateRange) => void;
}

export function RangeFields({
  range,
  today,
  error,
  onChange,
}: RangeFieldsProps): ReactElement {
  const renderField = (key: keyof DateRange, label: string): ReactElement => (
    <DateTimeField
      mode="date"
      label={label}
      text={formatDate(range[key], 'short')}
      value={range[key]}
      minimumDate={MIN_DATE}
      maximumDate={today}
      error={key === 'endDate' ? error : undefined}
      onChange={date => onChange({ ...range, [key]: date })}
    />
  );
  return (
    <FieldRow>
      {renderField('startDate', 'From')}
      {renderField('endDate', 'To')}
    </FieldRow>
  );
}
