import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { countDaysBetween, DAYS_PER_WEEK } from '../../domain/common/localDate';
import type { EditorControl } from '../../forms/editorForm';
import { formatDateInSentence } from '../../helpers/date.helper';
import type { LocalDate, OpenDateRange } from '../../types/primitive.type';
import { LinkButton } from '../Controls/LinkButton';
import { EndDateField } from '../Form/EndDateField';
import { StepperField } from '../Form/StepperField';

/** The weeks from today that a course gets at first. */
const DEFAULT_WEEK_COUNT = 4;

interface EndFieldProps {
  control: EditorControl;
  /** With the end that a valid number of weeks gives. */
  dates: OpenDateRange;
  today: LocalDate;
}

/** An end date, or a number of weeks from the start. */
export function EndField({
  control,
  dates,
  today,
}: EndFieldProps): ReactElement {
  const date = useController({ control, name: 'content.schedule.endDate' });
  const weekCount = useController({
    control,
    name: 'content.schedule.weekCount',
  });
  const switchToWeeks = (): void => {
    const elapsedWeekCount = Math.ceil(
      Math.max(countDaysBetween(dates.startDate, today), 0) / DAYS_PER_WEEK,
    );
    date.field.onChange(null);
    weekCount.field.onChange(String(elapsedWeekCount + DEFAULT_WEEK_COUNT));
  };
  const switchToDate = (): void => {
    weekCount.field.onChange(null);
    date.field.onChange(dates.endDate);
  };

  return weekCount.field.value === null ? (
    <>
      <EndDateField
        label="Ends"
        emptyText="Never"
        dates={dates}
        today={today}
        error={date.fieldState.error?.message}
        onChange={date.field.onChange}
      />
      <LinkButton label="After some weeks" onPress={switchToWeeks} />
    </>
  ) : (
    <>
      <StepperField
        control={control}
        name="content.schedule.weekCount"
        label="Ends after (weeks)"
        inputMode="numeric"
        hint={
          dates.endDate
            ? `Last day ${formatDateInSentence(dates.endDate, today)}`
            : undefined
        }
      />
      <LinkButton label="On a date" onPress={switchToDate} />
    </>
  );
}
