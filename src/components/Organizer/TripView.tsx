import type { ReactElement } from 'react';
import { addDays, countDaysBetween } from '../../domain/common/localDate';
import { MAX_PLANNING_DAY_COUNT } from '../../domain/planning/plannedDoses';
import { findFirstDepletion } from '../../domain/planning/tripPlan';
import { formatDateInSentence } from '../../helpers/date.helper';
import { formatCount } from '../../helpers/text.helper';
import type { Trip } from '../../hooks/planning/useTrip';
import type { LocalDate } from '../../types/primitive.type';
import { CardList } from '../Display/Card';
import { IconTile } from '../Display/IconTile';
import { Section } from '../Display/Section';
import { Banner } from '../Feedback/Banner';
import { EmptyState } from '../Feedback/EmptyState';
import { FieldRow } from '../Form/FieldRow';
import { UpcomingDateField } from '../Pause/UpcomingDateField';
import { TripRow } from './TripRow';

/** A longer list gets an action that checks or clears every row. */
const MAX_SHORT_LIST_LENGTH = 3;

interface TripViewProps {
  trip: Trip;
  today: LocalDate;
}

function PackingList({
  trip: { plan, items, setPacked },
  today,
}: TripViewProps): ReactElement {
  const { range, packedItems } = plan;
  const dayCount = countDaysBetween(range.startDate, range.endDate) + 1;
  const isNonePacked = packedItems.length === 0;
  const unpausedItems = items.filter(({ isPaused }) => !isPaused);
  const canToggleAll =
    items.length > MAX_SHORT_LIST_LENGTH && unpausedItems.length > 0;
  const toggleAllAction = {
    label: isNonePacked ? 'Pack all' : 'Pack none',
    // A pause can have another reason than the trip, so only its own row removes it.
    onPress: () => setPacked(unpausedItems, isNonePacked),
  };
  const firstDepletion = findFirstDepletion(items);
  return (
    <Section
      title={`For ${formatCount(dayCount, 'day')}`}
      action={canToggleAll ? toggleAllAction : undefined}
    >
      {firstDepletion && (
        <Banner
          tone="warning"
          icon="package-variant"
          message={`First to run out: ${firstDepletion.supplement.name}, ${formatDateInSentence(firstDepletion.date, today)}`}
        />
      )}
      <CardList>
        {items.map(item => {
          const isPacked = packedItems.includes(item);
          return (
            <TripRow
              key={item.supplement.id}
              item={item}
              isPacked={isPacked}
              today={today}
              onToggle={() => setPacked([item], !isPacked)}
            />
          );
        })}
      </CardList>
    </Section>
  );
}

export function TripView({ trip, today }: TripViewProps): ReactElement {
  const { startDate, endDate } = trip.plan.range;
  return (
    <>
      <FieldRow>
        <UpcomingDateField
          label="From"
          value={startDate}
          today={today}
          maximumDate={addDays(today, MAX_PLANNING_DAY_COUNT)}
          onChange={trip.changeStartDate}
        />
        <UpcomingDateField
          label="To"
          value={endDate}
          today={today}
          maximumDate={addDays(startDate, MAX_PLANNING_DAY_COUNT)}
          error={trip.error}
          onChange={trip.changeEndDate}
        />
      </FieldRow>
      {trip.items.length > 0 && <PackingList trip={trip} today={today} />}
      {trip.items.length === 0 && trip.error === undefined && (
        <EmptyState
          illustration={<IconTile icon="bag-suitcase-outline" size="hero" />}
          title="Nothing to pack"
          message="No dose is planned for these days. Choose other dates, or give a supplement a schedule."
        />
      )}
    </>
  );
}
