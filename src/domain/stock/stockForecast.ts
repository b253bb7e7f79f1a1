import type { Decimal, LocalDate } from '../../types/primitive.type';
import type {
  LowStockThresholds,
  RunOut,
  StockForecast,
} from '../../types/stock.type';
import type { Supplement } from '../../types/supplement.type';
import {
  divideRoundingDown,
  isGreaterThan,
  isZero,
  multiplyDecimals,
  subtractDecimals,
  sumDecimals,
} from '../common/decimal';
import { addDays, countDaysBetween } from '../common/localDate';
import { isOngoing } from '../schedule/dueDays';
import { listDueSpans, type DueSpan } from '../schedule/dueSpans';
import { getResumeDate } from '../schedule/pauses';
import { listDoseSlots } from '../schedule/phases';
import { PROJECTION_DAY_COUNT, sumUnits } from '../schedule/schedule';
import {
  getLatestRevision,
  isInStockUnit,
  listRevisionsFrom,
} from '../supplements/revisions';

const HORIZON_DAY_COUNT = 366;
/** The days remaining stand for the depletion date while they differ by no more than either. */
const TOLERANCE = { dayCount: 3, fraction: 0.1 };

export interface StockForecastInput extends LowStockThresholds {
  supplement: Supplement;
  stockUnits: Decimal;
  today: LocalDate;
  /** The units of today's slots that are not yet logged. */
  pendingUnits: Decimal;
}

/** The spans whose slots draw on the stock. */
function listStockSpans(
  supplement: Supplement,
  startDate: LocalDate,
  dayCount: number,
): DueSpan[] {
  return listDueSpans(supplement, startDate, dayCount).filter(
    ({ revision, doseSlots }) =>
      isInStockUnit(supplement, revision) &&
      doseSlots.some(({ units }) => !isZero(units)),
  );
}

function sumSpanUnits({ doseSlots, dayIndexes }: DueSpan): Decimal {
  return multiplyDecimals(sumUnits(doseSlots), String(dayIndexes.length));
}

/** Stock ÷ average daily units of the next 28 days, rounded down. Null when that average is 0. */
function getDaysRemaining({
  supplement,
  stockUnits,
  today,
}: StockForecastInput): number | null {
  const projectedUnits = sumDecimals(
    listStockSpans(supplement, today, PROJECTION_DAY_COUNT).map(sumSpanUnits),
  );
  if (isZero(projectedUnits)) {
    return null;
  }
  const product = multiplyDecimals(stockUnits, String(PROJECTION_DAY_COUNT));
  return divideRoundingDown(product, projectedUnits);
}

interface Depletion {
  /** The date of the first unlogged slot that stock cannot cover. */
  date: LocalDate;
  /** Days from today to `date`. */
  dayCount: number;
  /** The last earlier date with an unlogged slot. */
  lastCoveredDate: LocalDate | null;
}

/** Searches today and the `horizonDayCount` days after it. */
export function findDepletion(
  { supplement, stockUnits, today, pendingUnits }: StockForecastInput,
  horizonDayCount: number,
): Depletion | null {
  if (isGreaterThan(pendingUnits, stockUnits)) {
    return { date: today, dayCount: 0, lastCoveredDate: null };
  }
  const tomorrow = addDays(today, 1);
  let remainingUnits = subtractDecimals(stockUnits, pendingUnits);
  let lastCoveredDate = isZero(pendingUnits) ? null : today;
  for (const span of listStockSpans(supplement, tomorrow, horizonDayCount)) {
    const coveredCount = divideRoundingDown(
      remainingUnits,
      sumUnits(span.doseSlots),
    );
    const lastCoveredIndex = span.dayIndexes.slice(0, coveredCount).at(-1);
    if (lastCoveredIndex !== undefined) {
      lastCoveredDate = addDays(tomorrow, lastCoveredIndex);
    }
    const uncoveredIndex = span.dayIndexes[coveredCount];
    if (uncoveredIndex !== undefined) {
      const date = addDays(tomorrow, uncoveredIndex);
      return { date, dayCount: uncoveredIndex + 1, lastCoveredDate };
    }
    remainingUnits = subtractDecimals(remainingUnits, sumSpanUnits(span));
  }
  return null;
}

