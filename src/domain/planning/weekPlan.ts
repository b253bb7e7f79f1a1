import { partition, sortBy, uniq } from 'es-toolkit/array';
import type {
  DateRange,
  Decimal,
  LocalDate,
  LocalTime,
} from '../../types/primitive.type';
import type { DoseForm, Supplement } from '../../types/supplement.type';
import { isZero } from '../common/decimal';
import {
  addDays,
  DAYS_PER_WEEK,
  getRangeStartingOn,
  getWeekday,
  listDates,
  toDayNumber,
} from '../common/localDate';
import { getDayPeriod, type DayPeriod } from '../common/localTime';
import { sumUnits } from '../schedule/schedule';
import { getLatestRevision } from '../supplements/revisions';
import {
  listDemands,
  type Demand,
  type PlanSource,
  type Shortage,
} from './plannedDoses';

const DAY_PERIODS: readonly DayPeriod[] = ['morning', 'afternoon', 'evening'];
/** The forms that do not go into a pill box. */
const BULK_FORMS: readonly DoseForm[] = ['powder', 'liquid'];

/** One supplement at one time of day. */
export interface WeekRow {
  supplement: Supplement;
  /** Shown because doses of one time of day may be planned hours apart on purpose. */
  times: LocalTime[];
  /** One amount per date of the week. */
  cells: { date: LocalDate; units: Decimal }[];
  units: Decimal;
  /** Of the whole week, at all times of day. */
  shortage: Shortage | null;
}

export interface WeekGrid {
  period: DayPeriod;
  /** Never empty. */
  rows: WeekRow[];
}

export interface WeekPlan {
  range: DateRange;
  pillGrids: WeekGrid[];
  /** Powders and liquids. */
  bulkGrids: WeekGrid[];
}

/** The first date from `today` on that has `firstWeekday`. */
export function getNextWeekStart(
  today: LocalDate,
  firstWeekday: number,
): LocalDate {
  const dayOffset = firstWeekday - getWeekday(toDayNumber(today));
  return addDays(today, (dayOffset + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

function createRow(
  { supplement, doses, shortage }: Demand,
  period: DayPeriod,
  dates: readonly LocalDate[],
): WeekRow {
  const periodDoses = doses.filter(({ time }) => getDayPeriod(time) === period);
  const cells = dates.map(date => ({
    date,
    units: sumUnits(periodDoses.filter(dose => dose.date === date)),
  }));
  const times = uniq(periodDoses.map(({ time }) => time)).sort();
  return { supplement, times, cells, units: sumUnits(periodDoses), shortage };
}

function listGrids(demands: readonly Demand[], range: DateRange): WeekGrid[] {
  const dates = listDates(range);
  return DAY_PERIODS.map(period => ({
    period,
    rows: sortBy(
      demands
        .map(demand => createRow(demand, period, dates))
        .filter(({ units }) => !isZero(units)),
      [({ times }) => times[0]],
    ),
  })).filter(({ rows }) => rows.length > 0);
}

export function buildWeekPlan(
  source: PlanSource,
  startDate: LocalDate,
): WeekPlan {
  const range = getRangeStartingOn(startDate, DAYS_PER_WEEK);
  const [bulkDemands, pillDemands] = partition(
    listDemands(source, range),
    ({ supplement }) => BULK_FORMS.includes(getLatestRevision(supplement).form),
  );
  return {
    range,
    pillGrids: listGrids(pillDemands, range),
    bulkGrids: listGrids(bulkDemands, range),
  };
}

export function isWeekPlanEmpty({ pillGrids, bulkGrids }: WeekPlan): boolean {
  return pillGrids.length + bulkGrids.length === 0;
}
