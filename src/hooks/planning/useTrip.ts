import { difference, uniq } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { addDays, getLaterDate } from '../../domain/common/localDate';
import type { PlanSource } from '../../domain/planning/plannedDoses';
import {
  buildTripPlan,
  listItemIds,
  listTripItems,
  type TripItem,
  type TripPlan,
} from '../../domain/planning/tripPlan';
import { findEndDateError } from '../../forms/endDate';
import { resumeDuringRange } from '../../store/thunks/pauseThunks';
import type { LocalDate } from '../../types/primitive.type';
import { usePauseActions } from './usePauseActions';

const DEFAULT_TRIP_DAY_COUNT = 14;

export interface Trip {
  plan: TripPlan;
  /** Packed or not, in display order. Empty while `error` is set. */
  items: TripItem[];
  /** The message for an invalid end date. */
  error: string | undefined;
  /** Moves the end by as many days, until the user has chosen an end. */
  changeStartDate: (startDate: LocalDate) => void;
  changeEndDate: (endDate: LocalDate) => void;
  /** Packing a paused item also removes the trip's dates from its pause. */
  setPacked: (items: readonly TripItem[], isPacked: boolean) => void;
}

export function useTrip(source: PlanSource): Trip {
  const { changeWithUndo } = usePauseActions();
  const [chosenStartDate, setChosenStartDate] = useState(
    addDays(source.today, 1),
  );
  const [chosenEndDate, setChosenEndDate] = useState<LocalDate | null>(null);
  const [homeIds, setHomeIds] = useState<string[]>([]);
  const startDate = getLaterDate(chosenStartDate, source.today);
  const endDate =
    chosenEndDate ?? addDays(startDate, DEFAULT_TRIP_DAY_COUNT - 1);
  const error = findEndDateError({ startDate, endDate });
  const items = useMemo(
    () => (error ? [] : listTripItems(source, { startDate, endDate })),
    [source, startDate, endDate, error],
  );
  const plan = buildTripPlan(items, { startDate, endDate }, homeIds);

  return {
    plan,
    items,
    error,
    changeStartDate: setChosenStartDate,
    changeEndDate: setChosenEndDate,
    setPacked(changedItems, isPacked) {
      const ids = listItemIds(changedItems);
      const pausedIds = listItemIds(
        changedItems.filter(({ isPaused }) => isPaused),
      );
      setHomeIds(current =>
        isPacked ? difference(current, ids) : uniq([...current, ...ids]),
      );
      if (isPacked && pausedIds.length > 0) {
        changeWithUndo(
          resumeDuringRange(pausedIds, plan.range),
          'Due again on the trip',
        );
      }
    },
  };
}
