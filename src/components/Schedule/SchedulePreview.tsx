import type { ReactElement } from 'react';
import {
  addDays,
  getDayOfMonth,
  getRangeStartingOn,
  listDates,
} from '../../domain/common/localDate';
import { isDueOnDate } from '../../domain/schedule/schedule';
import { formatDate } from '../../helpers/date.helper';
import { formatList } from '../../helpers/text.helper';
import type { LocalDate } from '../../types/primitive.type';
import type { Schedule } from '../../types/schedule.type';
import { Caption } from '../Display/AppText';
import { Column, Row } from '../Layout/Flex';
import { DayCircle } from './DayCircle';

const DAYS_PER_WEEK = 7;

/** Two weeks of `schedule`, from today or from its later start. */
export function SchedulePreview({
  schedule,
  today,
}: {
  schedule: Schedule;
  today: LocalDate;
}): ReactElement {
  const startDate = schedule.startDate > today ? schedule.startDate : today;
  const dates = listDates(getRangeStartingOn(startDate, 2 * DAYS_PER_WEEK));
  const dueDates = dates.filter(date => isDueOnDate(schedule, date));
  const dueText = formatList(
    dueDates.map(date => formatDate(date, 'short', today)),
  );
  return (
    <Row
      accessible
      role="img"
      aria-label={`Due in these two weeks: ${dueText || 'never'}`}
      gap="none"
    >
      {dates.slice(0, DAYS_PER_WEEK).map(firstDate => (
        <Column key={firstDate} fills gap="xs">
          <Caption align="center">
            {formatDate(firstDate, 'weekday').charAt(0)}
          </Caption>
          {[firstDate, addDays(firstDate, DAYS_PER_WEEK)].map(date => (
            <DayCircle
              key={date}
              label={String(getDayOfMonth(date))}
              isOn={dueDates.includes(date)}
            />
          ))}
        </Column>
      ))}
    </Row>
  );
}