/** The figure for stock that does not run out within the horizon. */
function getRunOutBeyondHorizon(input: StockForecastInput): RunOut {
  const { supplement, today } = input;
  const { schedule } = getLatestRevision(supplement);
  if (
    schedule?.endDate &&
    countDaysBetween(today, schedule.endDate) <= HORIZON_DAY_COUNT
  ) {
    return { kind: 'enoughToFinish' };
  }
  if (getResumeDate(supplement, addDays(today, HORIZON_DAY_COUNT)) === null) {
    return { kind: 'enoughUntilPause' };
  }
  const dayCount = getDaysRemaining(input) ?? 0;
  return dayCount >= HORIZON_DAY_COUNT
    ? { kind: 'daysRemaining', dayCount }
    : { kind: 'overOneYear' };
}

function getRunOut(
  input: StockForecastInput,
  { dayCount, lastCoveredDate }: Depletion,
): RunOut {
  const daysRemaining = getDaysRemaining(input);
  const toleratedDayCount = Math.max(
    TOLERANCE.dayCount,
    TOLERANCE.fraction * dayCount,
  );
  return daysRemaining !== null &&
    Math.abs(daysRemaining - dayCount) <= toleratedDayCount
    ? { kind: 'daysRemaining', dayCount: daysRemaining }
    : { kind: 'date', dayCount, lastCoveredDate };
}

/** True when stock exceeds `lowStockDays` even if every slot of every phase were due daily. */
function exceedsMaxDemand({
  supplement,
  stockUnits,
  today,
  lowStockDays,
}: StockForecastInput): boolean {
  const maxDailyUnits = sumUnits(
    listRevisionsFrom(supplement, today).flatMap(({ schedule }) =>
      listDoseSlots(schedule),
    ),
  );
  return isGreaterThan(
    stockUnits,
    multiplyDecimals(maxDailyUnits, String(lowStockDays + 1)),
  );
}

/**
 * Scheduled stock is low when it runs out, and either the days remaining or the
 * depletion date is within `lowStockDays`. The average alone would miss a run-out during a cycle.
 */
export function isStockLow(input: StockForecastInput): boolean {
  const { supplement, stockUnits, today, lowStockDays, lowStockServings } =
    input;
  if (!isOngoing(supplement, today)) {
    return false;
  }
  const { schedule, servingSize } = getLatestRevision(supplement);
  if (!schedule) {
    return !isGreaterThan(
      stockUnits,
      multiplyDecimals(servingSize, String(lowStockServings)),
    );
  }
  if (exceedsMaxDemand(input)) {
    return false;
  }
  const isLowOnAverage = (getDaysRemaining(input) ?? Infinity) <= lowStockDays;
  return (
    findDepletion(
      input,
      isLowOnAverage
        ? HORIZON_DAY_COUNT
        : Math.min(lowStockDays, HORIZON_DAY_COUNT),
    ) !== null
  );
}

export function getStockForecast(input: StockForecastInput): StockForecast {
  const { supplement, stockUnits, today } = input;
  const { schedule, servingSize } = getLatestRevision(supplement);
  const isLow = isStockLow(input);
  if (!schedule && isLow) {
    const servingCount = divideRoundingDown(stockUnits, servingSize);
    return {
      runOut: { kind: 'servingsRemaining', servingCount },
      depletionDate: null,
      isLow,
    };
  }
  if (!schedule || !isOngoing(supplement, today)) {
    return { runOut: { kind: 'nothingDue' }, depletionDate: null, isLow };
  }
  const depletion = findDepletion(input, HORIZON_DAY_COUNT);
  return {
    runOut: depletion
      ? getRunOut(input, depletion)
      : getRunOutBeyondHorizon(input),
    depletionDate: depletion?.date ?? null,
    isLow,
  };
}
