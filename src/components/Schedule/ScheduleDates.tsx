import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { addDays } from '../../domain/common/localDate';
import type { EditorControl } from '../../forms/editorForm';
import { formatRelativeDate } from '../../helpers/date.helper';
import type { LocalDate } from '../../types/primitive.type';
import { IconButton } from '../Controls/IconButton';
import { DateTimeField } from '../Form/DateTimeField';
import { FieldRow } from '../Form/FieldRow';

/** How far back a new start date can be. */
const MAX_PAST_DAY_COUNT = 3653;

export function ScheduleDates({
  control,
  today,
}: {
  control: EditorControl;
  today: LocalDate;
}): ReactElement {
  const start = useController({
    control,
    name: 'content.schedule.startDate',
    rules: { deps: 'content.schedule.endDate' },
  });
  const end = useController({ control, name: 'content.schedule.endDate' });
  const startDate = start.field.value;
  const endDate = end.field.value;
  const earliestDate = addDays(today, -MAX_PAST_DAY_COUNT);
  return (
    <FieldRow>
      <DateTimeField
        mode="date"
        label="Starts"
        text={formatRelativeDate(startDate, today)}
        value={startDate}
        minimumDate={startDate < earliestDate ? startDate : earliestDate}
        onChange={start.field.onChange}
      />
      <DateTimeField
        mode="date"
        label="Ends"
        text={endDate ? formatRelativeDate(endDate, today) : 'Never'}
        value={endDate ?? (startDate > today ? startDate : today)}
        error={end.fieldState.error?.message}
        onChange={end.field.onChange}
        trailing={
          endDate !== null && (
            <IconButton
              icon="close"
              color="textSecondary"
              accessibilityLabel="Remove the end date"
              onPress={() => end.field.onChange(null)}
            />
          )
        }
      />
    </FieldRow>
  );
}
