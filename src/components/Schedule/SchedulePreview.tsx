import { groupBy } from 'es-toolkit/array';
import type { ComponentProps, ReactElement } from 'react';
import { isZero } from '../../domain/common/decimal';
import {
  DAYS_PER_WEEK,
  getDayOfMonth,
  getLaterDate,
  getRangeStartingOn,
  listDates,
} from '../../domain/common/localDate';
import { getPhasePosition } from '../../domain/schedule/phases';
import {
  isDueOnDate,
  listScheduledSlots,
  sumUnits,
} from '../../domain/schedule/schedule';
import { formatDate, formatWeekday } from '../../helpers/date.helper';
import { formatUnitFieldLabel } from '../../helpers/fieldLabel.helper';
import { formatNumber } from '../../helpers/number.helper';
import { formatList } from '../../helpers/text.helper';
import { useLocale } from '../../hooks/app/useLocale';
import type { LocalDate } from '../../types/primitive.type';
import type { Schedule } from '../../types/schedule.type';
import type { ServingUnitLabel } from '../../types/supplement.type';
import { Caption } from '../Display/AppText';
import { Card } from '../Display/Card';
import { Column, Row } from '../Layout/Flex';
import { DayCircle } from './DayCircle';

interface SchedulePreviewProps {
  schedule: Schedule;
  today: LocalDate;
}

/** Two weeks, from today or from the later start of `schedule`. */
function listPreviewDates({
  schedule,
  today,
}: SchedulePreviewProps): LocalDate[] {
  return listDates(
    getRangeStartingOn(
      getLaterDate(schedule.startDate, today),
      2 * DAYS_PER_WEEK,
    ),
  );
}

interface PreviewGridProps {
  days: (ComponentProps<typeof DayCircle> & { date: LocalDate })[];
  accessibilityLabel: string;
}

function PreviewGrid({
  days,
  accessibilityLabel,
}: PreviewGridProps): ReactElement {
  const daysByWeekday = groupBy(days, ({ date }) => formatWeekday(date));
  return (
    <Row accessible role="img" aria-label={accessibilityLabel} gap="none">
      {Object.entries(daysByWeekday).map(([weekday, columnDays]) => (
        <Column key={weekday} fills gap="xs">
          <Caption align="center">{weekday.charAt(0)}</Caption>
          {columnDays.map(({ date, ...circleProps }) => (
            <DayCircle key={date} {...circleProps} />
          ))}
        </Column>
      ))}
    </Row>
  );
}

/** The due dates of two weeks. */
export function SchedulePreview({
  schedule,
  today,
}: SchedulePreviewProps): ReactElement {
  const days = listPreviewDates({ schedule, today }).map(date => ({
    date,
    label: String(getDayOfMonth(date)),
    isOn: isDueOnDate(schedule, date),
  }));
  const dueText = formatList(
    days
      .filter(({ isOn }) => isOn)
      .map(({ date }) => formatDate(date, 'short', today)),
  );
  return (
    <PreviewGrid
      days={days}
      accessibilityLabel={`Due in these two weeks: ${dueText || 'never'}`}
    />
  );
}

/** The daily amounts of two weeks. Phases alternate in emphasis. */
export function PhasePreview({
  schedule,
  today,
  unitLabel,
}: SchedulePreviewProps & { unitLabel: ServingUnitLabel }): ReactElement {
  const locale = useLocale();
  const title = `${formatUnitFieldLabel(unitLabel)} a day`;
  const days = listPreviewDates({ schedule, today }).map(date => {
    const units = sumUnits(listScheduledSlots(schedule, date));
    const isOn = !isZero(units);
    const isEmphasized =
      isOn && getPhasePosition(schedule, date).phaseIndex % 2 === 0;
    return { date, label: formatNumber(units, locale), isOn, isEmphasized };
  });
  return (
    <Card>
      <Caption>{title}</Caption>
      <PreviewGrid
        days={days}
        accessibilityLabel={`${title} for two weeks: ${days.map(({ label }) => label).join(', ')}`}
      />
    </Card>
  );
}
