import type { ReactElement } from 'react';
import { containsDate } from '../../domain/common/localDate';
import {
  getPhasePosition,
  listPhasePeriods,
} from '../../domain/schedule/phases';
import { getCyclePosition } from '../../domain/schedule/schedule';
import { findPredecessor } from '../../domain/schedule/successors';
import { formatDateInSentence, formatTime } from '../../helpers/date.helper';
import { formatUnits } from '../../helpers/number.helper';
import {
  formatPhaseDay,
  formatSchedulePattern,
} from '../../helpers/schedule.helper';
import {
  insertNonBreakingSpaces,
  joinDetails,
} from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { useLocale } from '../../hooks/app/useLocale';
import { selectAllSupplements } from '../../store/selectors/baseSelectors';
import type { LocalDate } from '../../types/primitive.type';
import type { Schedule } from '../../types/schedule.type';
import type { ServingUnitLabel, Supplement } from '../../types/supplement.type';
import { DividedList } from '../Display/Card';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';
import { PhaseRow } from './PhaseRow';

function describeStart(
  schedule: Schedule,
  predecessor: Supplement | undefined,
  today: LocalDate,
): string {
  const dateText = formatDateInSentence(schedule.startDate, today);
  if (schedule.startDate <= today) {
    return `Since ${dateText}`;
  }
  return predecessor
    ? `Starts ${dateText}, when ${predecessor.name} ends`
    : `Starts ${dateText}`;
}

function describePeriod(
  schedule: Schedule,
  predecessor: Supplement | undefined,
  today: LocalDate,
): string {
  const { endDate } = schedule;
  const position = getCyclePosition(schedule, today);
  return joinDetails([
    position
      ? `Day ${position.dayOfPhase} of ${position.phaseDayCount} ${position.phase}`
      : formatPhaseDay(schedule, today),
    describeStart(schedule, predecessor, today),
    endDate &&
      `${endDate < today ? 'Ended' : 'Ends'} ${formatDateInSentence(endDate, today)}`,
  ]);
}

interface ScheduleRowsProps {
  schedule: Schedule;
  unitLabel: ServingUnitLabel;
  today: LocalDate;
}

/** The dates of `schedule`, then its phases, or the doses of its only phase. */
export function ScheduleRows({
  schedule,
  unitLabel,
  today,
}: ScheduleRowsProps): ReactElement {
  const locale = useLocale();
  const predecessor = findPredecessor(
    useAppSelector(selectAllSupplements),
    schedule,
  );
  const periods = listPhasePeriods(schedule);
  const isPhased = periods.length > 1;
  const currentPhase =
    containsDate(schedule, today) && getPhasePosition(schedule, today).phase;
  return (
    <DividedList>
      <ListRow
        leading={<IconTile icon="calendar-sync-outline" />}
        title={
          isPhased
            ? `In ${periods.length} phases`
            : formatSchedulePattern(schedule, locale)
        }
        subtitle={insertNonBreakingSpaces(
          describePeriod(schedule, predecessor, today),
        )}
      />
      {isPhased
        ? periods.map((period, index) => (
            <PhaseRow
              key={period.startDate}
              phaseIndex={index}
              period={period}
              unitLabel={unitLabel}
              today={today}
              isEmphasized={period.phase === currentPhase}
            />
          ))
        : schedule.doseSlots.map(({ id, time, units, withFood }) => (
            <ListRow
              key={id}
              leading={<IconTile icon="clock-outline" />}
              title={joinDetails([
                formatTime(time, locale),
                formatUnits(units, unitLabel, locale),
              ])}
              subtitle={withFood && 'With food'}
            />
          ))}
    </DividedList>
  );
}
