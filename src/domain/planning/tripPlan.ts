import { minBy, partition, uniq } from 'es-toolkit/array';
import type { DateRange, LocalDate } from '../../types/primitive.type';
import type { Supplement } from '../../types/supplement.type';
import { addDays, listDates, toDayNumber } from '../common/localDate';
import { getResumeDate } from '../schedule/pauses';
import { isDueOnDate } from '../schedule/schedule';
import { getLatestRevision } from '../supplements/revisions';
import { listDemands, type Demand, type PlanSource } from './plannedDoses';

export interface TripItem extends Demand {
  /** True when it is paused for the whole trip and resumes by itself afterward. */
  isPaused: boolean;
}

export interface TripPlan {
  range: DateRange;
  packedItems: TripItem[];
  /** The items that stay at home, whether or not they are paused yet. */
  homeItems: TripItem[];
}

/** True when `supplement` is as needed or has a slot in `range`, regardless of pauses. */
function isUsedDuring(supplement: Supplement, range: DateRange): boolean {
  const { schedule } = getLatestRevision(supplement);
  return (
    !schedule || listDates(range).some(date => isDueOnDate(schedule, date))
  );
}

/** The supplements to pack or to leave at home. It omits those that are paused without an end. */
export function listTripItems(
  source: PlanSource,
  range: DateRange,
): TripItem[] {
  return listDemands(source, range).flatMap(demand => {
    const resumeDate = getResumeDate(demand.supplement, range.startDate);
    return resumeDate !== null && isUsedDuring(demand.supplement, range)
      ? { ...demand, isPaused: resumeDate > range.endDate }
      : [];
  });
}

export function buildTripPlan(
  items: readonly TripItem[],
  range: DateRange,
  homeIds: readonly string[],
): TripPlan {
  const [homeItems, packedItems] = partition(
    items,
    ({ supplement, isPaused }) => isPaused || homeIds.includes(supplement.id),
  );
  return { range, packedItems, homeItems };
}

/** The supplement among `demands` that runs out first. */
export function findFirstDepletion(
  demands: readonly Demand[],
): { supplement: Supplement; date: LocalDate } | undefined {
  const depletions = demands.flatMap(({ supplement, shortage }) =>
    shortage ? { supplement, date: shortage.depletionDate } : [],
  );
  return minBy(depletions, ({ date }) => toDayNumber(date));
}

export function listItemIds(items: readonly TripItem[]): string[] {
  return items.map(({ supplement }) => supplement.id);
}

/** The distinct dates on which what stays at home resumes. Another pause can outlast the trip. */
export function listResumeDates({
  range,
  homeItems,
}: TripPlan): (LocalDate | null)[] {
  return uniq(
    homeItems.map(({ supplement }) =>
      getResumeDate(supplement, addDays(range.endDate, 1)),
    ),
  );
}
