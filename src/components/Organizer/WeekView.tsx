import type { ReactElement } from 'react';
import { addDays } from '../../domain/common/localDate';
import { MAX_PLANNING_DAY_COUNT } from '../../domain/planning/plannedDoses';
import { isWeekPlanEmpty, type WeekPlan } from '../../domain/planning/weekPlan';
import { formatDate } from '../../helpers/date.helper';
import { capitalizeText } from '../../helpers/text.helper';
import { useDeferredRows } from '../../hooks/appearance/useDeferredRows';
import type { LocalDate } from '../../types/primitive.type';
import { CardList } from '../Display/Card';
import { IconTile } from '../Display/IconTile';
import { Section } from '../Display/Section';
import { PERIOD_ICONS } from '../Dose/periodIcons';
import { EmptyState } from '../Feedback/EmptyState';
import { DateTimeField } from '../Form/DateTimeField';
import { WeekdayHeader, WeekGridRow } from './WeekGridRow';

interface WeekViewProps {
  plan: WeekPlan;
  today: LocalDate;
  onChangeStartDate: (startDate: LocalDate) => void;
}

export function WeekView({
  plan,
  today,
  onChangeStartDate,
}: WeekViewProps): ReactElement {
  const { range } = plan;
  const pillGrids = useDeferredRows(plan.pillGrids, 1);
  const bulkGrids = useDeferredRows(plan.bulkGrids, 0);
  return (
    <>
      <DateTimeField
        mode="date"
        label="Week starting"
        text={formatDate(range.startDate, 'weekday', today)}
        hint={
          range.startDate === today
            ? 'Doses you have logged today are left out.'
            : undefined
        }
        value={range.startDate}
        minimumDate={today}
        maximumDate={addDays(today, MAX_PLANNING_DAY_COUNT)}
        onChange={onChangeStartDate}
      />
      {pillGrids.map(({ period, rows }) => (
        <Section
          key={period}
          title={capitalizeText(period)}
          icon={PERIOD_ICONS[period]}
        >
          <CardList>
            <WeekdayHeader range={range} />
            {rows.map(row => (
              <WeekGridRow key={row.supplement.id} row={row} />
            ))}
          </CardList>
        </Section>
      ))}
      {bulkGrids.length > 0 && (
        <Section title="Powders and liquids" icon="cup-water">
          <CardList>
            <WeekdayHeader range={range} />
            {bulkGrids.flatMap(({ period, rows }) =>
              rows.map(row => (
                <WeekGridRow key={`${period}:${row.supplement.id}`} row={row} />
              )),
            )}
          </CardList>
        </Section>
      )}
      {isWeekPlanEmpty(plan) && (
        <EmptyState
          illustration={<IconTile icon="view-grid-outline" size="hero" />}
          title="Nothing to fill"
          message="No dose is planned for this week. Choose another week, or give a supplement a schedule."
        />
      )}
    </>
  );
}
